/** What a store has signed. Nothing here is the phone's word. */
export interface VerifiedPurchase {
  transactionId: string;
  productId: string;
  /** The user ID that the app attached to the purchase, or `null` for one made outside the app. */
  userId: string | null;
  expiresAt: Date;
  signedAt: Date;
}

export interface ReceiptVerifier {
  /** Rejects when `signedData` is not a purchase of this app that the store has signed. */
  verifyReceipt(signedData: string): Promise<VerifiedPurchase>;
}
