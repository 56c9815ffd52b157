import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { DomainError } from '../../domain/errors';
import { putRecord } from '../../domain/records';
import { readCatalog } from '../../store/catalog/actions';
import { selectUsableBrands } from '../../store/catalog/selectors';
import { syncRequested } from '../../store/sync/slice';
import { loadProduct, purchaseBrand, restorePurchases } from '../../store/unlocks/actions';
import { createMemoryEntitlements } from '../../test/memoryEntitlements';
import { openPhone, startApiServer } from '../../test/testPhone';

const dayMs = 24 * 60 * 60 * 1000;

/** A phone on a server that accepts every receipt, and unlocks Grundfos for 30 days. */
async function openPhoneWithStore() {
  const server = await startApiServer();
  const unlockId = randomUUID();
  function saveUnlock({ memberId }) {
    const expiresAt = new Date(Date.now() + 30 * dayMs).toISOString();
    const unlock = { id: unlockId, memberId, brand: 'Grundfos', source: 'store', expiresAt };
    server.company.saveChanges([putRecord('brandUnlock', unlock)]);
  }
  Object.assign(server.handlers, {
    listStores: () => ['sandbox'],
    listBrands: () => [{ name: 'Grundfos', revision: '1', modelCount: 0 }],
    listBrandModels: () => [],
    redeemReceipt: ({ actor }) => saveUnlock(actor),
    restoreReceipts({ actor }) {
      saveUnlock(actor);
      const purchase = { transactionId: 'curves.grundfos', brand: 'Grundfos', isActive: true };
      return { accepted: [purchase], refusals: [] };
    },
  });
  const phone = await openPhone(server);
  const entitlements = createMemoryEntitlements();
  phone.platform.entitlements = entitlements;
  return { server, phone, entitlements };
}

async function openSubscribedPhone() {
  const { phone, entitlements } = await openPhoneWithStore();
  await phone.store.dispatch(purchaseBrand('Grundfos'));
  await waitFor(() => expect(entitlements.finishedIds.size).toBe(1));
  await phone.sync();
  expect(readCatalog(phone.storage).curves).toHaveLength(1);
  return phone;
}

function advanceClock(dayCount) {
  jest.useFakeTimers({ now: Date.now() + dayCount * dayMs, advanceTimers: true });
}

afterEach(() => jest.useRealTimers());

test('a store that the server cannot verify offers no subscription', async () => {
  const { server, phone } = await openPhoneWithStore();
  server.handlers.listStores = () => [];

  const loading = phone.store.dispatch(loadProduct('Grundfos'));

  await expect(loading).rejects.toMatchObject({ code: 'store_unavailable' });
});

test.each([
  ['store_refused', async () => ({ outcome: 'refused' })],
  ['store_unreachable', () => Promise.reject(new Error('No connection'))],
])('a purchase that the store does not complete fails with %s', async (code, purchase) => {
  const { phone, entitlements } = await openPhoneWithStore();
  entitlements.purchase = purchase;

  await expect(phone.store.dispatch(purchaseBrand('Grundfos'))).rejects.toMatchObject({ code });
});

test('a purchase stays unfinished at the store while the server is unreachable', async () => {
  const { server, phone, entitlements } = await openPhoneWithStore();
  server.fault = 'unreachable';

  const outcome = await phone.store.dispatch(purchaseBrand('Grundfos'));

  expect([outcome, entitlements.finishedIds.size]).toEqual(['unconfirmed', 0]);
});

test('an unconfirmed purchase unlocks its brand once the server answers', async () => {
  const { server, phone } = await openPhoneWithStore();
  server.fault = 'unreachable';
  await phone.store.dispatch(purchaseBrand('Grundfos'));

  server.fault = null;
  await phone.sync();

  await waitFor(() => expect(selectUsableBrands(phone.getState())).toEqual(['Grundfos']));
});

test("the store's receipts are read at launch", async () => {
  const { phone, entitlements } = await openPhoneWithStore();
  await entitlements.purchase('Grundfos');

  await phone.restart();

  await waitFor(() => expect(selectUsableBrands(phone.getState())).toEqual(['Grundfos']));
});

test("a restore that finds only another user's purchase gives the server's reason", async () => {
  const { server, phone, entitlements } = await openPhoneWithStore();
  const { code, message } = new DomainError('purchase_of_other_user');
  server.handlers.restoreReceipts = () => ({ accepted: [], refusals: [{ code, message }] });
  await entitlements.purchase('Grundfos');

  await expect(phone.store.dispatch(restorePurchases())).rejects.toMatchObject({ body: { code } });
});

test('an offline launch erases the curves of an expired unlock', async () => {
  const phone = await openSubscribedPhone();
  phone.platform.setConnected(false);
  advanceClock(31);

  await phone.restart();

  expect(readCatalog(phone.storage).curves).toEqual([]);
});

test('an offline launch keeps the curves of an active unlock', async () => {
  const phone = await openSubscribedPhone();
  phone.platform.setConnected(false);
  advanceClock(29);

  await phone.restart();

  expect(readCatalog(phone.storage).curves).toHaveLength(1);
});

test('an unlock that expires while the app is open loses its curves', async () => {
  const phone = await openSubscribedPhone();
  advanceClock(31);

  phone.store.dispatch(syncRequested());

  expect(readCatalog(phone.storage).curves).toEqual([]);
});
