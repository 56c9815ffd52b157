import { Platform } from 'react-native';
import { getProductId, type StoreName } from '../domain/plans/storeProducts';
import {
  storeBilling,
  type PurchaseResult,
  type StoreProduct,
  type StoreReceipt,
} from '../modules/store-billing';

export type { PurchaseResult, StoreProduct, StoreReceipt };

/** The phone's app store. Each method rejects when the store cannot be reached. */
export interface Entitlements {
  store: StoreName;
  /** Where the user cancels a subscription. */
  managementUrl: string;
  /** Omits a brand that the store does not sell. */
  listProducts(brands: string[]): Promise<StoreProduct[]>;
  /** The store signs `userId` into the receipt. */
  purchase(brand: string, userId: string): Promise<PurchaseResult>;
  /** The store account's receipts. A real store also lists those of users other than `userId`. */
  current(userId: string): Promise<StoreReceipt[]>;
  /** Like `current`, but it can show the store's sign-in, so only a button may start it. */
  restore(userId: string): Promise<StoreReceipt[]>;
  /** Tells the store that the server has accepted the receipt. Repeating it is harmless. */
  finishTransaction(transactionId: string): Promise<void>;
}

const isAndroid = Platform.OS === 'android';

export const nativeEntitlements: Entitlements = {
  store: isAndroid ? 'googlePlay' : 'appStore',
  managementUrl: isAndroid
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions',
  listProducts: brands => storeBilling.listProducts(brands.map(getProductId)),
  purchase: (brand, userId) => storeBilling.purchaseProduct(getProductId(brand), userId),
  current: () => storeBilling.listReceipts(),
  restore: () => storeBilling.restoreReceipts(),
  finishTransaction: transactionId => storeBilling.finishTransaction(transactionId),
};
