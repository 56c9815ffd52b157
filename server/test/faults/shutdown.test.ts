import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { holdCompanyLock } from './databaseLocks';
import { createDeployment } from './deployment';
import { createApi, signUpOwner, waitUntil } from './deploymentAccounts';

const deployment = await createDeployment();
afterAll(() => deployment.remove());

function waitForStopping({ logEntries }) {
  return waitUntil(() => logEntries.some(entry => entry.msg === 'Stopping'));
}

/** Starts a write that stays in progress until `lock.release`. */
async function startBlockedWrite() {
  const owner = await signUpOwner(deployment);
  const lock = await holdCompanyLock(deployment, owner);
  const status = owner.api
    .post('/customers')
    .send({ id: randomUUID(), name: 'Dana' })
    .then(
      response => response.status,
      () => 'disconnected',
    );
  await lock.waitForWaiters();
  return { lock, status };
}

test('SIGTERM lets a write in progress finish, and then exits with 0', async () => {
  const serverProcess = await deployment.startProcess();
  const { lock, status } = await startBlockedWrite();

  const exitCode = serverProcess.stop();
  await waitForStopping(serverProcess);
  await lock.release();

  expect([await status, await exitCode]).toEqual([201, 0]);
});

test('a write that outlasts the shutdown timeout is cut off, and the process exits with 1', async () => {
  const serverProcess = await deployment.startProcess({ SHUTDOWN_TIMEOUT_SECONDS: '0.2' });
  const { status } = await startBlockedWrite();

  const exitCode = await serverProcess.stop();

  expect([await status, exitCode]).toEqual(['disconnected', 1]);
});

test('during the shutdown delay the process is live but not ready', async () => {
  const serverProcess = await deployment.startProcess({ SHUTDOWN_DELAY_SECONDS: '600' });
  const api = createApi(serverProcess.url);
  await api.get('/health/ready').expect(200);

  void serverProcess.stop();
  await waitForStopping(serverProcess);

  expect((await api.get('/health/live')).status).toBe(200);
  expect(await api.get('/health/ready')).toMatchObject({
    status: 503,
    body: { status: 'stopping' },
  });
});
