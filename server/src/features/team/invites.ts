import { randomUUID } from 'node:crypto';
import type { Actor, Role } from '@domain/permissions';
import { deleteRecord, putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { buildInviteLink } from '@domain/team/inviteLink';
import { inviteLifetimeDays, validateInviteEmail } from '@domain/team/membership';
import type { Invite } from '@domain/team/records';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/messageJobs';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { selectRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { renderMail } from '../../views';
import { consumeAttempt } from '../auth/attemptLimits';
import { generateAccessCode, hashAccessCode } from '../auth/secrets';
import { assertWithinSeats } from './seats';

const dayMs = 24 * 60 * 60 * 1000;

async function mailInvite(
  write: CompanyWrite,
  actor: Actor,
  to: string,
  code: string,
): Promise<void> {
  const company = await runRuleSteps(write, requireRecord('company', actor.companyId));
  const sender = await runRuleSteps(write, requireRecord('member', actor.memberId));
  const mail = renderMail({
    to,
    subject: `Join ${company.name} on Wellhead`,
    paragraphs: [
      `${sender.name} invited you to join ${company.name}.`,
      'Install Wellhead on your phone, then choose “Open in Wellhead” below.',
      'If the app does not open, create an account in it, choose “I have an invite code” and ' +
        `enter this code. It works once, for ${inviteLifetimeDays} days.`,
    ],
    code,
    link: { label: 'Open in Wellhead', url: buildInviteLink(code) },
  });
  await enqueueJob(write.database, sendMailJob, mail);
}

/** Saves the invite with a new code and expiry, which replace any earlier ones, and mails it. */
async function issueInvite(
  write: CompanyWrite,
  actor: Actor,
  fields: Pick<Invite, 'id' | 'email' | 'role'>,
  secretKey: string,
): Promise<Invite> {
  const invite: Invite = {
    ...fields,
    sentAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + inviteLifetimeDays * dayMs).toISOString(),
  };
  await write.saveChanges([putRecord('invite', invite)]);
  await assertWithinSeats(write);
  const code = generateAccessCode();
  const codeHash = hashAccessCode(code, secretKey);
  await write.database
    .insertInto('inviteCodes')
    .values({ companyId: write.companyId, inviteId: invite.id, codeHash })
    .onConflict(conflict => conflict.columns(['companyId', 'inviteId']).doUpdateSet({ codeHash }))
    .execute();
  await mailInvite(write, actor, invite.email, code);
  return invite;
}

export async function createInvite(
  services: Services,
  actor: Actor,
  input: { email: string; role: Role },
): Promise<Invite> {
  await consumeAttempt(services, 'invite', actor.companyId);
  return runCompanyWrite(services.database, actor.companyId, async write => {
    const members = await selectRecords(write, 'member').execute();
    const invites = await selectRecords(write, 'invite').execute();
    validateInviteEmail(input.email, members, invites);
    return issueInvite(write, actor, { id: randomUUID(), ...input }, services.config.SECRET_KEY);
  });
}

export async function resendInvite(
  services: Services,
  actor: Actor,
  inviteId: string,
): Promise<Invite> {
  await consumeAttempt(services, 'invite', actor.companyId);
  return runCompanyWrite(services.database, actor.companyId, async write => {
    const invite = await runRuleSteps(write, requireRecord('invite', inviteId));
    return issueInvite(write, actor, invite, services.config.SECRET_KEY);
  });
}

export function revokeInvite(
  { database }: Services,
  actor: Actor,
  inviteId: string,
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    await runRuleSteps(write, requireRecord('invite', inviteId));
    await write.saveChanges([deleteRecord('invite', inviteId)]);
  });
}
