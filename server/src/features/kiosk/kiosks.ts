import { DomainError } from '@domain/errors';
import { canUnlockKiosk, maxKioskNameLength } from '@domain/kiosk/roster';
import { assertValid, checkText } from '@domain/validation';
import type { Database } from '../../db/database';
import type { CompanyScope } from '../../records/recordQueries';
import { generateToken, hashToken } from '../auth/secrets';
import { deleteSession } from '../auth/sessions';
import { loadRoster } from './roster';
import type { KioskOverview } from './schemas';

export interface KioskSession {
  id: string;
  companyId: string;
  starterSessionId: string | null;
}

export function authenticateKiosk(database: Database, token: string): Promise<KioskSession> {
  return database
    .selectFrom('kiosks')
    .select(['id', 'companyId', 'starterSessionId'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow(() => new DomainError('kiosk_revoked'));
}

/** Returns the bearer token. A repeat from the same session replaces the kiosk of the first request. */
export async function createKiosk(
  scope: CompanyScope,
  starterSessionId: string,
  name: string,
): Promise<string> {
  assertValid({ name: checkText(name, { required: true, maxLength: maxKioskNameLength }) });
  const { members } = await loadRoster(scope);
  if (!members.some(canUnlockKiosk)) {
    throw new DomainError('owner_pin_required');
  }
  const token = generateToken();
  const tokenHash = hashToken(token);
  await scope.database
    .insertInto('kiosks')
    .values({ companyId: scope.companyId, name, tokenHash, starterSessionId })
    .onConflict(conflict => conflict.column('starterSessionId').doUpdateSet({ name, tokenHash }))
    .execute();
  return token;
}

/**
 * Also revokes the session that started the kiosk. That waits for a sync, which proves that the
 * device has stored the kiosk's token, so a lost response cannot leave it with neither.
 */
export async function recordKioskSync(database: Database, kiosk: KioskSession): Promise<void> {
  if (kiosk.starterSessionId) {
    await deleteSession(database, kiosk.starterSessionId);
  }
  await database
    .updateTable('kiosks')
    .set({ lastSyncedAt: new Date().toISOString() })
    .where('companyId', '=', kiosk.companyId)
    .where('id', '=', kiosk.id)
    .execute();
}

export async function deleteKiosk(
  { database, companyId }: CompanyScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('kiosks')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new DomainError('not_found'));
}

export async function loadKioskOverview(scope: CompanyScope): Promise<KioskOverview> {
  const { members } = await loadRoster(scope);
  const kiosks = await scope.database
    .selectFrom('kiosks')
    .select(['id', 'name', 'lastSyncedAt'])
    .where('companyId', '=', scope.companyId)
    .orderBy('name')
    .execute();
  return {
    kiosks,
    hasOwnerPin: members.some(canUnlockKiosk),
    namesWithoutPin: members.filter(member => !member.pin).map(member => member.name),
  };
}
