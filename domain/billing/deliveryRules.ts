import { addDays } from '../calendar';
import { findToday } from '../company/today';
import { DomainError } from '../errors';
import { putRecord, type RecordChange } from '../records';
import { findRecords, requireRecord, requireUnusedId, type Rule, type RuleSteps } from '../rule';
import { assertValid, checkEmail, checkPhone } from '../validation';
import { assertHasLines, type StepContext } from './documents';
import { assertNotVoid } from './invoiceRules';
import { assertQuoteOpen } from './quoteRules';
import type { BillingDocument, Delivery, DocumentReference, Invoice } from './records';
import { findBillingSettings } from './settingsRules';
import { alignInvoiceStatus, isQuote } from './status';

export function issueInvoice(invoice: Invoice, occurredAt: string): Invoice {
  assertNotVoid(invoice);
  assertHasLines(invoice);
  return alignInvoiceStatus({ ...invoice, sentAt: invoice.sentAt ?? occurredAt });
}

/** The first time ends the draft, and starts a quote's validity. Later times change neither. */
function* issueDocument(document: BillingDocument, context: StepContext): RuleSteps<RecordChange> {
  if (!isQuote(document)) {
    return putRecord('invoice', issueInvoice(document, context.occurredAt));
  }
  const quote = { ...document, sentAt: document.sentAt ?? context.occurredAt };
  // An accepted quote can be sent again, so that the customer can pay its deposit.
  if (quote.status === 'accepted') {
    return putRecord('quote', quote);
  }
  yield* assertQuoteOpen(quote, context);
  assertHasLines(quote);
  const { quoteValidDays } = yield* requireRecord('company', context.companyId);
  const validUntil = quote.validUntil ?? addDays(yield* findToday(context), quoteValidDays);
  return putRecord('quote', { ...quote, status: 'sent', validUntil });
}

const sendDocument: Rule<DocumentReference & Pick<Delivery, 'id' | 'method' | 'recipient'>> = {
  permission: 'documents.edit',
  *apply({ id, type, documentId, method, recipient }, context) {
    const document = yield* requireRecord(type, documentId);
    if ((yield* findBillingSettings(context.companyId)).paymentStatus !== 'ready') {
      throw new DomainError('payments_not_ready');
    }
    const checkRecipient = method === 'email' ? checkEmail : checkPhone;
    assertValid({ recipient: checkRecipient(recipient, { required: true }) });
    yield* requireUnusedId('delivery', id);
    return [
      yield* issueDocument(document, context),
      putRecord('delivery', {
        id,
        quoteId: type === 'quote' ? documentId : null,
        invoiceId: type === 'invoice' ? documentId : null,
        method,
        recipient,
        status: 'queued',
        failureReason: '',
        createdAt: context.occurredAt,
      }),
    ];
  },
};

const handOverDocument: Rule<DocumentReference> = {
  permission: 'documents.edit',
  *apply({ type, documentId }, context) {
    const document = yield* requireRecord(type, documentId);
    const handedOverAt = document.handedOverAt ?? context.occurredAt;
    return [yield* issueDocument({ ...document, handedOverAt }, context)];
  },
};

/** True when the recipient of `delivery` holds a working link, or is about to get one. */
export function hasActiveLink({ status }: Delivery): boolean {
  return status === 'queued' || status === 'sent';
}

/** Revokes every link to the document that went to `recipient`. Other recipients keep theirs. */
const revokeDocumentLinks: Rule<DocumentReference & Pick<Delivery, 'recipient'>> = {
  permission: 'documents.edit',
  *apply({ type, documentId, recipient }) {
    yield* requireRecord(type, documentId);
    return (yield* findRecords('delivery', `${type}Id`, documentId))
      .filter(delivery => delivery.recipient === recipient && hasActiveLink(delivery))
      .map(delivery => putRecord('delivery', { ...delivery, status: 'revoked' }));
  },
};

export const deliveryRules = { sendDocument, handOverDocument, revokeDocumentLinks };
