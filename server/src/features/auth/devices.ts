import { DomainError } from '@domain/errors';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Database } from '../../db/database';
import type { DB } from '../../db/schema';
import { sessionIdleTimeoutMs, type Session } from './sessions';

export interface Device {
  id: string;
  deviceName: string;
  lastUsedAt: string;
  isCurrent: boolean;
}

/** A deactivated member's session opens nothing. It is kept so that its phone is told to erase. */
function isNotDeactivated({
  not,
  exists,
  selectFrom,
}: ExpressionBuilder<DB, 'sessions'>): Expression<SqlBool> {
  return not(
    exists(
      selectFrom('members')
        .select('members.id')
        .whereRef('members.companyId', '=', 'sessions.companyId')
        .whereRef('members.id', '=', 'sessions.memberId')
        .where('members.active', '=', false),
    ),
  );
}

/** The device of `session` is first, and the others follow by their last use. */
export async function listDevices(database: Database, session: Session): Promise<Device[]> {
  const rows = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'lastUsedAt'])
    .where('userId', '=', session.userId)
    .where('lastUsedAt', '>', new Date(Date.now() - sessionIdleTimeoutMs).toISOString())
    .where(isNotDeactivated)
    .orderBy(eb => eb('id', '=', session.id), 'desc')
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return rows.map(row => ({ ...row, isCurrent: row.id === session.id }));
}

export async function revokeDevice(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new DomainError('not_found'));
}

/** Ends the user's sign-ins in progress, and every session but `keptSessionId`. */
export async function endSessions(
  database: Database,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await database.deleteFrom('signInChallenges').where('userId', '=', userId).execute();
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .where(isNotDeactivated)
    .execute();
}
