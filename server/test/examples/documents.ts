import { createInvoice, createQuote, recordCash } from '../billing';
import { buildUnsavedSizing } from '../documents';
import { buildSizingRun, createWell, postRecord } from '../records';

export default {
  downloadQuotePdf: async owner => ({ params: { id: (await createQuote(owner)).id } }),
  downloadInvoicePdf: async owner => ({ params: { id: (await createInvoice(owner)).id } }),
  downloadReceiptPdf: async owner => ({
    params: { id: await recordCash(owner, await createInvoice(owner), 5_000) },
  }),
  async downloadSizingRunPdf(owner) {
    const run = await postRecord(owner, '/sizing-runs', buildSizingRun(null));
    return { params: { id: run.id } };
  },
  downloadUnsavedSizingPdf: async owner => ({
    body: buildUnsavedSizing({ wellId: (await createWell(owner)).id }),
  }),
};
