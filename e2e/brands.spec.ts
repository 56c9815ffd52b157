import {
  createOwnerWithPlanBrand,
  openPumpBrands,
  purchaseInStore,
  setPurchaseResult,
  signInOnPhone,
  sizeHouseWell,
  wipeAppStorage,
} from './support/brands';
import { expect, test } from './support/fixtures';

const unlockedModel = /Grundfos.*10S10-15.*\+26 ft/;
const lockedRow = /Grundfos.*Unlock$/;

async function openUnlockSheet(phone, backend) {
  await phone.launch(await createOwnerWithPlanBrand(backend));
  await openPumpBrands(phone);
  await phone.tap(lockedRow);
}

test('acceptance 3: a subscription unlocks a brand, and is restored after a reinstall', async ({
  phone,
  backend,
}) => {
  const owner = await createOwnerWithPlanBrand(backend);
  await phone.launch(owner);
  await sizeHouseWell(phone);
  await phone.tap(/Grundfos.*matches: .*Unlock$/);
  await phone.tap('Subscribe');
  await expect(phone.getButton(unlockedModel)).toBeVisible();

  await wipeAppStorage(phone);
  await signInOnPhone(phone, backend, owner);
  await openPumpBrands(phone);
  await phone.tap('Restore purchases');

  await expect(phone.getText('Restored Grundfos')).toBeVisible();
  await phone.tap('Back');
  await sizeHouseWell(phone);
  await expect(phone.getButton(unlockedModel)).toBeVisible();
});

test('restore unlocks a purchase that never reached the server', async ({ phone, backend }) => {
  const owner = await createOwnerWithPlanBrand(backend);
  const receiptsRead = phone.page.waitForResponse('**/purchases');
  await phone.launch(owner);
  await receiptsRead;
  await purchaseInStore(phone, owner, 'curves.grundfos');
  await openPumpBrands(phone);
  await phone.tap(lockedRow);
  await expect(phone.getButton('Subscribe')).toBeVisible();

  await phone.tap('Restore purchases');

  await expect(phone.getText('Subscribed')).toBeVisible();
  await expect(phone.getText('Unlock Grundfos')).toBeHidden();
});

test('a refund locks the brand at the next launch', async ({ phone, backend }) => {
  const owner = await createOwnerWithPlanBrand(backend);
  const { transactionId } = await purchaseInStore(phone, owner, 'curves.grundfos');
  await phone.launch(owner);
  await openPumpBrands(phone);
  await expect(phone.getText('Subscribed')).toBeVisible();

  await phone.page.request.post(`/dev/store/refunds/${transactionId}`);
  await phone.restart();

  await openPumpBrands(phone);
  await expect(phone.getButton(/Grundfos.*Ended/)).toBeVisible();
});

test('a forged receipt is refused with a clear message', async ({ phone, backend }) => {
  const receipt = { transactionId: '1', signedData: 'not signed by the store' };
  await setPurchaseResult(phone, { outcome: 'purchased', receipt });
  await openUnlockSheet(phone, backend);

  await phone.tap('Subscribe');

  await expect(phone.getText(/could not be verified with the store/)).toBeVisible();
  await phone.tap('Close');
  await expect(phone.getButton(lockedRow)).toBeVisible();
});

test('a cancelled purchase says that nothing was charged', async ({ phone, backend }) => {
  await setPurchaseResult(phone, { outcome: 'cancelled' });
  await openUnlockSheet(phone, backend);

  await phone.tap('Subscribe');

  await expect(phone.getText('Purchase cancelled. You were not charged.')).toBeVisible();
  await expect(phone.getButton('Subscribe')).toBeVisible();
});

test('a slow store shows progress in place of the button', async ({ phone, backend }) => {
  await setPurchaseResult(phone, new Promise(() => undefined));
  await openUnlockSheet(phone, backend);

  await phone.tap('Subscribe');

  await expect(phone.getText('Waiting for the store…')).toBeVisible();
  await expect(phone.getButton('Subscribe')).toBeHidden();
});
