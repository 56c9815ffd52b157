import { createPaidCustomer, openSetting, setLedgerFault } from '../support/accounting';
import { expect, test } from '../support/fixtures';
import { signInOnWeb } from '../support/webAccount';

test('accounting sync', async ({ phone, backend, request, capture }) => {
  const owner = await backend.createOwner();
  await createPaidCustomer(owner, 'Dana Whitfield');
  await createPaidCustomer(owner, 'Hill Country Homeowners Association of Dripping Springs');
  await setLedgerFault(request, owner, { mode: 'refuse', successCount: 3 });
  await phone.launch(owner);
  await openSetting(phone, 'Accounting sync');
  await capture('accounting-disconnected');
  await phone.tap('Connect your books');
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('accounting-failed');
  await phone.tap(/Hill Country.*closed/);
  await capture('accounting-record');
  await phone.tap(/did not sync/);
  await setLedgerFault(request, owner, { mode: 'none' });
  await phone.tap('Retry');
  await expect(phone.getButton('Sync now')).toBeVisible();
  await capture('accounting-synced');
  await phone.chooseMenuItem('Disconnect');
  await phone.getText(/^Disconnect your/).waitFor();
  await capture('accounting-disconnect');
  await phone.tap('Cancel');
  await phone.setOffline(true);
  await capture('accounting-offline');
});

test('a server with no accounting service', async ({ phone, backend, capture }) => {
  await phone.page.route('**/accounting/availability', route =>
    route.fulfill({ json: { isAvailable: false } }),
  );
  await phone.launch(await backend.createOwner());
  await openSetting(phone, 'Accounting sync');
  await phone.getText('Not available').waitFor();
  await capture('accounting-unavailable');
});

test('export for the bookkeeper', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await openSetting(phone, 'Export for your bookkeeper');
  await phone.tapText('Last quarter');
  await expect(phone.getText('Invoiced')).toBeVisible();
  await capture('accounting-export');
  await phone.setOffline(true);
  await capture('accounting-export-offline');
  await phone.pickDateTime('To', '2020-01-01');
  await capture('accounting-export-range');
});

test('the Export tab of the web account', async ({ page, backend, capture }) => {
  await signInOnWeb(page, backend, await backend.createOwner());
  await page.getByRole('link', { name: 'Export' }).click();
  await capture('accounting-web', page);
});
