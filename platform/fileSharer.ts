import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export interface FileSharer {
  /** Opens the share sheet. It also resolves when the user closes the sheet without sharing. */
  shareFile(file: SharedFile): Promise<void>;
}

/** Drops accents, so that "Muñoz" stays readable, and replaces what a path or a URI reserves. */
function toSafeFileName(fileName: string): string {
  return fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w .-]/g, '_');
}

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, toSafeFileName(fileName));
    file.create({ overwrite: true });
    file.write(content);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
