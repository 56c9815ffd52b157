export type DocumentPicker = object;

export const nativeDocumentPicker: DocumentPicker = {};
