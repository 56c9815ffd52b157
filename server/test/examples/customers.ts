import { randomUUID } from 'node:crypto';
import { createCustomer, createSite, createWell } from '../records';

function buildExamples(typeName, createRecord, patch) {
  const addressRecord = async owner => ({ params: { id: (await createRecord(owner)).id } });
  return {
    [`list${typeName}s`]: async owner => {
      await createRecord(owner);
      return {};
    },
    [`get${typeName}`]: addressRecord,
    [`update${typeName}`]: async owner => ({ ...(await addressRecord(owner)), body: patch }),
    [`archive${typeName}`]: addressRecord,
    [`restore${typeName}`]: addressRecord,
  };
}

export default {
  ...buildExamples('Customer', createCustomer, { name: 'Renamed' }),
  ...buildExamples('Site', createSite, { address: '1 New Rd' }),
  ...buildExamples('Well', createWell, { depthFt: 300 }),
  createCustomer: async () => ({ body: { id: randomUUID(), name: 'Tom Baker' } }),
  createSite: async owner => ({
    body: { id: randomUUID(), customerId: (await createCustomer(owner)).id, address: '1 New Rd' },
  }),
  createWell: async owner => ({
    body: { id: randomUUID(), siteId: (await createSite(owner)).id, name: 'Barn well' },
  }),
};
