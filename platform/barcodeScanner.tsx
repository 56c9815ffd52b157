export type BarcodeScanner = object;

export const nativeBarcodeScanner: BarcodeScanner = {};
