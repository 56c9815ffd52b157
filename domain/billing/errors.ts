export const billingErrors = {
  payments_not_ready: { status: 409, message: 'Connect payments to accept card or ACH' },
  document_empty: { status: 409, message: 'Add at least one item first.' },
  quote_expired: { status: 409, message: 'This quote has expired. Duplicate it to quote again.' },
  quote_answered: { status: 409, message: 'This quote was already accepted or declined.' },
  quote_not_accepted: { status: 409, message: 'A deposit is taken once the quote is accepted.' },
  job_already_invoiced: { status: 409, message: 'This job already has an invoice.' },
  invoice_void: { status: 409, message: 'This invoice is void.' },
  invoice_has_payments: {
    status: 409,
    message: 'This invoice has a payment. Reverse or refund the payment first.',
  },
  opening_balance_not_editable: {
    status: 409,
    message: 'An opening balance cannot be edited. Void it, or invoice the new work separately.',
  },
  payment_processing: {
    status: 409,
    message: 'A bank transfer is still processing. Wait until it clears or fails.',
  },
  duplicate_check_number: {
    status: 409,
    message: 'A check with this number was already recorded for this customer.',
  },
  payment_not_reversible: {
    status: 409,
    message: 'Only cash, a check or applied credit can be reversed, and only once.',
  },
  payment_not_refundable: { status: 409, message: 'This payment cannot be refunded here.' },
} as const;

export const billingFieldErrors = {
  due_before_issue: 'Choose the issue date or a later day.',
  payment_date_in_future: 'Choose today or an earlier day.',
  too_many_lines: 'Use at most {{limit}} items.',
  total_too_large: 'The items add up to more than one document can hold.',
  deposit_above_total: 'The deposit cannot be more than the total.',
} as const;
