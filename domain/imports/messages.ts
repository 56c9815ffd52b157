import type { CalendarDate } from '../calendar';
import { errorCatalog } from '../errors';
import { fieldErrorMessages } from '../fieldErrors';
import { formatFullDate } from '../format';
import { importMessageTexts } from './messageTexts';

export type ImportMessageCode = keyof typeof importMessageTexts.templates;

export const importMessageCodes = Object.keys(importMessageTexts.templates) as ImportMessageCode[];

/** A field of a record and its value, with the field error when a rule refused it. */
export interface ImportFieldValue {
  field: string;
  /** A string is already quoted, or blank when the field has no value. */
  value: string | boolean;
  errorCode?: string;
  limit?: number;
}

/** A remark on a row or a file, which each reader puts into its own language. */
export interface ImportMessage {
  code: ImportMessageCode;
  /** The placeholders of the code's template. A name that ends in `Date` holds `YYYY-MM-DD`. */
  values?: Record<string, string>;
  fields?: ImportFieldValue[];
}

export interface ImportLanguage {
  texts: typeof importMessageTexts;
  errors: Record<string, string>;
  fieldErrors: Record<string, string>;
  formatDate(date: CalendarDate): string;
}

const english: ImportLanguage = {
  texts: importMessageTexts,
  errors: Object.fromEntries(
    Object.entries(errorCatalog).map(([code, { message }]) => [code, message]),
  ),
  fieldErrors: fieldErrorMessages,
  formatDate: formatFullDate,
};

function findText(texts: Record<string, string>, key: string): string {
  return texts[key] ?? key;
}

/** Such as `Well depth “240”`, followed by the field error if there is one. */
function formatFieldValue(
  { field, value, errorCode, limit }: ImportFieldValue,
  { texts, fieldErrors }: ImportLanguage,
): string {
  const valueText = typeof value === 'boolean' ? `“${value ? texts.yes : texts.no}”` : value;
  const text = `${findText(texts.fieldLabels, field)} ${valueText}`.trim();
  return errorCode
    ? `${text}: ${findText(fieldErrors, errorCode).replace('{{limit}}', String(limit))}`
    : text;
}

function formatPlaceholder(name: string, message: ImportMessage, language: ImportLanguage): string {
  const { code, values = {}, fields = [] } = message;
  const value = values[name] ?? '';
  switch (name) {
    case 'fields':
      return fields
        .map(field => formatFieldValue(field, language))
        .join(code === 'invalid_fields' ? ' ' : ', ');
    case 'title':
      return value || language.texts.untitledColumn;
    case 'unit':
      return findText(language.texts.units, value);
    case 'error':
      return findText(language.errors, value);
    default:
      return name.endsWith('Date') ? language.formatDate(value) : value;
  }
}

export function formatImportMessage(message: ImportMessage, language = english): string {
  return language.texts.templates[message.code].replace(/\{\{(\w+)\}\}/g, (_match, name: string) =>
    formatPlaceholder(name, message, language),
  );
}
