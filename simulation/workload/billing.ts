import { findNextInvoiceId } from '../../domain/billing/documents';
import { runRuleSteps } from '../../store/records/queries';
import { buildLine } from './jobs';

function buildLines(context) {
  return Array.from({ length: context.pickInteger(1, 3) }, () => buildLine(context));
}

function pickDocument({ pickItem, pickId }) {
  const type = pickItem(['quote', 'invoice', 'invoice']);
  return { type, documentId: pickId(type) };
}

/** As the app does, so that two phones which invoice one job choose the same ID. */
function createInvoiceId({ createId, tables }, jobId) {
  return createId('invoice', runRuleSteps(tables, findNextInvoiceId(jobId)));
}

export const billingInputs = {
  createQuote(context) {
    const { id: siteId, customerId } = context.pickRecord('site');
    return { id: context.createId('quote'), customerId, siteId, lines: buildLines(context) };
  },
  updateQuote: context => ({ id: context.pickId('quote'), lines: buildLines(context) }),
  // The job takes the quote's ID.
  acceptQuote: ({ createId, pickId }) => ({ id: createId('job', pickId('quote')) }),
  declineQuote: ({ pickId }) => ({ id: pickId('quote') }),
  convertQuote(context) {
    const id = context.pickId('quote');
    return { id, invoiceId: createInvoiceId(context, id) };
  },
  createInvoice(context) {
    const { id: jobId, customerId } = context.pickRecord('job');
    return { id: createInvoiceId(context, jobId), customerId, jobId, lines: buildLines(context) };
  },
  updateInvoice: context => ({ id: context.pickId('invoice'), lines: buildLines(context) }),
  voidInvoice: ({ pickId }) => ({ id: pickId('invoice') }),
  handOverDocument: pickDocument,
  recordPayment: context => ({
    id: context.createId('payment'),
    ...pickDocument(context),
    method: context.pickItem(['cash', 'check']),
    cents: context.pickInteger(100, 200_000),
    checkNumber: String(context.pickInteger(1, 3)),
  }),
  applyCredit: ({ createId, pickId, pickInteger }) => ({
    id: createId('payment'),
    invoiceId: pickId('invoice'),
    cents: pickInteger(100, 5000),
  }),
  reversePayment: ({ pickId }) => ({ id: pickId('payment'), reason: 'Bounced' }),
  refundPayment: ({ pickId, generateId, pickInteger }) => ({
    id: pickId('payment'),
    refundId: generateId(),
    cents: pickInteger(100, 50_000),
    reason: 'Returned part',
  }),
};
