import { DomainError } from '@domain/errors';
import { deleteRecord } from '@domain/records';
import type { Database } from '../../db/database';
import { runCompanyWrite } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { consumeAttempt, resetAttempts } from '../auth/attemptLimits';
import type { Invitation } from '../auth/schemas';
import { hashAccessCode } from '../auth/secrets';
import { loadUser } from '../auth/users';
import { addMember } from '../company/membership';
import { assertWithinSeats } from './seats';

type PendingInvite = Invitation & { companyId: string; id: string };

function loadPendingInvite(database: Database, codeHash: string): Promise<PendingInvite> {
  return database
    .selectFrom('inviteCodes')
    .innerJoin('invites', join =>
      join
        .onRef('invites.companyId', '=', 'inviteCodes.companyId')
        .onRef('invites.id', '=', 'inviteCodes.inviteId'),
    )
    .innerJoin('companies', 'companies.id', 'invites.companyId')
    .select(['invites.companyId', 'invites.id', 'invites.role', 'companies.name as companyName'])
    .where('codeHash', '=', codeHash)
    .where('invites.expiresAt', '>', new Date().toISOString())
    .$castTo<PendingInvite>()
    .executeTakeFirstOrThrow(
      () => new DomainError('invalid_input', [{ field: 'code', code: 'invalid_invite' }]),
    );
}

/** Counts each wrong `code` against the user `userId`. */
export async function lookUpInvite(
  services: Services,
  userId: string,
  code: string,
): Promise<PendingInvite> {
  await consumeAttempt(services, 'inviteCode', userId);
  const invite = await loadPendingInvite(
    services.database,
    hashAccessCode(code, services.config.SECRET_KEY),
  );
  await resetAttempts(services, 'inviteCode', userId);
  return invite;
}

export async function joinCompany(services: Services, userId: string, code: string): Promise<void> {
  const { companyId } = await lookUpInvite(services, userId, code);
  await runCompanyWrite(services.database, companyId, async write => {
    // Read again under the lock, since the invite may have been used or revoked meanwhile.
    const invite = await loadPendingInvite(
      write.database,
      hashAccessCode(code, services.config.SECRET_KEY),
    );
    await addMember(write, userId, invite.role);
    // A second invite, to the address that the user joined with, would hold a seat for nobody.
    const { email } = await loadUser(write.database, userId);
    const usedInvites = [invite, ...(await loadRecords(write, 'invite', 'email', email))];
    await write.saveChanges(usedInvites.map(({ id }) => deleteRecord('invite', id)));
    await assertWithinSeats(write);
  });
}
