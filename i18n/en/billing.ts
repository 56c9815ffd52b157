export const billing = {};

export const billingMutationTitles = {
  updateBillingPreferences: 'Invoice settings',
  raiseNextNumbers: 'Next quote and invoice numbers',
  setTaxExemption: 'Tax exemption',
  createQuote: 'New quote',
  updateQuote: 'Quote changes',
  acceptQuote: 'Quote accepted',
  declineQuote: 'Quote declined',
  convertQuote: 'Quote converted to an invoice',
  createInvoice: 'New invoice',
  updateInvoice: 'Invoice changes',
  voidInvoice: 'Invoice voided',
  sendDocument: 'Message to a customer',
  handOverDocument: 'Marked as handed over',
  recordPayment: 'Cash or check payment',
  applyCredit: 'Credit applied',
  reversePayment: 'Payment reversed',
  refundPayment: 'Refund',
};
