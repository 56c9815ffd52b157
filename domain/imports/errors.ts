export const importErrors = {
  import_file_too_large: {
    status: 413,
    message: 'This file is over 20 MB. Split it, and import the parts one after another.',
  },
  import_too_many_rows: {
    status: 413,
    message: 'This file has over 100,000 rows. Split it, and import the parts one after another.',
  },
  import_too_many_columns: {
    status: 413,
    message: 'This file has over 300 columns. Delete the ones you don’t need.',
  },
  import_workbook_too_large: {
    status: 413,
    message: 'This workbook is too large to open. Save the sheet as CSV, and import that.',
  },
  import_unreadable: {
    status: 415,
    message: 'This file could not be read. Save it as CSV or as an Excel workbook (.xlsx).',
  },
  import_empty: {
    status: 400,
    message: 'This file has nothing to import. It needs column titles, with rows below them.',
  },
  import_running: { status: 409, message: 'Another import is running. Wait until it finishes.' },
  import_already_started: { status: 409, message: 'This import has already started.' },
  import_not_finished: { status: 409, message: 'Only a finished import can be undone.' },
  import_records_in_use: {
    status: 409,
    message: 'This import can’t be undone, because some of its records were changed or used since.',
  },
} as const;

export const importFieldErrors = {
  unclosed_quote: 'Row {{limit}} has a quotation mark that is never closed. Remove it or close it.',
} as const;
