import { DomainError } from '@domain/errors';
import { hasPermission, type Actor } from '@domain/permissions';
import type { Database } from '../../../db/database';
import type { Services } from '../../../services';
import { authenticateToken, createSession, deleteSession, requireActor } from '../../auth/sessions';

/** Much shorter than a phone's session, because an office computer is shared and has no app lock. */
const webSessionLifetimeMs = 12 * 60 * 60 * 1000;
const webDeviceName = 'Web account';

export interface WebSession {
  id: string;
  actor: Actor;
}

function calculateLifetimeCutoff(): string {
  return new Date(Date.now() - webSessionLifetimeMs).toISOString();
}

/** Without this, an expired web session would stay a signed-in device until the idle timeout. */
export async function deleteExpiredWebSessions(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('deviceName', '=', webDeviceName)
    .where('createdAt', '<', calculateLifetimeCutoff())
    .execute();
}

async function assertWithinLifetime(database: Database, sessionId: string): Promise<void> {
  await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('createdAt', '>', calculateLifetimeCutoff())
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
  const token = await createSession(services.database, userId, webDeviceName);
  await authenticateOwner(services, token);
  return token;
}
