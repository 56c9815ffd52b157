import { expect, test } from './support/fixtures';
import { buildCsvFile, chooseFile, getSamplePath, openImport } from './support/imports';

test('a QuickBooks file is previewed and imported with its opening balance', async ({
  phone,
  backend,
}) => {
  await openImport(phone, await backend.createOwner());

  await chooseFile(phone, getSamplePath('quickbooks_customers'));
  await expect(phone.getText('$1,250.00')).toBeVisible();
  await phone.tap('Import 2 rows');
  await phone.tap('Done');

  await expect(phone.getText('O’Neil Dairy')).toBeVisible();
  await phone.tapText('José Muñoz');
  await expect(phone.getText(/Opening balance/)).toBeVisible();
});

test('unknown columns are matched by hand, and the import is undone', async ({
  phone,
  backend,
}) => {
  await openImport(phone, await backend.createOwner());

  await chooseFile(phone, buildCsvFile('list.csv', ['Who,Phone', 'Ann Lee,512-555-0100']));
  await phone.tap(/No column is matched to a name/);
  await phone.tap(/^Who/);
  await phone.tapText('Customer name');
  await phone.tap('Import 1 row');
  await phone.tap('Undo import');
  await phone.tap('Remove the records');
  await phone.tap('Choose another file');

  await expect(phone.getText('Undone')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getText('Add your first customer')).toBeVisible();
});

test('a file that cannot be imported names the cause', async ({ phone, backend }) => {
  await openImport(phone, await backend.createOwner());

  await chooseFile(phone, buildCsvFile('list.csv', ['Name,Phone', '"Ann Lee,512-555-0100']));

  await expect(phone.getText(/Row 2 has a quotation mark that is never closed/)).toBeVisible();
});

test('a file cannot be chosen offline', async ({ phone, backend }) => {
  await openImport(phone, await backend.createOwner());

  await phone.setOffline(true);

  await expect(phone.getButton('Choose a file')).toBeDisabled();
});
