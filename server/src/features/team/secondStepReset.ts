import { DomainError } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import { requireRecord } from '@domain/rule';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob, sendSmsJob } from '../../jobs/messageJobs';
import { runCompanyWrite, runRuleSteps } from '../../records/companyWrite';
import { loadRecords, type CompanyScope } from '../../records/recordQueries';
import type { Services } from '../../services';
import { renderMail } from '../../views';
import { endSessions } from '../auth/devices';
import { confirmPassword } from '../auth/passwords';
import { generateAccessCode, hashAccessCode } from '../auth/secrets';
import type { User } from '../auth/users';
import { lockMemberUser } from './members';

/** An employer has no say over the account of someone who no longer works there. */
async function assertResettable(
  scope: CompanyScope,
  actor: Actor,
  memberId: string,
): Promise<void> {
  const member = await runRuleSteps(scope, requireRecord('member', memberId));
  if (!member.active) {
    throw new DomainError('not_found');
  }
  if (memberId === actor.memberId) {
    throw new DomainError('own_second_step');
  }
}

async function mailResetNotices(scope: CompanyScope, user: User, summary: string): Promise<void> {
  const owners = (await loadRecords(scope, 'member', 'role', 'owner')).filter(
    owner => owner.active,
  );
  for (const to of new Set([user.email, ...owners.map(owner => owner.email)])) {
    const mail = renderMail({
      to,
      subject: `Two-step sign-in was reset for ${user.name}`,
      paragraphs: [
        summary,
        'That account is signed out everywhere. Signing in now takes its password and the reset ' +
          'code, which is never sent by email. If nobody asked for this, tell an owner at once.',
      ],
    });
    await enqueueJob(scope.database, sendMailJob, mail);
  }
}

/**
 * Removes the member's second step, and returns the code that the owner hands to them. Choosing a
 * new second step needs both that code and the member's password, so neither is enough alone.
 */
export async function resetSecondStep(
  services: Services,
  owner: Actor & { userId: string },
  { memberId, password }: { memberId: string; password: string },
): Promise<string> {
  const { database, config, gateways } = services;
  await assertResettable({ database, companyId: owner.companyId }, owner, memberId);
  const { name: ownerName } = await confirmPassword(services, owner.userId, password);
  const resetCode = generateAccessCode();
  await runCompanyWrite(database, owner.companyId, async write => {
    const user = await lockMemberUser(write, memberId);
    await write.database
      .updateTable('users')
      .set({
        secondStepMethod: null,
        smsPhone: null,
        encryptedTotpSecret: null,
        resetCodeHash: hashAccessCode(resetCode, config.SECRET_KEY),
      })
      .where('id', '=', user.id)
      .execute();
    await write.database.deleteFrom('recoveryCodes').where('userId', '=', user.id).execute();
    await endSessions(write.database, user.id);
    const summary = `${ownerName} reset the Wellhead two-step sign-in of ${user.name}.`;
    await mailResetNotices(write, user, summary);
    if (user.smsPhone && gateways.sms) {
      await enqueueJob(write.database, sendSmsJob, { to: user.smsPhone, text: summary });
    }
  });
  return resetCode;
}
