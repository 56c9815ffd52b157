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

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName.replace(/[^\w .-]/g, '_'));
    file.create({ overwrite: true });
    file.write(content);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
