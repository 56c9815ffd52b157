import { createHmac } from 'node:crypto';
import type { DocumentReference, DocumentType } from '@domain/billing/records';
import type { Services } from '../../services';
import { hashToken } from '../auth/secrets';

export interface DocumentLink extends DocumentReference {
  companyId: string;
  /** The delivery that carries the link and can revoke it, or `null` in the homeowner app. */
  deliveryId: string | null;
  /** Whether the page and its PDF list each payment. A link shows no more than its sender may read. */
  hasPaymentDetails: boolean;
}

/** 132 bits in base64url, which leaves room in a text message. */
const tokenLength = 22;

const pagePaths: Record<DocumentType, string> = { quote: '/quote', invoice: '/pay' };

/**
 * Returns the address of the hosted page, which is the same on every call for `link`. The token is
 * derived from `SECRET_KEY` and stored only as a hash, so a copy of the database opens no page.
 * Call it outside `runCompanyWrite`, because it writes on a connection of its own.
 */
export async function getDocumentUrl(
  { config, database }: Services,
  link: DocumentLink,
): Promise<string> {
  const { companyId, type, documentId, deliveryId, hasPaymentDetails } = link;
  const token = createHmac('sha256', config.SECRET_KEY)
    .update(`document-link:${companyId}:${type}:${documentId}:${deliveryId}:${hasPaymentDetails}`)
    .digest('base64url')
    .slice(0, tokenLength);
  await database
    .insertInto('documentLinks')
    .values({
      tokenHash: hashToken(token),
      companyId,
      quoteId: type === 'quote' ? documentId : null,
      invoiceId: type === 'invoice' ? documentId : null,
      deliveryId,
      hasPaymentDetails,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return new URL(`${pagePaths[type]}/${token}`, config.PUBLIC_URL).href;
}

/** Returns `null` for a token that `getDocumentUrl` never issued, or whose delivery is revoked. */
export async function resolveDocumentToken(
  { database }: Services,
  token: string,
): Promise<DocumentLink | null> {
  const row = await database
    .selectFrom('documentLinks as links')
    .leftJoin('deliveries', join =>
      join
        .onRef('deliveries.companyId', '=', 'links.companyId')
        .onRef('deliveries.id', '=', 'links.deliveryId'),
    )
    .select(({ fn }) => [
      'links.companyId',
      'links.quoteId',
      fn.coalesce('links.quoteId', 'links.invoiceId').$notNull().as('documentId'),
      'links.deliveryId',
      'links.hasPaymentDetails',
    ])
    .where('links.tokenHash', '=', hashToken(token))
    .where('deliveries.status', 'is distinct from', 'revoked')
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const { quoteId, ...link } = row;
  return { ...link, type: quoteId ? 'quote' : 'invoice' };
}
