import type { ImagePicker } from '../../platform/imagePicker';
import type { LocalFiles } from '../../platform/localFiles';
import { openIndexedDbMap } from './indexedDbMap';

export const browserImagePicker: ImagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.addEventListener('cancel', () => resolve({ outcome: 'cancelled' }));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? { outcome: 'picked', uri: URL.createObjectURL(file) } : { outcome: 'cancelled' },
        );
      });
      input.click();
    }),
};

export async function openBrowserLocalFiles(): Promise<LocalFiles> {
  const blobs = await openIndexedDbMap<Blob>('files');
  const urisById = new Map<string, string>();
  return {
    async importFile(fileId, sourceUri) {
      blobs.set(fileId, await (await fetch(sourceUri)).blob());
    },
    getUri(fileId) {
      const uri = urisById.get(fileId) ?? URL.createObjectURL(blobs.get(fileId) ?? new Blob());
      urisById.set(fileId, uri);
      return uri;
    },
    getUploadPart: fileId => blobs.get(fileId) ?? null,
    deleteFile: blobs.remove,
  };
}
