import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export type BiometricKind = 'faceId' | 'touchId' | 'fingerprint' | 'other';

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** A check reads the keychain item `name`, which only the currently enrolled biometrics release. */
export interface Biometrics {
  /** Resolves `null` when the phone has no enrolled biometrics that the app may use. */
  getKind(): Promise<BiometricKind | null>;
  /** Creates the item. Resolves `false` when the user cancels or is not recognized. */
  register(name: string, prompt: BiometricPrompt): Promise<boolean>;
  /** Resolves `false` after a cancel, a mismatch, or a change of the enrolled biometrics. */
  verify(name: string, prompt: BiometricPrompt): Promise<boolean>;
  unregister(name: string): Promise<void>;
}

const kindsByType: Partial<Record<BIOMETRY_TYPE, BiometricKind>> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;

export const nativeBiometrics: Biometrics = {
  async getKind() {
    const type = await getSupportedBiometryType().catch(() => null);
    return type && (kindsByType[type] ?? 'other');
  },
  async register(name, prompt) {
    const isStored = await setGenericPassword(name, name, {
      service: name,
      accessControl,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
      authenticationPrompt: prompt,
    }).then(Boolean, () => false);
    // iOS prompts only on a read, and that is also when it asks for the Face ID permission.
    return isStored && nativeBiometrics.verify(name, prompt);
  },
  verify: (name, prompt) =>
    getGenericPassword({ service: name, accessControl, authenticationPrompt: prompt }).then(
      Boolean,
      () => false,
    ),
  async unregister(name) {
    await resetGenericPassword({ service: name });
  },
};
