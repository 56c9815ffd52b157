import { createInvoice, createQuote, recordCash } from '../billing';

export default {
  downloadQuotePdf: async owner => ({ params: { id: (await createQuote(owner)).id } }),
  downloadInvoicePdf: async owner => ({ params: { id: (await createInvoice(owner)).id } }),
  downloadReceiptPdf: async owner => ({
    params: { id: await recordCash(owner, await createInvoice(owner), 5_000) },
  }),
};
