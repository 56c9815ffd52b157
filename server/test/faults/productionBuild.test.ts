import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { demoLogins, demoPassword } from '../../dev/demo/logins';
import { createDeployment } from './deployment';
import { createApi, signUpOwner } from './deploymentAccounts';

const deployment = await createDeployment();
afterAll(() => deployment.remove());
await deployment.startProcess();
const owner = await signUpOwner(deployment);
const distDirectory = path.join(deployment.directory, 'server/dist');

async function readBuiltFiles(extension) {
  const names = (await readdir(distDirectory)).filter(name => name.endsWith(extension));
  return Promise.all(names.map(name => readFile(path.join(distDirectory, name), 'utf8')));
}

test.each([
  ['get', '/dev/inbox'],
  ['get', '/dev/inbox/messages'],
  ['get', '/dev/payments'],
  ['get', '/dev/ledger'],
  ['get', '/dev/store'],
  ['post', '/fixtures/members'],
  ['post', '/fixtures/sessions'],
  ['post', '/fixtures/query'],
])('%s %s does not exist', async (method, routePath) => {
  const response = await owner.api[method](routePath);

  expect([response.status, response.body.code]).toEqual([404, 'not_found']);
});

test.each(Object.values(demoLogins))('the demo login $email is refused', async ({ email }) => {
  const response = await createApi(deployment.url)
    .post('/auth/login')
    .send({ email, password: demoPassword });

  expect([response.status, response.body.code]).toEqual([401, 'wrong_credentials']);
});

test('a receipt of the sandbox store is refused', async () => {
  const response = await owner.api
    .post('/store-purchases')
    .send({ store: 'sandbox', receipt: 'a' });

  expect(response.body.code).toBe('receipt_sandbox');
});

test('no sandbox stands in for a payment gateway that is not configured', async () => {
  const response = await owner.api.post('/payment-account/onboarding');

  expect(response.body.code).toBe('payments_not_available');
});

test('no sandbox stands in for an accounting service that is not configured', async () => {
  const response = await owner.api.put('/accounting/connection');

  expect(response.body.code).toBe('accounting_not_available');
});

test('the bundles are built only from server/src and domain', async () => {
  const sourceMaps = await readBuiltFiles('.js.map');

  const sources = sourceMaps.flatMap(sourceMap => JSON.parse(sourceMap).sources);

  expect(sources).toContainEqual(expect.stringMatching(/server\/src\/main\.ts$/));
  expect(
    sources.filter(source => !/\/(server\/src|domain)\/.*(?<!\.test)\.ts$/.test(source)),
  ).toEqual([]);
});

test('the bundles hold no demo login and no dev route', async () => {
  const code = (await readBuiltFiles('.js')).join();

  const devTexts = [demoPassword, demoLogins.owner.email, '/dev/', '/fixtures'];

  expect(devTexts.filter(text => code.includes(text))).toEqual([]);
});
