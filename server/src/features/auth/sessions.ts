import { DomainError } from '@domain/errors';
import type { Actor, Role } from '@domain/permissions';
import type { Request } from 'express';
import type { Pool } from 'pg';
import type { Database } from '../../db/database';
import { encodeCursor, type Cursor } from '../sync/cursor';
import type { Account, Invitation } from './schemas';
import { generateToken, hashToken } from './secrets';
import { loadUser } from './users';

const hourMs = 60 * 60 * 1000;

/** Long enough for a phone to be offline for a season and still send its outbox. */
export const sessionIdleTimeoutMs = 90 * 24 * hourMs;

export interface Session {
  id: string;
  userId: string;
  membership: Actor | null;
  isDeactivated: boolean;
  /** The cursor of a phone that has every change. With it, an idle sync needs no other query. */
  latestCursor: string | null;
}

interface MembershipColumns {
  companyId: string | null;
  memberId: string | null;
  role: string | null;
}

function toMembership({ companyId, memberId, role }: MembershipColumns): Actor | null {
  return companyId && memberId ? { companyId, memberId, role: role as Role } : null;
}

/** The user's active membership. A deactivated member has no company, and may join another. */
export async function loadMembership(database: Database, userId: string): Promise<Actor | null> {
  const row = await database
    .selectFrom('users')
    .innerJoin('members', join =>
      join
        .onRef('members.companyId', '=', 'users.companyId')
        .onRef('members.id', '=', 'users.memberId'),
    )
    .select(['users.companyId', 'users.memberId', 'members.role'])
    .where('users.id', '=', userId)
    .where('members.active', '=', true)
    .executeTakeFirst();
  return row ? toMembership(row) : null;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = generateToken();
  const { companyId, memberId } = (await loadMembership(database, userId)) ?? {};
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, deviceName, companyId, memberId })
    .execute();
  return token;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

interface SessionRow extends MembershipColumns, Cursor {
  id: string;
  userId: string;
  lastUsedAt: string;
  active: boolean | null;
}

// Every request runs this, so it is a prepared statement, which Kysely cannot send.
const sessionQuery = {
  name: 'session',
  text: `
    select sessions.id, sessions.user_id as "userId", sessions.last_used_at as "lastUsedAt",
      sessions.company_id as "companyId", sessions.member_id as "memberId", members.role,
      members.active, company_sync.commit_id as "commitId", company_sync.version
    from sessions
    left join members on (members.company_id, members.id) = (sessions.company_id, sessions.member_id)
    left join company_sync on company_sync.company_id = sessions.company_id
    where sessions.token_hash = $1`,
};

export async function authenticateToken(pool: Pool, token: string): Promise<Session> {
  const [row] = (await pool.query<SessionRow>(sessionQuery, [hashToken(token)])).rows;
  if (!row) {
    throw new DomainError('unauthenticated');
  }
  const idleMs = Date.now() - Date.parse(row.lastUsedAt);
  if (idleMs > sessionIdleTimeoutMs) {
    throw new DomainError('unauthenticated');
  }
  if (idleMs > hourMs) {
    await pool.query('update sessions set last_used_at = now() where id = $1', [row.id]);
  }
  const membership = toMembership(row);
  return {
    id: row.id,
    userId: row.userId,
    membership,
    isDeactivated: row.active === false,
    latestCursor: membership && encodeCursor(row, membership),
  };
}

export function readBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) {
    throw new DomainError('unauthenticated');
  }
  return token;
}

export async function authenticateRequest(pool: Pool, request: Request): Promise<Session> {
  const session = await authenticateToken(pool, readBearerToken(request));
  if (session.isDeactivated) {
    throw new DomainError('member_deactivated');
  }
  return session;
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

export function requireDeactivatedActor({ isDeactivated, membership }: Session): Actor {
  if (!isDeactivated || !membership) {
    throw new DomainError('forbidden');
  }
  return membership;
}

async function findInvitation(database: Database, email: string): Promise<Invitation | undefined> {
  return database
    .selectFrom('invites')
    .innerJoin('companies', 'companies.id', 'invites.companyId')
    .select(['companies.name as companyName', 'invites.role'])
    .where('invites.email', '=', email)
    .where('invites.expiresAt', '>', new Date().toISOString())
    .orderBy('invites.sentAt', 'desc')
    .$castTo<Invitation>()
    .executeTakeFirst();
}

export async function loadAccount(database: Database, userId: string): Promise<Account> {
  const { name, email } = await loadUser(database, userId);
  const membership = await loadMembership(database, userId);
  const invitation = membership ? undefined : await findInvitation(database, email);
  return { userId, name, email, membership, invitation };
}
