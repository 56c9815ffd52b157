import { openPumpBrands, setPurchaseResult, sizeHouseWell } from '../support/brands';
import { test } from '../support/fixtures';
import { saveBrand, saveSeats, submitWebCode, submitWebPassword } from '../support/webAccount';

test('pump brands and the Unlock sheet', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await openPumpBrands(phone);
  await capture('brands-all-locked');
  await phone.tap(/Pedrollo/);
  await capture('brands-unlock-with-plan');
  await phone.tap('Use Pedrollo');
  await phone.getText('In your plan').waitFor();
  await phone.getText('Unlock Pedrollo').waitFor({ state: 'hidden' });
  await phone.tap(/FloWise/);
  await phone.tap('Subscribe');
  await phone.getText('Unlock FloWise').waitFor({ state: 'hidden' });
  await phone.tap('Restore purchases');
  await phone.getText('FloWise is unlocked').waitFor({ state: 'attached' });
  await capture('brands-subscribed');
  await phone.tap('Back');
  await sizeHouseWell(phone);
  await phone.tap(/Grundfos.*matches/);
  await capture('brands-unlock');
  const results = {
    cancelled: { outcome: 'cancelled' },
    refused: { outcome: 'refused' },
    progress: new Promise(() => undefined),
  };
  for (const [name, result] of Object.entries(results)) {
    await setPurchaseResult(phone, result);
    await phone.tap('Subscribe');
    await capture(`brands-unlock-${name}`);
  }
  await phone.tap('Close');
  await phone.getText('Unlock Grundfos').waitFor({ state: 'hidden' });
  await phone.setOffline(true);
  await phone.tap(/Grundfos.*Unlock$/);
  await capture('brands-unlock-offline');
});

test('web account', async ({ page, backend, capture }) => {
  const owner = await backend.createOwner('Ray Dalton');
  await backend.createMember(owner, 'tech', 'Cody Marsh');
  await backend.createMember(owner, 'office', 'Maria Guadalupe Fernández de la Cruz-Whitfield');
  await submitWebPassword(page, owner, 'wrong');
  await capture('web-sign-in-error', page);
  await submitWebPassword(page, owner);
  await capture('web-code', page);
  await submitWebCode(page, await backend.readCode(owner.smsPhone));
  await saveSeats(page, '2');
  await capture('web-seats-error', page);
  await page.goto('/web/history');
  await capture('web-history-empty', page);
  await page.goto('/web');
  await saveSeats(page, '5');
  await capture('web-plan', page);
  await page.getByRole('button', { name: 'Turn on Mechanics' }).click();
  await saveBrand(page, 'Cody Marsh', 'Grundfos');
  await capture('web-brands', page);
  await page.goto('/web/history');
  await capture('web-history', page);
  await page.goto('/web/missing');
  await capture('web-not-found', page);
});
