import { formatImportMessage, type ImportMessage } from '../../domain/imports/messages';
import { i18n } from '../../i18n';
import type { Translation } from '../../i18n/en';
import { formatDateAs } from '../../utils/format';

export function translateImportMessage(message: ImportMessage): string {
  const { imports, errors, fieldErrors }: Translation = i18n.getResourceBundle(
    i18n.language,
    'translation',
  );
  return formatImportMessage(message, {
    texts: imports.messages,
    errors,
    fieldErrors,
    formatDate: date => formatDateAs(date, 'monthDayYear'),
  });
}
