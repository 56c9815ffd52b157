import { randomUUID } from 'node:crypto';
import { companyCurveFields } from '../pumps';
import { buildSizingRun, createWell, postRecord } from '../records';

async function addressSizingRun(owner) {
  return { params: { id: (await postRecord(owner, '/sizing-runs', buildSizingRun(null))).id } };
}

async function addressCompanyCurve(owner) {
  const fields = { ...companyCurveFields, model: randomUUID() };
  return { params: { id: (await postRecord(owner, '/company-curves', fields)).id } };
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
  listCompanyCurves: async owner => {
    await addressCompanyCurve(owner);
    return {};
  },
  getCompanyCurve: addressCompanyCurve,
  createCompanyCurve: async () => ({ body: { id: randomUUID(), ...companyCurveFields } }),
  updateCompanyCurve: async owner => ({ ...(await addressCompanyCurve(owner)), body: { hp: 2 } }),
  deleteCompanyCurve: addressCompanyCurve,
};
