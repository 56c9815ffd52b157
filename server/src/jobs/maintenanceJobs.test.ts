import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { generateEmail } from '../../test/accounts';
import { createOwner } from '../../test/members';
import { createCustomer } from '../../test/records';
import { buildMutation, pullPage, pushMutations } from '../../test/sync';
import { startTestServer } from '../../test/testServer';
import { renderMail } from '../views';
import { enqueueJob } from './job';
import {
  deleteFailedJobsJob,
  pruneSyncHistoryJob,
  unlockAbandonedJobsJob,
} from './maintenanceJobs';
import { sendMailJob } from './messageJobs';

const server = await startTestServer();
const { services } = server;

async function ageSyncHistory({ companyId }, dayCount) {
  for (const table of ['sync_commits', 'mutation_results']) {
    await services.pool.query(
      `update ${table} set created_at = created_at - make_interval(days => $2) where company_id = $1`,
      [companyId, dayCount],
    );
  }
}

/** Queues a mail, changes its job by the SQL `assignments`, and returns its recipient. */
async function enqueueMail(assignments) {
  const to = generateEmail();
  await enqueueJob(server.database, sendMailJob, renderMail({ to, subject: 'Hi', paragraphs: [] }));
  await services.pool.query(
    `update graphile_worker._private_jobs set ${assignments} where payload->>'to' = $1`,
    [to],
  );
  return to;
}

function buildCustomerMutation() {
  return buildMutation('createCustomer', { id: randomUUID(), name: 'Dana' });
}

test('a phone that was offline for 90 days keeps its cursor, though the commit is much older', async () => {
  const owner = await createOwner(server);
  await ageSyncHistory(owner, 400);
  const { cursor } = await pullPage(owner);
  await createCustomer(owner);
  await ageSyncHistory(owner, 90);

  await pruneSyncHistoryJob.run({}, services);

  expect((await pullPage(owner, cursor)).reset).toBe(false);
});

test('a mutation that is repeated after 90 days returns its stored result', async () => {
  const owner = await createOwner(server);
  const mutation = buildCustomerMutation();
  await pushMutations(owner, [mutation]);
  await ageSyncHistory(owner, 90);

  await pruneSyncHistoryJob.run({}, services);

  expect(await pushMutations(owner, [mutation])).toMatchObject([{ outcome: 'applied' }]);
});

test('results and replaced commits are deleted after 180 days', async () => {
  const owner = await createOwner(server);
  await pushMutations(owner, [buildCustomerMutation()]);
  await ageSyncHistory(owner, 181);
  const listRows = table =>
    server.database
      .selectFrom(table)
      .select('id')
      .where('companyId', '=', owner.companyId)
      .execute();

  await pruneSyncHistoryJob.run({}, services);

  expect(await listRows('mutationResults')).toHaveLength(0);
  expect(await listRows('syncCommits')).toHaveLength(1);
});

test("a killed process's job runs again, and a running job is left alone", async () => {
  const abandoned = await enqueueMail(
    "locked_by = 'killed', locked_at = now() - interval '11 minutes'",
  );
  const running = await enqueueMail("locked_by = 'alive', locked_at = now()");

  await unlockAbandonedJobsJob.run({}, services);

  expect(await server.readMessages(abandoned)).toHaveLength(1);
  expect(await server.readMessages(running)).toHaveLength(0);
});

test('a job is deleted a week after its last attempt, and not while it has attempts left', async () => {
  const failed = await enqueueMail("attempts = max_attempts, run_at = now() - interval '8 days'");
  const waiting = await enqueueMail("attempts = 1, run_at = now() - interval '8 days'");

  await deleteFailedJobsJob.run({}, services);

  const { rows } = await services.pool.query(
    "select payload->>'to' as recipient from graphile_worker._private_jobs",
  );
  expect(rows).toContainEqual({ recipient: waiting });
  expect(rows).not.toContainEqual({ recipient: failed });
});
