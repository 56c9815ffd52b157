import { getLockoutMinutes } from '../../domain/kiosk/pinAttempts';
import { resolveOpenShift } from '../../domain/kiosk/roster';

const at = '2026-03-02T13:00:00.000Z';
const member = { id: 'cody', openShift: null };
const clockIn = { memberId: 'cody', shiftId: 'first', direction: 'in', at };

test.each([
  [4, 0],
  [5, 5],
  [6, 10],
  [20, 60],
])('%i wrong PINs cause a lockout of %i minutes', (count, expectedMinutes) => {
  expect(getLockoutMinutes({ count, lastFailedAtMs: 0 }, 0)).toBe(expectedMinutes);
});

test('a lockout ends after its duration', () => {
  expect(getLockoutMinutes({ count: 5, lastFailedAtMs: 0 }, 5 * 60_000)).toBe(0);
});

test('a queued clock-in opens a shift', () => {
  expect(resolveOpenShift(member, [clockIn])).toEqual({ id: 'first', inAt: at });
});

test("another member's clock-in opens no shift", () => {
  expect(resolveOpenShift(member, [{ ...clockIn, memberId: 'luis' }])).toBeNull();
});

test("a queued clock-out closes the roster's open shift", () => {
  const workingMember = { ...member, openShift: { id: 'first', inAt: at } };

  expect(resolveOpenShift(workingMember, [{ ...clockIn, direction: 'out' }])).toBeNull();
});
