import { expect } from '@playwright/test';
import { holdCommitLock } from '../../server/test/faults/databaseLocks';
import { signUpOwner } from '../../server/test/faults/deploymentAccounts';
import { invoiceLines, test } from './fixtures';

/** Leaves the phone's push with its invoice written and not yet committed. */
async function startBlockedPush(deployment, phone) {
  const customerId = phone.submit('createCustomer', { name: 'Dana Whitfield' });
  await phone.waitUntilSynced();
  const lock = await holdCommitLock(deployment);
  phone.submit('createInvoice', { customerId, lines: invoiceLines });
  await lock.waitForWaiters();
  return lock;
}

async function expectOneInvoice(owner, phone) {
  const { body } = await owner.api.get('/invoices');
  expect(body.items).toMatchObject([{ number: 'INV-0001' }]);
  expect(phone.list('invoice')).toEqual(body.items);
}

test('a push to a server that is killed mid-write is resent, and applied once', async ({
  deployment,
  openPhone,
}) => {
  const serverProcess = await deployment.startProcess();
  const owner = await signUpOwner(deployment);
  const phone = await openPhone(owner);
  const lock = await startBlockedPush(deployment, phone);

  await serverProcess.stop('SIGKILL');
  await expect.poll(() => phone.getState().sync.failure).toBe('unreachable');
  await lock.release();
  await deployment.startProcess();
  await phone.waitUntilSynced();

  await expectOneInvoice(owner, phone);
});

test('a push that loses PostgreSQL mid-write is resent, and applied once', async ({
  deployment,
  openPhone,
}) => {
  const databaseProxy = await deployment.startDatabaseProxy();
  await deployment.startProcess({ DATABASE_URL: databaseProxy.url });
  const owner = await signUpOwner(deployment);
  const phone = await openPhone(owner);
  const lock = await startBlockedPush(deployment, phone);

  databaseProxy.takeDown();
  await expect.poll(() => phone.getState().sync.failure).toBe('server');
  await lock.release();
  databaseProxy.bringUp();
  await phone.waitUntilSynced();

  await expectOneInvoice(owner, phone);
});
