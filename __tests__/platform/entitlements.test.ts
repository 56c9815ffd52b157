import { getProductId } from '../../domain/plans/storeProducts';
import { storeBilling } from '../../modules/store-billing';
import { nativeEntitlements } from '../../platform/entitlements';

jest.mock('../../modules/store-billing', () => ({
  storeBilling: {
    listProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    listReceipts: jest.fn(),
    restoreReceipts: jest.fn(),
  },
}));

const product = { id: getProductId('Grundfos'), price: '$4.99' };
const receipt = { transactionId: '1', signedData: 'jws' };

test('a brand that the store does not sell is omitted', async () => {
  storeBilling.listProducts.mockImplementation(async ids =>
    ids.includes(product.id) ? [product] : [],
  );

  expect(await nativeEntitlements.listProducts(['Grundfos', 'Goulds'])).toEqual([product]);
});

test("a purchase is signed for the brand's product and the user", async () => {
  storeBilling.purchaseProduct.mockImplementation(async (productId, userId) => ({
    outcome: 'purchased',
    receipt: { transactionId: '1', signedData: `${productId}/${userId}` },
  }));

  const result = await nativeEntitlements.purchase('Grundfos', 'user-1');

  expect(result.receipt.signedData).toBe(`${product.id}/user-1`);
});

test.each(['cancelled', 'pending', 'alreadyOwned', 'refused'])(
  'the outcome %s resolves with no receipt',
  async outcome => {
    storeBilling.purchaseProduct.mockResolvedValue({ outcome });

    expect(await nativeEntitlements.purchase('Grundfos', 'user-1')).toEqual({ outcome });
  },
);

test("only a restore reads the receipts that need the store's sign-in", async () => {
  storeBilling.listReceipts.mockResolvedValue([]);
  storeBilling.restoreReceipts.mockResolvedValue([receipt]);

  expect(await nativeEntitlements.current('user-1')).toEqual([]);
  expect(await nativeEntitlements.restore('user-1')).toEqual([receipt]);
});

test('an unreachable store rejects, and is not taken for having no receipts', async () => {
  storeBilling.listReceipts.mockRejectedValue(new Error('The Play Billing service disconnected'));

  await expect(nativeEntitlements.current('user-1')).rejects.toThrow('disconnected');
});
