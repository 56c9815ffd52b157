import { DomainError } from '@domain/errors';
import { hasPermission, type Actor } from '@domain/permissions';
import type { Database } from '../../../db/database';
import type { Services } from '../../../services';
import { authenticateToken, createSession, deleteSession, requireActor } from '../../auth/sessions';

/** Much shorter than a phone's session, because an office computer is shared and has no app lock. */
const webSessionLifetimeMs = 12 * 60 * 60 * 1000;

export interface WebSession {
  id: string;
  actor: Actor;
}

async function assertWithinLifetime(database: Database, sessionId: string): Promise<void> {
  await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('createdAt', '>', new Date(Date.now() - webSessionLifetimeMs).toISOString())
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
}

/** Ends the session of `token`, and throws, when it is too old or not an active owner's. */
export async function authenticateOwner(
  { database, pool }: Services,
  token: string,
): Promise<WebSession> {
  const session = await authenticateToken(pool, token);
  try {
    await assertWithinLifetime(database, session.id);
    const actor = requireActor(session);
    if (!hasPermission(actor.role, 'plan.edit')) {
      throw new DomainError('owner_required');
    }
    return { id: session.id, actor };
  } catch (error) {
    if (error instanceof DomainError) {
      await deleteSession(database, session.id);
    }
    throw error;
  }
}

/** Returns the session token for the cookie. Throws unless `userId` is an active owner. */
export async function createOwnerSession(services: Services, userId: string): Promise<string> {
  const token = await createSession(services.database, userId, 'Web account');
  await authenticateOwner(services, token);
  return token;
}
