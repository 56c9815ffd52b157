import { useEffect, useState } from 'react';
import type { BiometricKind } from '../../platform/biometrics';
import { usePlatform } from '../../store/hooks';

/** `null` until it is known, and on a phone without biometrics. */
export function useBiometricKind(): BiometricKind | null {
  const { biometrics } = usePlatform();
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useEffect(() => {
    biometrics.getKind().then(setKind);
  }, [biometrics]);
  return kind;
}
