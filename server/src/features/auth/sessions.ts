import { DomainError } from '@domain/errors';
import type { Actor, Role } from '@domain/permissions';
import type { Request } from 'express';
import type { Database } from '../../db/database';
import type { Account } from './schemas';
import { generateToken, hashToken } from './secrets';

const hourMs = 60 * 60 * 1000;

/** Long enough for a phone to be offline for a season and still send its outbox. */
export const sessionIdleTimeoutMs = 90 * 24 * hourMs;

export interface Session {
  id: string;
  userId: string;
  membership: Actor | null;
  isDeactivated: boolean;
}

interface MembershipColumns {
  companyId: string | null;
  memberId: string | null;
  role: string | null;
}

function toMembership({ companyId, memberId, role }: MembershipColumns): Actor | null {
  return companyId && memberId ? { companyId, memberId, role: role as Role } : null;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it.
function selectUserWithMember(database: Database) {
  return database
    .selectFrom('users')
    .leftJoin('members', join =>
      join
        .onRef('members.companyId', '=', 'users.companyId')
        .onRef('members.id', '=', 'users.memberId'),
    )
    .select(['users.companyId', 'users.memberId', 'members.role']);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, deviceName })
    .execute();
  return token;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function authenticateToken(database: Database, token: string): Promise<Session> {
  const row = await selectUserWithMember(database)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['sessions.id', 'sessions.userId', 'sessions.lastUsedAt', 'members.active'])
    .where('sessions.tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
  const idleMs = Date.now() - Date.parse(row.lastUsedAt);
  if (idleMs > sessionIdleTimeoutMs) {
    throw new DomainError('unauthenticated');
  }
  if (idleMs > hourMs) {
    const lastUsedAt = new Date().toISOString();
    await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', row.id).execute();
  }
  return {
    id: row.id,
    userId: row.userId,
    membership: toMembership(row),
    isDeactivated: row.active === false,
  };
}

export async function authenticateRequest(database: Database, request: Request): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) {
    throw new DomainError('unauthenticated');
  }
  return authenticateToken(database, token);
}

export function requireActor(session: Session): Actor {
  if (session.isDeactivated) {
    throw new DomainError('member_deactivated');
  }
  if (!session.membership) {
    throw new DomainError('company_required');
  }
  return session.membership;
}

export async function loadAccount(database: Database, userId: string): Promise<Account> {
  const row = await selectUserWithMember(database)
    .select(['users.name', 'users.email'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { userId, name: row.name, email: row.email, membership: toMembership(row) };
}
