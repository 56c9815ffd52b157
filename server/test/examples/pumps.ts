import { buildSizingRun, createWell, postRecord } from '../records';

async function addressSizingRun(owner) {
  return { params: { id: (await postRecord(owner, '/sizing-runs', buildSizingRun(null))).id } };
}

export default {
  listBrands: async () => ({}),
  listBrandModels: async owner => {
    await owner.api.put('/plan-brand').send({ brand: 'Grundfos' }).expect(200);
    return { params: { brand: 'Grundfos' } };
  },
  matchLockedModels: async () => ({ query: { flowGpm: 10, tdhFt: 267 } }),
  choosePlanBrand: async () => ({ body: { brand: 'Grundfos' } }),
  listSizingRuns: async owner => {
    await addressSizingRun(owner);
    return {};
  },
  getSizingRun: addressSizingRun,
  saveSizingRun: async owner => ({ body: buildSizingRun((await createWell(owner)).id) }),
  deleteSizingRun: addressSizingRun,
};
