export type Biometrics = object;

export const nativeBiometrics: Biometrics = {};
