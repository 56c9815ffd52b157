import { X509Certificate } from 'node:crypto';
import { DomainError } from '@domain/errors';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import type { ReceiptVerifier } from './receiptVerifier';

// The DER encodings of the extension OIDs 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1.
// Without them any certificate under Apple's root, such as a developer's, could sign a receipt.
const receiptSigningOid = Buffer.from('060a2a864886f76364060b01', 'hex');
const intermediateOid = Buffer.from('060a2a864886f76364060201', 'hex');

const certificateSchema = z
  .base64()
  .transform(text => new X509Certificate(Buffer.from(text, 'base64')));

/** The third certificate is the root, which is ignored in favor of the configured one. */
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()]);

/** The fields of Apple's JWSTransactionDecodedPayload. Dates are in milliseconds. */
const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});

interface AppStoreSettings {
  rootCertificate: X509Certificate;
  bundleId: string;
  environment: 'Production' | 'Sandbox';
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, instantMs: number): boolean {
  return Date.parse(validFrom) <= instantMs && instantMs <= Date.parse(validTo);
}

async function verifyTransaction(
  signedData: string,
  root: X509Certificate,
): Promise<z.infer<typeof transactionSchema>> {
  const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(signedData).x5c);
  if (!isIssuedBy(leaf, intermediate) || !isIssuedBy(intermediate, root)) {
    throw new Error('The x5c chain does not lead to the configured root certificate');
  }
  if (!leaf.raw.includes(receiptSigningOid) || !intermediate.raw.includes(intermediateOid)) {
    throw new Error('The x5c chain lacks the receipt signing extensions');
  }
  const { payload } = await compactVerify(signedData, leaf.publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  if (![leaf, intermediate, root].every(item => isValidAt(item, transaction.signedDate))) {
    throw new Error(`A certificate is not valid at signedDate ${transaction.signedDate}`);
  }
  return transaction;
}

/** Verifies the JWS representation of a StoreKit 2 transaction, without calling Apple. */
export function createAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  return {
    async verifyReceipt(signedData) {
      const transaction = await verifyTransaction(signedData, settings.rootCertificate);
      if (transaction.bundleId !== settings.bundleId) {
        throw new Error(`Expected bundleId ${settings.bundleId}, got ${transaction.bundleId}`);
      }
      if (transaction.environment !== settings.environment) {
        const isSandbox = transaction.environment === 'Sandbox';
        throw new DomainError(isSandbox ? 'receipt_sandbox' : 'receipt_invalid');
      }
      return {
        transactionId: transaction.transactionId,
        productId: transaction.productId,
        userId: transaction.appAccountToken ?? null,
        expiresAt: new Date(transaction.revocationDate ?? transaction.expiresDate),
        signedAt: new Date(transaction.signedDate),
      };
    },
  };
}
