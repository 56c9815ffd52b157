import type { BrandUnlock } from './records';

function isUnlockActive({ expiresAt }: BrandUnlock, now: Date): boolean {
  return expiresAt === null || new Date(expiresAt) > now;
}

/** Lists, in alphabetical order, each brand with an unlock that has not expired at `now`. */
export function listUsableBrands(unlocks: readonly BrandUnlock[], now: Date): string[] {
  const brands = unlocks.filter(unlock => isUnlockActive(unlock, now)).map(unlock => unlock.brand);
  return [...new Set(brands)].sort();
}

export function hasPlanBrand(unlocks: readonly BrandUnlock[]): boolean {
  return unlocks.some(unlock => unlock.source === 'plan');
}

export type BrandAccess =
  { status: 'locked' | 'included' } | { status: 'subscribed' | 'expired'; expiresAt: string };

/** An active subscription is reported before the plan, because the member still pays for it. */
export function getBrandAccess(
  unlocks: readonly BrandUnlock[],
  brand: string,
  now: Date,
): BrandAccess {
  const brandUnlocks = unlocks.filter(unlock => unlock.brand === brand);
  const subscription = brandUnlocks.find(unlock => unlock.source === 'store');
  if (subscription?.expiresAt && isUnlockActive(subscription, now)) {
    return { status: 'subscribed', expiresAt: subscription.expiresAt };
  }
  if (hasPlanBrand(brandUnlocks)) {
    return { status: 'included' };
  }
  return subscription?.expiresAt
    ? { status: 'expired', expiresAt: subscription.expiresAt }
    : { status: 'locked' };
}
