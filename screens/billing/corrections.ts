import type { Corrections } from '../sync/corrections';

export const billingCorrections: Corrections = {
  createQuote: (navigation, _input, rejectedId) =>
    navigation.navigate('QuoteEditor', { rejectedId }),
  updateQuote: (navigation, { id }, rejectedId) =>
    navigation.navigate('QuoteEditor', { quoteId: id, rejectedId }),
  createInvoice: (navigation, { jobId }, rejectedId) =>
    navigation.navigate('InvoiceEditor', { jobId: jobId ?? undefined, rejectedId }),
  updateInvoice: (navigation, { id }, rejectedId) =>
    navigation.navigate('InvoiceEditor', { invoiceId: id, rejectedId }),
  recordPayment: (navigation, { type, documentId }, rejectedId) =>
    navigation.navigate('ManualPaymentEditor', { type, documentId, rejectedId }),
  updateBillingPreferences: (navigation, _input, rejectedId) =>
    navigation.navigate('BillingSettingsEditor', { rejectedId }),
  raiseNextNumbers: (navigation, _input, rejectedId) =>
    navigation.navigate('BillingSettingsEditor', { rejectedId }),
};
