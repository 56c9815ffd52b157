import { Directory, File, Paths } from 'expo-file-system';

/** Durable storage for images, which holds them until after they are uploaded. */
export interface LocalFiles {
  /** Moves the temporary file at `sourceUri` into durable storage. */
  importFile(fileId: string, sourceUri: string): Promise<void>;
  getUri(fileId: string): string;
  /** Returns the value to append to a `FormData`, or `null` when the file is missing. */
  getUploadPart(fileId: string): Blob | null;
  deleteFile(fileId: string): void;
}

// Only IDs are persisted, because iOS moves the documents directory when the app is updated.
// AppDelegate.swift excludes this directory from backups by its name.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'images');
}

function getFile(fileId: string): File {
  return new File(getDirectory(), `${fileId}.jpg`);
}

export const nativeLocalFiles: LocalFiles = {
  async importFile(fileId, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileId));
  },
  getUri: fileId => getFile(fileId).uri,
  getUploadPart(fileId) {
    const { exists, uri, name } = getFile(fileId);
    // React Native's FormData streams a file from a descriptor of this shape.
    return exists ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : null;
  },
  deleteFile(fileId) {
    const file = getFile(fileId);
    if (file.exists) {
      file.delete();
    }
  },
};
