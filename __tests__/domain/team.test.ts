import { checkAccessCode, normalizeAccessCode } from '../../domain/auth/accessCode';
import { buildInviteLink, parseInviteLink } from '../../domain/team/inviteLink';
import { getDeletionOutcome, validateInviteEmail } from '../../domain/team/membership';
import { calculateSeatUsage } from '../../domain/team/seats';

function buildMember(id, role, active = true) {
  return { id, role, active, name: id, email: `${id}@example.com`, phone: '', crewId: null };
}

function buildInvite(name, expiresAt) {
  return { id: name, email: `${name}@example.com`, role: 'tech', sentAt: '', expiresAt };
}

const ray = buildMember('ray', 'owner');
const members = [ray, buildMember('walt', 'mechanic', false)];
const invites = [
  buildInvite('tessa', '2027-01-20T00:00:00Z'),
  buildInvite('otto', '2027-01-05T00:00:00Z'),
];

test('a deactivated member and an expired invite hold no seat', () => {
  const usage = calculateSeatUsage(members, invites, new Date('2027-01-10T00:00:00Z'));

  expect(usage).toEqual({ memberCount: 1, inviteCount: 1, usedCount: 2 });
});

test.each([
  ['ray@example.com', 'already_member'],
  ['tessa@example.com', 'already_invited'],
  ['a@example.com, b@example.com', 'invalid_email'],
])('an invite to %s is refused as %s', (email, code) => {
  expect(() => validateInviteEmail(email, members, invites)).toThrow(
    expect.objectContaining({ fieldErrors: [{ field: 'email', code }] }),
  );
});

test.each([
  ['another owner', 'leavesCompany', buildMember('june', 'owner')],
  ['a technician', 'needsAnotherOwner', buildMember('cody', 'tech')],
  ['a deactivated owner', 'closesCompany', buildMember('june', 'owner', false)],
])("an owner's deletion beside %s has the outcome %s", (_description, expectedOutcome, other) => {
  expect(getDeletionOutcome([ray, other], ray)).toBe(expectedOutcome);
});

test('an access code ignores case, separators and look-alike letters', () => {
  expect(normalizeAccessCode(' 7k3o-il9x 2mqz ')).toBe('7K30119X2MQZ');
});

test('a six-digit code is not an access code', () => {
  expect(checkAccessCode('123456')).toEqual({ code: 'incomplete_access_code', limit: 12 });
});

test('an invite link carries its code', () => {
  expect(parseInviteLink(`${buildInviteLink('7K30-119X-2MQZ')}?source=mail`)).toBe(
    '7K30-119X-2MQZ',
  );
});

test.each(['wellhead://join/7K30', 'wellhead://jobs/7K30-119X-2MQZ', 'https://example.com/'])(
  '%s is not an invite link',
  url => {
    expect(parseInviteLink(url)).toBeNull();
  },
);
