import type { BrandUnlock } from './records';

/** Lists, in alphabetical order, each brand with an unlock that has not expired at `now`. */
export function listUsableBrands(unlocks: readonly BrandUnlock[], now: Date): string[] {
  const brands = unlocks
    .filter(unlock => unlock.expiresAt === null || new Date(unlock.expiresAt) > now)
    .map(unlock => unlock.brand);
  return [...new Set(brands)].sort();
}

export function hasPlanBrand(unlocks: readonly BrandUnlock[]): boolean {
  return unlocks.some(unlock => unlock.source === 'plan');
}
