/** `sandbox` is the development store. A production server has no verifier for it. */
export const storeNames = ['appStore', 'googlePlay', 'sandbox'] as const;
export type StoreName = (typeof storeNames)[number];

/** The ID of the monthly subscription to `brand`, which is the same in every store. */
export function getProductId(brand: string): string {
  return `curves.${brand.toLowerCase().replace(/[^a-z0-9]+/g, '_')}`;
}

/** Keeps the time of day, and uses the month's last day when it is shorter. */
function addMonths(start: Date, monthCount: number): Date {
  const result = new Date(start);
  result.setUTCMonth(start.getUTCMonth() + monthCount);
  if (result.getUTCDate() !== start.getUTCDate()) {
    result.setUTCDate(0);
  }
  return result;
}

/** The end of the monthly billing period that contains `now`, counted from `purchasedAt`. */
export function calculatePeriodEnd(purchasedAt: Date, now: Date): Date {
  let monthCount = 1;
  while (addMonths(purchasedAt, monthCount) <= now) {
    monthCount += 1;
  }
  return addMonths(purchasedAt, monthCount);
}
