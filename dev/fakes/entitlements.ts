import axios from 'axios';
import { getProductId } from '../../domain/plans/storeProducts';
import type { Entitlements, StoreReceipt } from '../../platform/entitlements';

/**
 * Buys from the dev server's sandbox store. The purchases are in that server's memory, so they
 * outlive the app's storage as those of a store account do.
 */
export function createFakeEntitlements(apiUrl: string): Entitlements {
  const storeUrl = `${apiUrl}/dev/store`;

  async function listReceipts(userId: string): Promise<StoreReceipt[]> {
    return (await axios.get(`${storeUrl}/accounts/${userId}/purchases`)).data;
  }

  return {
    store: 'sandbox',
    managementUrl: storeUrl,
    listProducts: async brands =>
      brands.map(brand => ({ id: getProductId(brand), price: '$4.99' })),
    async purchase(brand, userId) {
      const url = `${storeUrl}/accounts/${userId}/purchases/${getProductId(brand)}`;
      return (await axios.post(url)).data;
    },
    current: listReceipts,
    restore: listReceipts,
    finishTransaction: async () => undefined,
  };
}
