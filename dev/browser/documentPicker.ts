import type { DocumentPicker } from '../../platform/documentPicker';

export const browserDocumentPicker: DocumentPicker = {};
