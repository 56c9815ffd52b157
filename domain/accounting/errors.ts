export const accountingErrors = {
  accounting_not_available: { status: 409, message: 'Accounting sync is not available.' },
  accounting_not_connected: { status: 409, message: 'Connect your books first.' },
  accounting_service_failed: {
    status: 503,
    message: 'The accounting service is not answering. Try again in a few minutes.',
  },
  quickbooks_file_too_large: {
    status: 409,
    message: 'These dates hold more invoices than one QuickBooks file takes. Try again.',
  },
} as const;

export const accountingFieldErrors = {
  before_export_start: 'Choose a day on or after the first day.',
  export_range_too_long: 'Export at most one year at a time.',
} as const;
