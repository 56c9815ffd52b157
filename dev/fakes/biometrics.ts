import type { Biometrics } from '../../platform/biometrics';

export function createFakeBiometrics(): Biometrics {
  return {};
}
