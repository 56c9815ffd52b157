import { DomainError } from '@domain/errors';
import { getProductId, type StoreName } from '@domain/plans/storeProducts';
import type { ReceiptVerifier, VerifiedPurchase } from '../../gateways/receipts/receiptVerifier';
import type { Services } from '../../services';

export interface BrandPurchase extends VerifiedPurchase {
  brand: string;
}

export function requireVerifier({ gateways }: Services, store: StoreName): ReceiptVerifier {
  const verifier = gateways.receiptVerifiers[store];
  if (!verifier) {
    throw new DomainError(store === 'sandbox' ? 'receipt_sandbox' : 'store_unavailable');
  }
  return verifier;
}

/** Throws a `DomainError` unless the store signed `signedData` for `userId` and a catalog brand. */
export async function verifyBrandPurchase(
  { database, logger }: Services,
  verifier: ReceiptVerifier,
  { signedData, userId }: { signedData: string; userId: string },
): Promise<BrandPurchase> {
  const purchase = await verifier.verifyReceipt(signedData).catch((error: Error) => {
    logger.warn({ userId, reason: error.message }, 'Receipt refused');
    throw error instanceof DomainError ? error : new DomainError('receipt_invalid');
  });
  if (purchase.userId !== userId) {
    throw new DomainError('purchase_of_other_user');
  }
  const brands = await database.selectFrom('pumpBrands').select('name').execute();
  const brand = brands.find(({ name }) => getProductId(name) === purchase.productId);
  if (!brand) {
    throw new DomainError('receipt_invalid');
  }
  return { ...purchase, brand: brand.name };
}
