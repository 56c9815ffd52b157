import { expect, onTestFinished, test, vi } from 'vitest';
import { createOwner } from '../../../test/members';
import { createCustomer } from '../../../test/records';
import { pullPage } from '../../../test/sync';
import { startServerInstance, startTestServer } from '../../../test/testServer';
import { createServices } from '../../services';

const server = await startTestServer();
const pollOptions = { timeout: 10_000 };

async function listListenerPids() {
  const { rows } = await server.services.pool.query(
    `select pid from pg_stat_activity
     where datname = current_database() and query like 'listen %' and state = 'idle'`,
  );
  return rows.map(row => row.pid);
}

/** Starts a second server on the same database, and an owner's long poll on it. */
async function startPollOnSecondServer() {
  await expect.poll(listListenerPids, pollOptions).toEqual([]);
  const services = createServices(server.services.config, server.services.gateways);
  const waitForCommit = vi.spyOn(services.commitListener, 'waitForCommit');
  const instance = await startServerInstance(services);
  onTestFinished(instance.stop);
  const owner = await createOwner(server);
  const { cursor } = await pullPage(owner);
  const request = instance.createClient(owner.token).get('/sync/wait').query({ since: cursor });
  const response = request.then(
    result => result,
    error => error,
  );
  // The poll subscribes once on arrival, and again when the LISTEN connection is ready.
  await expect.poll(() => waitForCommit.mock.calls.length, pollOptions).toBe(2);
  await expect.poll(() => services.pool.idleCount, pollOptions).toBe(services.pool.totalCount);
  const nextCommit = waitForCommit.mock.results[1].value;
  return { services, instance, owner, request, response, nextCommit };
}

test('a write on one server answers a long poll on another', async () => {
  const { owner, response } = await startPollOnSecondServer();

  await createCustomer(owner);

  expect((await response).body).toEqual({ hasChanges: true });
});

test('a long poll with an outdated cursor is answered without a further write', async () => {
  const { instance, owner } = await startPollOnSecondServer();
  const { cursor } = await pullPage(owner);
  await createCustomer(owner);

  const response = await instance
    .createClient(owner.token)
    .get('/sync/wait')
    .query({ since: cursor });

  expect(response.body).toEqual({ hasChanges: true });
});

test("another company's write is not a change", async () => {
  const { services, response } = await startPollOnSecondServer();

  await createCustomer(await createOwner(server));
  await services.commitListener.close();

  expect((await response).body).toEqual({ hasChanges: false });
});

test('a waiting long poll holds no pool connection', async () => {
  const { services } = await startPollOnSecondServer();

  expect(services.pool.totalCount - services.pool.idleCount).toBe(0);
});

test('a write made while the LISTEN connection is down is reported after the reconnect', async () => {
  const { owner, response } = await startPollOnSecondServer();
  const [listenerPid] = await listListenerPids();

  await server.services.pool.query('select pg_terminate_backend($1)', [listenerPid]);
  await createCustomer(owner);

  expect((await response).body).toEqual({ hasChanges: true });
});

test('a disconnect ends the wait', async () => {
  const { request, nextCommit } = await startPollOnSecondServer();

  request.abort();

  expect(await nextCommit).toBe(false);
}, 20_000);

test('shutdown answers a long poll and closes its connection', async () => {
  const { services, response } = await startPollOnSecondServer();

  await services.commitListener.close();

  expect(await response).toMatchObject({
    body: { hasChanges: false },
    headers: { connection: 'close' },
  });
});
