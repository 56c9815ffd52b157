import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface Keychain {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, secret: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export const nativeKeychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },
  async setSecret(name, secret) {
    const result = await setGenericPassword(name, secret, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },
};
