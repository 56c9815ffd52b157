import type { BiometricKind, Biometrics } from '../../platform/biometrics';

interface FakeBiometrics extends Biometrics {
  kind: BiometricKind | null;
  /** The outcome of each check. */
  isRecognized: boolean;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    kind: 'faceId',
    isRecognized: true,
    getKind: async () => biometrics.kind,
    register: async () => biometrics.isRecognized,
    verify: async () => biometrics.isRecognized,
    unregister: async () => undefined,
  };
  return biometrics;
}
