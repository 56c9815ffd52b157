import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCrew } from '../../../test/crews';
import { createMember, createOwner } from '../../../test/members';
import { createCustomer, createJob, createSite, postRecord } from '../../../test/records';
import { buildMutation, pullRecords, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

function buildVisitMutations(jobId) {
  const signature = { signerName: 'Dana Whitfield', svgPath: 'M10 10L90 40' };
  return [
    buildMutation('startJob', { id: jobId }),
    buildMutation('addJobNote', { id: randomUUID(), jobId, text: 'Wire chafed' }),
    buildMutation('addJobPhoto', { id: randomUUID(), jobId, fileId: randomUUID() }),
    buildMutation('addJobSignature', { id: randomUUID(), jobId, ...signature }),
    buildMutation('completeJob', { id: jobId }),
  ];
}

const listRejections = results => results.filter(result => result.outcome === 'rejected');

test('a queued visit applies after the office moved the job to another crew and day', async () => {
  const owner = await createOwner(server);
  const technician = await createMember(server, owner, 'tech');
  const { id } = await createJob(owner);
  const crewId = (await createCrew(owner)).id;
  await pushMutations(owner, [
    buildMutation('moveJob', { id, crewId, date: '2099-01-01', order: 1 }),
  ]);

  const results = await pushMutations(technician, buildVisitMutations(id));

  expect(listRejections(results)).toEqual([]);
  expect((await owner.api.get(`/jobs/${id}`)).body).toMatchObject({ status: 'done', crewId });
});

test('two crew mates who both complete a job offline keep all that they recorded', async () => {
  const owner = await createOwner(server);
  const technician = await createMember(server, owner, 'tech');
  const { id } = await createJob(owner);
  await pushMutations(owner, buildVisitMutations(id));

  const results = await pushMutations(technician, buildVisitMutations(id));

  expect(listRejections(results)).toEqual([]);
  expect(await pullRecords(owner, 'jobNote')).toHaveLength(2);
});

test('a queued visit to a cancelled job loses only its status changes', async () => {
  const owner = await createOwner(server);
  const { id } = await createJob(owner);
  await owner.api.post(`/jobs/${id}/cancel`).expect(200);

  const results = await pushMutations(owner, buildVisitMutations(id));

  expect(results.map(result => result.error?.code ?? result.outcome)).toEqual([
    'job_cancelled',
    'applied',
    'applied',
    'applied',
    'job_cancelled',
  ]);
});

test("a mechanic receives a job's lines without prices", async () => {
  const owner = await createOwner(server);
  const mechanic = await createMember(server, owner, 'mechanic');
  const jobId = (await createJob(owner)).id;
  const line = { jobId, desc: 'Pipe', qty: 200.125, unit: 'ft', unitCents: 170, taxable: true };
  await postRecord(owner, '/job-lines', line);

  expect(await pullRecords(mechanic, 'jobLine')).toMatchObject([{ qty: 200.125, unitCents: 0 }]);
});

test('a technician receives no service requests', async () => {
  const owner = await createOwner(server);
  const technician = await createMember(server, owner, 'tech');
  const customerId = (await createCustomer(owner)).id;
  await postRecord(owner, '/service-requests', { customerId, message: 'Low pressure' });

  expect(await pullRecords(technician, 'serviceRequest')).toEqual([]);
});

test('parallel conversions of one request create one job', async () => {
  const owner = await createOwner(server);
  const { id: siteId, customerId } = await createSite(owner);
  const request = await postRecord(owner, '/service-requests', { customerId, message: 'Help' });
  const convertRequest = () =>
    owner.api
      .post('/jobs/from-service-request')
      .send({ id: randomUUID(), requestId: request.id, siteId, title: 'Service call' });

  const responses = await Promise.all([convertRequest(), convertRequest()]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  expect(await pullRecords(owner, 'job')).toHaveLength(1);
});
