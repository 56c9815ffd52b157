import { randomUUID } from 'node:crypto';
import { createCustomer, createJob, createSite, postRecord } from '../records';

const addressJob = async owner => ({ params: { id: (await createJob(owner)).id } });

function buildReadExamples(typeName, addressRecord) {
  return {
    [`get${typeName}`]: addressRecord,
    [`list${typeName}s`]: async owner => {
      await addressRecord(owner);
      return {};
    },
  };
}

/** `extraBodies` has the body of each further operation that addresses one such record. */
function buildChildExamples(typeName, path, fields, extraBodies = {}) {
  const buildBody = async owner => ({
    id: randomUUID(),
    jobId: (await createJob(owner)).id,
    ...fields,
  });
  const addressRecord = async owner => ({
    params: { id: (await postRecord(owner, path, await buildBody(owner))).id },
  });
  return {
    ...buildReadExamples(typeName, addressRecord),
    [`add${typeName}`]: async owner => ({ body: await buildBody(owner) }),
    ...Object.fromEntries(
      Object.entries(extraBodies).map(([verb, body]) => [
        `${verb}${typeName}`,
        async owner => ({ ...(await addressRecord(owner)), body }),
      ]),
    ),
  };
}

function createServiceRequest(owner, customerId) {
  return postRecord(owner, '/service-requests', { customerId, message: 'Low pressure' });
}

async function addressServiceRequest(owner) {
  const request = await createServiceRequest(owner, (await createCustomer(owner)).id);
  return { params: { id: request.id } };
}

export default {
  ...buildReadExamples('Job', addressJob),
  createJob: async owner => ({
    body: { id: randomUUID(), siteId: (await createSite(owner)).id, title: 'No water' },
  }),
  updateJob: async owner => ({ ...(await addressJob(owner)), body: { title: 'Low pressure' } }),
  startJob: addressJob,
  completeJob: addressJob,
  cancelJob: addressJob,
  reopenJob: addressJob,

  ...buildChildExamples(
    'JobLine',
    '/job-lines',
    { desc: 'Labor', qty: 1.5, unit: 'hr', unitCents: 9555, taxable: false },
    { update: { qty: 2 }, delete: undefined },
  ),
  ...buildChildExamples('JobNote', '/job-notes', { text: 'Wire chafed' }, { delete: undefined }),
  ...buildChildExamples('JobPhoto', '/job-photos', { fileId: randomUUID() }, { delete: undefined }),
  ...buildChildExamples('JobSignature', '/job-signatures', {
    signerName: 'Dana Whitfield',
    svgPath: 'M10 10L90 40',
  }),

  ...buildReadExamples('ServiceRequest', addressServiceRequest),
  createServiceRequest: async owner => ({
    body: { id: randomUUID(), customerId: (await createCustomer(owner)).id, message: 'No water' },
  }),
  convertServiceRequest: async owner => {
    const site = await createSite(owner);
    const request = await createServiceRequest(owner, site.customerId);
    return {
      body: { id: randomUUID(), requestId: request.id, siteId: site.id, title: 'Low pressure' },
    };
  },
  closeServiceRequest: addressServiceRequest,
};
