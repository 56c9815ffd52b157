import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { maxQueuedWriters, runCompanyWrite } from '../../src/records/companyWrite';
import { createOwner } from '../members';
import { startTestServer } from '../testServer';
import { holdCompanyLock } from './databaseLocks';
import { createDeployment } from './deployment';
import { createApi, signUpOwner } from './deploymentAccounts';

const server = await startTestServer();
const deployment = await createDeployment();
afterAll(() => deployment.remove());

/** Three times the connections of a process's pool. */
const writersPerProcess = 60;

async function postCustomer(api) {
  return (await api.post('/customers').send({ id: randomUUID(), name: 'Dana' })).status;
}

test("a locked company's writers hold one connection a process, and another company writes first", async () => {
  const processes = [await deployment.startProcess(), await deployment.startProcess()];
  const lockedOwner = await signUpOwner(deployment);
  const otherOwner = await signUpOwner(deployment);
  const listApis = ({ token }) => processes.map(({ url }) => createApi(url, token));
  const lock = await holdCompanyLock(deployment, lockedOwner);
  const queuedStatuses = listApis(lockedOwner).flatMap(api =>
    Array.from({ length: writersPerProcess }, () => postCustomer(api)),
  );
  await lock.waitForWaiters(processes.length);

  const otherStatuses = await Promise.all(listApis(otherOwner).map(postCustomer));
  const waiterCount = await lock.countWaiters();
  await lock.release();

  expect(otherStatuses).toEqual([201, 201]);
  expect(waiterCount).toBe(processes.length);
  expect(new Set(await Promise.all(queuedStatuses))).toEqual(new Set([201]));
});

test('a full write queue answers 503, and accepts writes again once it has drained', async () => {
  const owner = await createOwner(server);
  let releaseLock;
  const release = new Promise(resolve => (releaseLock = resolve));
  const writes = Array.from({ length: 1 + maxQueuedWriters }, () =>
    runCompanyWrite(server.database, owner.companyId, () => release),
  );

  const statusWhileFull = await postCustomer(owner.api);
  releaseLock();
  await Promise.all(writes);

  expect([statusWhileFull, await postCustomer(owner.api)]).toEqual([503, 201]);
});

test('PostgreSQL is told to end a write that holds the lock and sends nothing for a minute', async () => {
  const { companyId } = await createOwner(server);

  const { rows } = await runCompanyWrite(server.database, companyId, ({ database }) =>
    sql`select current_setting('idle_in_transaction_session_timeout') as timeout`.execute(database),
  );

  expect(rows).toEqual([{ timeout: '1min' }]);
});
