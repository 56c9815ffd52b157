import { randomUUID } from 'node:crypto';
import {
  buildCashPayment,
  buildDelivery,
  createInvoice,
  createQuote,
  markPaymentsReady,
  recordCash,
} from '../billing';
import { createCustomer, createSite, postRecord } from '../records';

const buildQuoteExample = (body?) => async owner => ({
  params: { id: (await createQuote(owner)).id },
  body,
});
const buildInvoiceExample = (body?) => async owner => ({
  params: { id: (await createInvoice(owner)).id },
  body,
});
const buildPaymentExample = (body?) => async owner => ({
  params: { id: await recordCash(owner, await createInvoice(owner), 5_000) },
  body,
});
const buildListExample = buildExample => async (owner, server) => {
  await buildExample(owner, server);
  return {};
};

async function buildDeliveryExample(owner, server) {
  await markPaymentsReady(server, owner);
  const delivery = await postRecord(
    owner,
    '/deliveries',
    buildDelivery(await createInvoice(owner)),
  );
  return { params: { id: delivery.id } };
}

export default {
  listQuotes: buildListExample(buildQuoteExample()),
  getQuote: buildQuoteExample(),
  async createQuote(owner) {
    const { id: siteId, customerId } = await createSite(owner);
    return { body: { id: randomUUID(), customerId, siteId } };
  },
  updateQuote: buildQuoteExample({ title: 'Replace pump' }),
  acceptQuote: buildQuoteExample(),
  declineQuote: buildQuoteExample(),
  convertQuote: buildQuoteExample({ invoiceId: randomUUID() }),

  listInvoices: buildListExample(buildInvoiceExample()),
  getInvoice: buildInvoiceExample(),
  createInvoice: async owner => ({
    body: { id: randomUUID(), customerId: (await createCustomer(owner)).id },
  }),
  updateInvoice: buildInvoiceExample({ terms: 'Due on receipt' }),
  voidInvoice: buildInvoiceExample(),

  listDeliveries: buildListExample(buildDeliveryExample),
  getDelivery: buildDeliveryExample,
  async sendDocument(owner, server) {
    await markPaymentsReady(server, owner);
    return { body: buildDelivery(await createInvoice(owner)) };
  },
  handOverDocument: async owner => ({
    body: { type: 'invoice', documentId: (await createInvoice(owner)).id },
  }),
  revokeDocumentLinks: async owner => ({
    body: {
      type: 'invoice',
      documentId: (await createInvoice(owner)).id,
      recipient: 'dana@example.com',
    },
  }),

  listPayments: buildListExample(buildPaymentExample()),
  getPayment: buildPaymentExample(),
  recordPayment: async owner => ({ body: buildCashPayment(await createInvoice(owner), 5_000) }),
  async applyCredit(owner) {
    const overpaidInvoice = await createInvoice(owner);
    await recordCash(owner, overpaidInvoice, 15_000);
    const invoice = await createInvoice(owner, { customerId: overpaidInvoice.customerId });
    return { body: { id: randomUUID(), invoiceId: invoice.id, cents: 5_000 } };
  },
  reversePayment: buildPaymentExample({ reason: 'Entered twice' }),
  refundPayment: buildPaymentExample({
    refundId: randomUUID(),
    cents: 100,
    reason: 'Part returned',
  }),

  updateBillingPreferences: async () => ({ body: { defaultDueDays: 15 } }),
  raiseNextNumbers: async () => ({ body: { nextInvoiceNumber: 500 } }),
  setTaxExemption: async owner => ({
    params: { id: (await createCustomer(owner)).id },
    body: { isTaxExempt: true },
  }),
};
