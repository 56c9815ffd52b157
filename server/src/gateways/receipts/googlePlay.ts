import { verify, type KeyObject } from 'node:crypto';
import { calculatePeriodEnd } from '@domain/plans/storeProducts';
import { z } from 'zod';
import type { ReceiptVerifier } from './receiptVerifier';

const purchasedState = 0;

/** The fields of `Purchase.getOriginalJson()`. A pending purchase has another `purchaseState`. */
const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseToken: z.string(),
  purchaseState: z.literal(purchasedState),
  purchaseTime: z.number(),
  obfuscatedAccountId: z.string().optional(),
});

interface GooglePlaySettings {
  publicKey: KeyObject;
  packageName: string;
}

/** Verifies `<base64 of the purchase JSON>.<base64 signature>`, without calling Google. */
export function createGooglePlayVerifier(settings: GooglePlaySettings): ReceiptVerifier {
  return {
    async verifyReceipt(signedData) {
      const [json, signature] = signedData.split('.').map(part => Buffer.from(part, 'base64'));
      if (!json || !signature || !verify('RSA-SHA1', json, settings.publicKey, signature)) {
        throw new Error('The signature does not match the configured public key');
      }
      const purchase = purchaseSchema.parse(JSON.parse(json.toString()));
      if (purchase.packageName !== settings.packageName) {
        throw new Error(
          `Expected packageName ${settings.packageName}, got ${purchase.packageName}`,
        );
      }
      const purchasedAt = new Date(purchase.purchaseTime);
      return {
        transactionId: purchase.purchaseToken,
        productId: purchase.productId,
        userId: purchase.obfuscatedAccountId ?? null,
        // Play signs no expiry date, and lists a subscription only while it is active.
        expiresAt: calculatePeriodEnd(purchasedAt, new Date()),
        signedAt: purchasedAt,
      };
    },
  };
}
