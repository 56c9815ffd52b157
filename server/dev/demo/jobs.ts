import { randomUUID } from 'node:crypto';
import { addDays, toCalendarDate } from '@domain/calendar';
import type { Mutation } from '@domain/mutations';
import { requireRecord } from '@domain/rule';
import { runRuleSteps } from '../../src/records/companyWrite';
import { getDemoWell, type DemoWell } from './customers';
import { demoJobs, demoServiceRequests, type DemoJob } from './jobCatalog';
import { applySeedMutations, type SeedContext } from './seedContext';

const minutesPerDay = 24 * 60;

function getPastInstant(ageMinutes: number): string {
  return new Date(Date.now() - ageMinutes * 60_000).toISOString();
}

function listWorkMutations({ progress, note, lines = [] }: DemoJob, jobId: string): Mutation[] {
  const mutations = lines.map((line): Mutation => ({
    type: 'addJobLine',
    input: { id: randomUUID(), jobId, ...line },
  }));
  if (progress) {
    mutations.push({ type: 'startJob', input: { id: jobId } });
  }
  if (note) {
    mutations.push({ type: 'addJobNote', input: { id: randomUUID(), jobId, text: note } });
  }
  if (progress === 'completed') {
    mutations.push({ type: 'completeJob', input: { id: jobId } });
  }
  return mutations;
}

async function seedJob(context: SeedContext, job: DemoJob, well: DemoWell): Promise<void> {
  const { services, actors } = context;
  const { dayOffset, technician } = job;
  const worker = actors[technician ?? 'office'];
  const scope = { database: services.database, companyId: worker.companyId };
  const { timeZone } = await runRuleSteps(scope, requireRecord('company', worker.companyId));
  const { crewId } = await runRuleSteps(scope, requireRecord('member', worker.memberId));
  const today = toCalendarDate(new Date().toISOString(), timeZone);
  const occurredAt = getPastInstant(Math.max(0, -(dayOffset ?? 0)) * minutesPerDay);
  const input = {
    ...job.fields,
    id: randomUUID(),
    siteId: well.siteId,
    wellId: well.wellId,
    crewId: technician ? crewId : null,
    date: dayOffset === undefined ? null : addDays(today, dayOffset),
    order: demoJobs.indexOf(job),
  };
  await applySeedMutations(services, actors.office, [{ type: 'createJob', input }], occurredAt);
  await applySeedMutations(services, worker, listWorkMutations(job, input.id), occurredAt);
}

export async function seedJobs(context: SeedContext, wells: DemoWell[]): Promise<void> {
  for (const job of demoJobs) {
    await seedJob(context, job, getDemoWell(wells, job.customerName));
  }
  for (const { customerName, ageMinutes, ...fields } of demoServiceRequests) {
    const { customerId, wellId } = getDemoWell(wells, customerName);
    await applySeedMutations(
      context.services,
      context.actors.office,
      [
        {
          type: 'createServiceRequest',
          input: { id: randomUUID(), customerId, wellId, ...fields },
        },
      ],
      getPastInstant(ageMinutes),
    );
  }
}
