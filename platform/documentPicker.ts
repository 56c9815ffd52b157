import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** The value to append to a `FormData`. */
  uploadPart: Blob;
}

export interface DocumentPicker {
  /** Resolves `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

/** On Android `name` ends a content URI: `primary:wells.csv`, or only an ID such as `msf:1042`. */
function toDisplayName(name: string): string {
  return /\.\w+$/.test(name) ? name.replace(/^[\w-]+:/, '') : 'import.csv';
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No filter by type, because Android's providers give CSV files many different MIME types.
    const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!result) {
      return null;
    }
    const { uri, name, size } = result;
    // React Native's FormData streams a file from a descriptor of this shape.
    const descriptor = { uri, name: 'upload', type: 'application/octet-stream' };
    return {
      name: toDisplayName(name),
      sizeBytes: size,
      uploadPart: descriptor as unknown as Blob,
    };
  },
};
