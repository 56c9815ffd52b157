import { importFile, uploadFile } from '../imports';

const content = 'Name\nTom Baker\n';

// An import is not a synced record, so `companyId` marks the request as naming the company's data.
function addressImport(owner, { id }, request = {}) {
  return { companyId: owner.companyId, params: { id }, ...request };
}

async function addressDraft(owner, request = {}) {
  return addressImport(owner, await uploadFile(owner, content), request);
}

export default {
  createImport: async () => ({
    query: { kind: 'customers', fileName: 'customers.csv' },
    file: Buffer.from(content),
  }),
  listImports: async () => ({}),
  getImport: owner => addressDraft(owner),
  listImportRows: owner => addressDraft(owner, { query: { filter: 'added', offset: 0 } }),
  mapImportColumns: owner => addressDraft(owner, { body: { fields: ['companyName'] } }),
  startImport: owner => addressDraft(owner),
  undoImport: async (owner, server) =>
    addressImport(owner, await importFile(server, owner, content)),
};
