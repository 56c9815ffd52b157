import { getProductId } from '../domain/plans/storeProducts';

/** A store account in memory. The `signedData` of a receipt is the brand's name. */
export function createMemoryEntitlements() {
  const entitlements = {
    store: 'sandbox',
    managementUrl: 'https://store.example/subscriptions',
    receipts: [],
    finishedIds: new Set(),
    listProducts: async brands =>
      brands.map(brand => ({ id: getProductId(brand), price: '$4.99' })),
    async purchase(brand) {
      const receipt = { transactionId: getProductId(brand), signedData: brand };
      entitlements.receipts.push(receipt);
      return { outcome: 'purchased', receipt };
    },
    current: async () => entitlements.receipts,
    restore: async () => entitlements.receipts,
    finishTransaction: async transactionId => entitlements.finishedIds.add(transactionId),
  };
  return entitlements;
}
