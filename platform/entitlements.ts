export type Entitlements = object;

export const nativeEntitlements: Entitlements = {};
