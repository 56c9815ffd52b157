import type { BarcodeScanner } from '../../platform/barcodeScanner';

export function createFakeBarcodeScanner(): BarcodeScanner {
  return {};
}
