import { randomUUID } from 'node:crypto';
import { DomainError, toErrorBody, type ErrorBody } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import type { StoreName } from '@domain/plans/storeProducts';
import { putRecord } from '@domain/records';
import type { Database } from '../../db/database';
import { runCompanyWrite, type CompanyWrite } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import type { Session } from '../auth/sessions';
import { requireVerifier, verifyBrandPurchase, type BrandPurchase } from './receipts';

/** Who sends receipts, and from which store. */
interface Purchaser {
  store: StoreName;
  session: Session;
  actor: Actor;
}

interface RestoreResult {
  accepted: { transactionId: string; brand: string; isActive: boolean }[];
  refusals: ErrorBody[];
}

async function savePurchase(
  database: Database,
  { store, session }: Purchaser,
  { transactionId, brand, expiresAt, signedAt }: BrandPurchase,
): Promise<void> {
  const columns = {
    expiresAt: expiresAt.toISOString(),
    signedAt: signedAt.toISOString(),
    sessionId: session.id,
  };
  await database
    .insertInto('storePurchases')
    .values({ store, transactionId, brand, userId: session.userId, ...columns })
    .onConflict(conflict =>
      conflict
        .columns(['store', 'transactionId'])
        .doUpdateSet(columns)
        .where('storePurchases.signedAt', '<=', columns.signedAt),
    )
    .execute();
}

/**
 * Ends the purchases that this session sent before and that its store no longer lists, which is how
 * a refund shows. Another phone can have another store account, so its purchases are left alone.
 */
async function expireUnlistedPurchases(
  database: Database,
  { store, session }: Purchaser,
  listedIds: string[],
): Promise<void> {
  const now = new Date().toISOString();
  await database
    .updateTable('storePurchases')
    .set({ expiresAt: now })
    .where('userId', '=', session.userId)
    .where('sessionId', '=', session.id)
    .where('store', '=', store)
    .where('expiresAt', '>', now)
    .$if(listedIds.length > 0, query => query.where('transactionId', 'not in', listedIds))
    .execute();
}

/** Gives each purchased brand an unlock that ends with its latest purchase. */
async function updateStoreUnlocks(
  write: CompanyWrite,
  { session, actor: { memberId } }: Purchaser,
): Promise<void> {
  const unlocks = await loadRecords(write, 'brandUnlock', 'memberId', memberId);
  const expiries = await write.database
    .selectFrom('storePurchases')
    .select(({ fn }) => ['brand', fn.max('expiresAt').as('expiresAt')])
    .where('userId', '=', session.userId)
    .groupBy('brand')
    .execute();
  for (const { brand, expiresAt } of expiries) {
    const unlock = unlocks.find(item => item.source === 'store' && item.brand === brand);
    if (unlock?.expiresAt !== expiresAt) {
      const id = unlock?.id ?? randomUUID();
      await write.saveChanges([
        putRecord('brandUnlock', { id, memberId, brand, source: 'store', expiresAt }),
      ]);
    }
  }
}

export async function redeemReceipt(
  services: Services,
  purchaser: Purchaser,
  signedData: string,
): Promise<void> {
  const verifier = requireVerifier(services, purchaser.store);
  const { userId } = purchaser.session;
  const purchase = await verifyBrandPurchase(services, verifier, { signedData, userId });
  await runCompanyWrite(services.database, purchaser.actor.companyId, async write => {
    await savePurchase(write.database, purchaser, purchase);
    await updateStoreUnlocks(write, purchaser);
  });
}

/** `receipts` is everything that the phone's store lists. A refused one does not block the rest. */
export async function restoreReceipts(
  services: Services,
  purchaser: Purchaser,
  receipts: string[],
): Promise<RestoreResult> {
  const verifier = requireVerifier(services, purchaser.store);
  const { userId } = purchaser.session;
  const purchases: BrandPurchase[] = [];
  const refusals: ErrorBody[] = [];
  for (const signedData of receipts) {
    try {
      purchases.push(await verifyBrandPurchase(services, verifier, { signedData, userId }));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      refusals.push(toErrorBody(error));
    }
  }

  await runCompanyWrite(services.database, purchaser.actor.companyId, async write => {
    const listedIds = purchases.map(purchase => purchase.transactionId);
    await expireUnlistedPurchases(write.database, purchaser, listedIds);
    for (const purchase of purchases) {
      await savePurchase(write.database, purchaser, purchase);
    }
    await updateStoreUnlocks(write, purchaser);
  });
  const accepted = purchases.map(({ transactionId, brand, expiresAt }) => ({
    transactionId,
    brand,
    isActive: expiresAt > new Date(),
  }));
  return { accepted, refusals };
}
