import type { Entitlements } from '../../platform/entitlements';

export function createFakeEntitlements(_apiUrl: string): Entitlements {
  return {};
}
