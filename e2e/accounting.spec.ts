import { readFile } from 'node:fs/promises';
import { createPaidCustomer, openSetting, setLedgerFault } from './support/accounting';
import { expect, test } from './support/fixtures';
import { signInOnWeb } from './support/webAccount';

let owner;
test.beforeEach(async ({ backend }) => {
  owner = await backend.createOwner();
  await createPaidCustomer(owner, 'Dana Whitfield');
});

test('after the ledger fails midway, a retry from Settings leaves each record there once', async ({
  phone,
  request,
}) => {
  await createPaidCustomer(owner, 'Sam Okafor');
  await setLedgerFault(request, owner, { mode: 'down', successCount: 2 });
  await phone.launch(owner);
  await openSetting(phone, 'Accounting sync');
  await phone.tap('Connect your books');
  await expect(phone.getButton(/Sam Okafor.*did not answer/)).toBeVisible();
  await setLedgerFault(request, owner, { mode: 'none' });

  await phone.tap('Retry');

  await expect(phone.getText('Your books are up to date')).toBeVisible();
  await expect(phone.getText(/^Last sync: Today at/)).toBeVisible();
  const entries = await (await request.get(`/dev/ledger/entries/${owner.companyId}`)).json();
  expect(entries.map(({ body }) => body.name ?? body.number ?? body.cents).sort()).toEqual([
    5000,
    5000,
    'Dana Whitfield',
    'INV-0001',
    'INV-0002',
    'Sam Okafor',
  ]);
});

test('a refused customer shows the reason on its own screen', async ({ phone, request }) => {
  await setLedgerFault(request, owner, { mode: 'refuse' });
  await owner.call('PUT', '/accounting/connection');
  await phone.launch(owner);

  await phone.openTab('Customers');
  await phone.tapText('Dana Whitfield');

  await expect(phone.getText(/did not sync to your books.*closed for this period/)).toBeVisible();
});

test('the books can be disconnected', async ({ phone }) => {
  await owner.call('PUT', '/accounting/connection');
  await phone.launch(owner);
  await openSetting(phone, 'Accounting sync');

  await phone.chooseMenuItem('Disconnect');
  await expect(phone.getText('Disconnect your books?')).toBeVisible();
  await phone.tap('Disconnect');

  await expect(phone.getButton('Connect your books')).toBeVisible();
});

test('this month’s invoices are shared as a spreadsheet', async ({ phone }) => {
  await phone.launch(owner);
  await openSetting(phone, 'Export for your bookkeeper');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/Each invoice with/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Partly paid,100.00,8.00,108.00,50.00,58.00',
  );
});

test('the owner downloads all data from the web account', async ({ page, backend }) => {
  await signInOnWeb(page, backend, owner);
  await page.getByRole('link', { name: 'Export' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download ZIP' }).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^wellhead-export-.*\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('records/invoices.csv');
});
