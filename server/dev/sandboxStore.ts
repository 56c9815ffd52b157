import { randomBytes, randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { calculatePeriodEnd } from '@domain/plans/storeProducts';
import { Eta } from 'eta';
import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import type { ReceiptVerifier } from '../src/gateways/receipts/receiptVerifier';

type SandboxPurchase = {
  transactionId: string;
  productId: string;
  userId: string;
  purchasedAt: string;
  expiresAt: string;
};

interface SandboxReceipt {
  transactionId: string;
  signedData: string;
}

export interface SandboxStore {
  purchaseProduct(userId: string, productId: string): Promise<SandboxReceipt>;
  verifier: ReceiptVerifier;
  /** Serves the fake `Entitlements`, and at `/` a page from which to refund a purchase. */
  router: Router;
}

const eta = new Eta({ views: fileURLToPath(new URL('./views', import.meta.url)) });

/** An app store in memory, with one store account for each user. Its key is new at each start. */
export function createSandboxStore(): SandboxStore {
  const signingKey = randomBytes(32);
  const purchasesById = new Map<string, SandboxPurchase>();

  async function signReceipt(purchase: SandboxPurchase): Promise<SandboxReceipt> {
    const token = new SignJWT(purchase).setProtectedHeader({ alg: 'HS256' });
    return { transactionId: purchase.transactionId, signedData: await token.sign(signingKey) };
  }

  function purchaseProduct(userId: string, productId: string): Promise<SandboxReceipt> {
    const now = new Date();
    const purchase = {
      transactionId: randomUUID(),
      productId,
      userId,
      purchasedAt: now.toISOString(),
      expiresAt: calculatePeriodEnd(now, now).toISOString(),
    };
    purchasesById.set(purchase.transactionId, purchase);
    return signReceipt(purchase);
  }

  const verifier: ReceiptVerifier = {
    async verifyReceipt(signedData) {
      const { payload } = await jwtVerify<SandboxPurchase>(signedData, signingKey);
      const { purchasedAt, expiresAt, ...identifiers } = payload;
      return { ...identifiers, signedAt: new Date(purchasedAt), expiresAt: new Date(expiresAt) };
    },
  };

  const router = Router()
    .get('/', (_request, response) => {
      response.send(eta.render('sandboxStore', { purchases: [...purchasesById.values()] }));
    })
    .get('/accounts/:userId/purchases', async ({ params }, response) => {
      const purchases = [...purchasesById.values()].filter(item => item.userId === params.userId);
      response.json(await Promise.all(purchases.map(signReceipt)));
    })
    .post('/accounts/:userId/purchases/:productId', async ({ params }, response) => {
      const receipt = await purchaseProduct(params.userId, params.productId);
      response.json({ outcome: 'purchased', receipt });
    })
    .post('/refunds/:transactionId', ({ params, baseUrl }, response) => {
      purchasesById.delete(params.transactionId);
      response.redirect(303, baseUrl);
    });

  return { purchaseProduct, verifier, router };
}
