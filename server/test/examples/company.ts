import { randomUUID } from 'node:crypto';
import { postRecord, priceItemFields, uploadImage, createImage } from '../records';

async function addressPriceItem(owner) {
  return { params: { id: (await postRecord(owner, '/price-items', priceItemFields)).id } };
}

export default {
  getCompany: async () => ({}),
  updateCompany: async () => ({ body: { name: 'Renamed' } }),
  updateQuoteDefaults: async () => ({ body: { taxRate: 8 } }),
  listMembers: async () => ({}),
  getMember: async owner => ({ params: { id: owner.memberId } }),
  listPriceItems: async owner => {
    await addressPriceItem(owner);
    return {};
  },
  getPriceItem: addressPriceItem,
  createPriceItem: async () => ({ body: { id: randomUUID(), ...priceItemFields } }),
  updatePriceItem: async owner => ({ ...(await addressPriceItem(owner)), body: { priceCents: 1 } }),
  deletePriceItem: addressPriceItem,
  uploadFile: async () => ({
    params: { id: randomUUID() },
    file: await createImage().png().toBuffer(),
  }),
  downloadFile: async owner => ({ params: { id: await uploadImage(owner) } }),
  pullChanges: async () => ({}),
  pushMutations: async () => ({ body: { mutations: [] } }),
};
