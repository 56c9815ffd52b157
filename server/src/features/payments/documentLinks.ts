import { createHmac } from 'node:crypto';
import type { DocumentReference, DocumentType } from '@domain/billing/records';
import type { Services } from '../../services';
import { hashToken } from '../auth/secrets';

export interface DocumentLink extends DocumentReference {
  companyId: string;
}

/** 132 bits in base64url, which leaves room in a text message. */
const tokenLength = 22;

const pagePaths: Record<DocumentType, string> = { quote: '/quote', invoice: '/pay' };

/**
 * Returns the address of a document's hosted page, which is the same on every call. The token is
 * derived from `SECRET_KEY` and stored only as a hash, so a copy of the database opens no page.
 * Call it outside `runCompanyWrite`, because it writes on a connection of its own.
 */
export async function getDocumentUrl(
  { config, database }: Services,
  companyId: string,
  { type, documentId }: DocumentReference,
): Promise<string> {
  const token = createHmac('sha256', config.SECRET_KEY)
    .update(`document-link:${companyId}:${type}:${documentId}`)
    .digest('base64url')
    .slice(0, tokenLength);
  await database
    .insertInto('documentLinks')
    .values({
      tokenHash: hashToken(token),
      companyId,
      quoteId: type === 'quote' ? documentId : null,
      invoiceId: type === 'invoice' ? documentId : null,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return new URL(`${pagePaths[type]}/${token}`, config.PUBLIC_URL).href;
}

/** Returns `null` for a token that `getDocumentUrl` never issued. */
export async function resolveDocumentToken(
  { database }: Services,
  token: string,
): Promise<DocumentLink | null> {
  const link = await database
    .selectFrom('documentLinks')
    .select(({ fn }) => [
      'companyId',
      'quoteId',
      fn.coalesce('quoteId', 'invoiceId').$notNull().as('documentId'),
    ])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!link) {
    return null;
  }
  const { companyId, quoteId, documentId } = link;
  return { companyId, type: quoteId ? 'quote' : 'invoice', documentId };
}
