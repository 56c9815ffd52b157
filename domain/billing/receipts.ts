import type { Payment } from './records';

/** A pending transfer is not money yet, and applied credit had its receipt when it was paid in. */
export function hasReceipt({ status, method }: Payment): boolean {
  return status === 'succeeded' && method !== 'credit';
}
