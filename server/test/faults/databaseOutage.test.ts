import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';
import { holdCommitLock } from './databaseLocks';
import { createDeployment } from './deployment';
import { signIn, signUpOwner, waitUntil } from './deploymentAccounts';

const deployment = await createDeployment();
afterAll(() => deployment.remove());
const databaseProxy = await deployment.startDatabaseProxy();
afterEach(() => databaseProxy.bringUp());
const { logEntries } = await deployment.startProcess({
  DATABASE_URL: databaseProxy.url,
  LOG_LEVEL: 'debug',
});
const database = await deployment.connectDatabase();
const owner = await signUpOwner(deployment);

async function postCustomer(id = randomUUID()) {
  return owner.api.post('/customers').send({ id, name: 'Dana' });
}

/** Takes PostgreSQL down, and returns when the server has logged `messagePattern`. */
async function takeDatabaseDown(messagePattern) {
  const earlierCount = logEntries.length;
  databaseProxy.takeDown();
  await waitUntil(() => logEntries.slice(earlierCount).some(({ msg }) => messagePattern.test(msg)));
}

test('during an outage the API answers 503 with a message for the user', async () => {
  databaseProxy.takeDown();

  const response = await postCustomer();

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable', message: expect.stringMatching(/Try again/) },
  });
});

test('during an outage a hosted page answers 503 with a message for the customer', async () => {
  databaseProxy.takeDown();

  const response = await owner.api.get('/pay/token');

  expect(response).toMatchObject({
    status: 503,
    text: expect.stringMatching(/briefly unavailable/),
  });
});

test('the process stays live during an outage, and is ready again after it', async () => {
  databaseProxy.takeDown();
  await owner.api.get('/health/live').expect(200);
  await owner.api.get('/health/ready').expect(503, { status: 'database_unreachable' });

  databaseProxy.bringUp();

  expect((await owner.api.get('/health/ready')).status).toBe(200);
});

test('a write that loses its connection answers 503, saves nothing, and can be repeated', async () => {
  const id = randomUUID();
  const lock = await holdCommitLock(deployment);
  const interruptedWrite = postCustomer(id);
  await lock.waitForWaiters();

  databaseProxy.takeDown();
  const { status } = await interruptedWrite;
  await lock.release();
  databaseProxy.bringUp();

  expect([status, (await postCustomer(id)).status]).toEqual([503, 201]);
});

test('live updates resume after an outage', async () => {
  const { cursor } = (await owner.api.get('/sync')).body;
  // The first long poll opens the LISTEN connection.
  await owner.api.get('/sync/wait').query({ since: 'outdated' }).expect(200);
  await takeDatabaseDown(/LISTEN connection lost/);

  databaseProxy.bringUp();
  const poll = owner.api
    .get('/sync/wait')
    .query({ since: cursor })
    .then(response => response.body);
  // The lock delays the commit, so that the poll is waiting for a notification by then.
  const lock = await holdCommitLock(deployment);
  const write = postCustomer();
  await lock.waitForWaiters();
  await lock.release();
  await write;

  expect(await poll).toEqual({ hasChanges: true });
});

test('the job runner sends sign-in codes again after an outage', async () => {
  await takeDatabaseDown(/Failed to acquire job/);

  databaseProxy.bringUp();

  expect((await signIn(deployment, owner)).account.email).toBe(owner.email);
});

test('a mail that is accepted during an outage is recorded afterwards, and sent once', async () => {
  const { messageServers } = deployment;
  const email = `${randomUUID()}@example.com`;
  let acceptMail;
  messageServers.mailReplyGate = new Promise(resolve => (acceptMail = resolve));
  await owner.api.post('/invites').send({ email, role: 'tech' }).expect(201);
  await waitUntil(() => messageServers.listMessages(email).length > 0);

  databaseProxy.takeDown();
  acceptMail();
  await takeDatabaseDown(/Failed to acquire job/);
  databaseProxy.bringUp();

  const mailJobQuery = "select from graphile_worker.jobs where task_identifier = 'send_mail'";
  await waitUntil(async () => (await database.query(mailJobQuery)).rowCount === 0);
  expect(messageServers.listMessages(email)).toHaveLength(1);
});
