import { randomUUID } from 'node:crypto';
import { putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { runCompanyWrite, runRuleSteps } from '../src/records/companyWrite';
import { createJob, postRecord } from './records';

export function setMechanicsAddOn(server, { companyId }, isEnabled) {
  return runCompanyWrite(server.database, companyId, async write => {
    const company = await runRuleSteps(write, requireRecord('company', companyId));
    const plan = { ...company.plan, mechanics: isEnabled };
    await write.saveChanges([putRecord('company', { ...company, plan })]);
  });
}

export function buildTruck() {
  const id = randomUUID();
  return {
    id,
    unitNumber: id.slice(0, 8),
    description: 'Ford F-550',
    crewId: null,
    odometerMiles: 84_000,
    engineHours: 3100.5,
  };
}

export function createTruck(owner) {
  return postRecord(owner, '/trucks', buildTruck());
}

export async function buildTruckChild(owner, fields) {
  return { id: randomUUID(), truckId: (await createTruck(owner)).id, ...fields };
}

export const intervalFields = {
  name: 'Oil and filter',
  everyMiles: 5000,
  everyHours: null,
  everyMonths: null,
  startDate: '2026-03-02',
  startMiles: 80_000,
  startHours: null,
};

export async function createInterval(owner) {
  return postRecord(owner, '/service-intervals', await buildTruckChild(owner, intervalFields));
}

export const maintenanceFields = {
  intervalId: null,
  date: '2026-06-01',
  description: 'Oil and filter',
  costCents: 9900,
  odometerMiles: 84_500,
  engineHours: null,
};

export async function logMaintenance(owner, fields = {}) {
  const entry = await buildTruckChild(owner, { ...maintenanceFields, ...fields });
  return postRecord(owner, '/maintenance-entries', entry);
}

/** A job with one line, which is also the one item of its load list. */
export async function createLoadList(owner) {
  const job = await createJob(owner);
  const line = await postRecord(owner, '/job-lines', {
    jobId: job.id,
    desc: 'Drop pipe',
    qty: 200,
    unit: 'ft',
    unitCents: 170,
    taxable: true,
  });
  await owner.api
    .put(`/jobs/${job.id}/load-list`)
    .send({ truckId: null, jobLineIds: [line.id] })
    .expect(200);
  return { jobId: job.id, itemId: line.id };
}

export function buildOrder() {
  return {
    id: randomUUID(),
    supplier: 'Hill Country Supply',
    items: [{ desc: 'Oil filter', qty: 2 }],
    truckId: null,
    jobId: null,
    note: '',
  };
}
