import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A `key` is a relative path that the server builds from UUIDs, never from a user's text. */
export interface FileStorage {
  saveFile(key: string, content: Buffer): Promise<void>;
  loadFile(key: string): Promise<Buffer>;
  deleteFile(key: string): Promise<void>;
}

export function createDirectoryStorage(rootDirectory: string): FileStorage {
  return {
    async saveFile(key, content) {
      const filePath = path.join(rootDirectory, key);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFile(filePath, content, { flush: true });
    },
    loadFile: key => readFile(path.join(rootDirectory, key)),
    deleteFile: key => rm(path.join(rootDirectory, key), { force: true }),
  };
}
