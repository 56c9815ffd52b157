import { getRandomBytes } from 'expo-crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { nativeKeychain } from './keychain';

/** Synchronous key-value storage. `set` throws when the value cannot be stored. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export type OpenStorage = (name: string) => Promise<KeyValueStorage>;

/** MMKV takes a key of at most 32 bytes, and 24 random bytes are 32 characters of base64. */
function generateEncryptionKey(): string {
  return btoa(String.fromCharCode(...getRandomBytes(24)));
}

export const openEncryptedStorage: OpenStorage = async name => {
  const secretName = `storage-key.${name}`;
  let encryptionKey = await nativeKeychain.getSecret(secretName);
  if (encryptionKey === null) {
    // A file that has outlived its key cannot be decrypted. Its records are downloaded again.
    deleteMMKV(name);
    encryptionKey = generateEncryptionKey();
    await nativeKeychain.setSecret(secretName, encryptionKey);
  }
  return createMMKV({
    id: name,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
};
