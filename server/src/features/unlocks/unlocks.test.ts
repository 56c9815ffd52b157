import { randomUUID, X509Certificate } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSandboxStore } from '../../../dev/sandboxStore';
import { createMember, createOwner } from '../../../test/members';
import { appId, createTestAppStore, dayMs } from '../../../test/receipts';
import { pullPage } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { createAppStoreVerifier } from '../../gateways/receipts/appStore';
import { createSession } from '../auth/sessions';

const appStore = createTestAppStore();
const verifier = createAppStoreVerifier({
  rootCertificate: new X509Certificate(Buffer.from(appStore.rootCertificate, 'base64')),
  bundleId: appId,
  environment: 'Production',
});
const server = await startTestServer({
  receiptVerifiers: { appStore: verifier, googlePlay: null, sandbox: null },
});

function signReceipt(member, fields = {}) {
  return appStore.signReceipt({ appAccountToken: member.userId, ...fields });
}

function redeemReceipt(member, receipt, store = 'appStore') {
  return member.api.post('/store-purchases').send({ store, receipt });
}

function restoreReceipts(member, receipts) {
  return member.api.put('/store-purchases').send({ store: 'appStore', receipts }).expect(200);
}

async function canReadCurves(member) {
  return (await member.api.get('/catalog/brands/Grundfos/models')).ok;
}

async function listUnlocks(member) {
  const { changes } = await pullPage(member);
  return changes.filter(change => change.type === 'brandUnlock').map(change => change.record);
}

async function createSubscriber(receiptFields = {}) {
  const owner = await createOwner(server);
  const receipt = await signReceipt(owner, receiptFields);
  await redeemReceipt(owner, receipt).expect(204);
  return { ...owner, receipt };
}

test('a verified purchase unlocks its brand until the signed expiry', async () => {
  const expiresDate = Date.now() + 12 * dayMs;

  const subscriber = await createSubscriber({ expiresDate });

  expect(await listUnlocks(subscriber)).toMatchObject([
    { brand: 'Grundfos', source: 'store', expiresAt: new Date(expiresDate).toISOString() },
  ]);
});

test('a purchase unlocks nothing for a teammate', async () => {
  const technician = await createMember(server, await createSubscriber(), 'tech');

  expect(await canReadCurves(technician)).toBe(false);
});

test("another user's receipt is refused", async () => {
  const subscriber = await createSubscriber();
  const technician = await createMember(server, subscriber, 'tech');

  const response = await redeemReceipt(technician, subscriber.receipt);

  expect(response.body.code).toBe('purchase_of_other_user');
  expect(await canReadCurves(technician)).toBe(false);
});

test('a forged receipt is refused with a clear message', async () => {
  const owner = await createOwner(server);
  const receipt = await createTestAppStore().signReceipt({ appAccountToken: owner.userId });

  const response = await redeemReceipt(owner, receipt).expect(400);

  expect(response.body.message).toMatch(/could not be verified with the store/);
  expect(await listUnlocks(owner)).toEqual([]);
});

test('a receipt for a product that is no brand is refused', async () => {
  const owner = await createOwner(server);

  const response = await redeemReceipt(owner, await signReceipt(owner, { productId: 'other' }));

  expect(response.body.code).toBe('receipt_invalid');
});

test('a receipt of the development store is refused outside development', async () => {
  const owner = await createOwner(server);
  const receipt = await createSandboxStore().purchaseProduct(owner.userId, 'curves.grundfos');

  const response = await redeemReceipt(owner, receipt.signedData, 'sandbox');

  expect(response.body.code).toBe('receipt_sandbox');
});

test('an unconfigured store reports that it is unavailable', async () => {
  const response = await redeemReceipt(await createOwner(server), 'receipt', 'googlePlay');

  expect([response.status, response.body.code]).toEqual([503, 'store_unavailable']);
});

test('only configured stores are listed', async () => {
  const owner = await createOwner(server);

  expect((await owner.api.get('/stores')).body).toEqual(['appStore']);
});

test('an expired receipt serves no curves', async () => {
  const subscriber = await createSubscriber({ expiresDate: Date.now() - dayMs });

  expect(await canReadCurves(subscriber)).toBe(false);
});

test('a renewal extends the one unlock', async () => {
  const subscriber = await createSubscriber();
  const expiresDate = Date.now() + 60 * dayMs;

  await restoreReceipts(subscriber, [await signReceipt(subscriber, { expiresDate })]);

  expect(await listUnlocks(subscriber)).toMatchObject([
    { expiresAt: new Date(expiresDate).toISOString() },
  ]);
});

test('restoring an unchanged purchase changes no record', async () => {
  const subscriber = await createSubscriber();
  const { cursor } = await pullPage(subscriber);

  await restoreReceipts(subscriber, [subscriber.receipt]);

  expect((await pullPage(subscriber, cursor)).changes).toEqual([]);
});

test('the receipt from before a refund does not unlock the brand again', async () => {
  const transactionId = randomUUID();
  const subscriber = await createSubscriber({ transactionId, signedDate: Date.now() - dayMs });
  const revocationDate = Date.now() - 1000;
  await restoreReceipts(subscriber, [
    await signReceipt(subscriber, { transactionId, revocationDate }),
  ]);

  await redeemReceipt(subscriber, subscriber.receipt);

  expect(await canReadCurves(subscriber)).toBe(false);
});

test('a purchase that the store no longer lists ends', async () => {
  const subscriber = await createSubscriber();

  await restoreReceipts(subscriber, []);

  expect(await canReadCurves(subscriber)).toBe(false);
});

test('a second phone with another store account leaves the purchase active', async () => {
  const subscriber = await createSubscriber();
  const token = await createSession(server.database, subscriber.userId, 'Shop tablet');

  await restoreReceipts({ api: server.createClient(token) }, []);

  expect(await canReadCurves(subscriber)).toBe(true);
});

test('one refused receipt does not block the others in a restore', async () => {
  const owner = await createOwner(server);

  const response = await restoreReceipts(owner, ['not a receipt', await signReceipt(owner)]);

  expect(response.body).toMatchObject({
    accepted: [{ brand: 'Grundfos', isActive: true }],
    refusals: [{ code: 'receipt_invalid' }],
  });
});
