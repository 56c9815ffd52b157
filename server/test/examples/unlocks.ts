import { createSandboxStore } from '../../dev/sandboxStore';

const sandboxStore = createSandboxStore();

async function purchaseBrand(owner, server) {
  server.services.gateways.receiptVerifiers.sandbox = sandboxStore.verifier;
  return (await sandboxStore.purchaseProduct(owner.userId, 'curves.grundfos')).signedData;
}

export default {
  listStores: async () => ({}),
  redeemReceipt: async (owner, server) => ({
    body: { store: 'sandbox', receipt: await purchaseBrand(owner, server) },
  }),
  restoreReceipts: async (owner, server) => ({
    body: { store: 'sandbox', receipts: [await purchaseBrand(owner, server)] },
  }),
};
