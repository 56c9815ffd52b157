import type { DocumentPicker } from '../../platform/documentPicker';

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, uploadPart: file } : null);
      };
      input.click();
    }),
};
