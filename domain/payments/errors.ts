export const paymentErrors = {
  payments_not_available: { status: 409, message: 'Card and bank payments are not available.' },
  payment_gateway_failed: {
    status: 503,
    message: 'The payment service is not answering. Try again in a few minutes.',
  },
  refund_refused: { status: 409, message: 'The payment service refused this refund.' },
  nothing_to_pay: { status: 409, message: 'There is nothing to pay right now.' },
  quote_changed: {
    status: 409,
    message: 'This quote changed after you opened it. Read it again before you accept.',
  },
  invalid_signature: { status: 401, message: 'The signature is missing, wrong or too old.' },
} as const;

export const paymentFieldErrors = {
  above_amount_due: 'That is more than the amount due.',
} as const;
