import { es } from '../../i18n/es';
import { test } from '../support/fixtures';
import { buildCsvFile, chooseFile, openImport } from '../support/imports';

const file = buildCsvFile('Hill Country wells and customers, all years (final copy).csv', [
  'Customer,Phone,Address,Well Depth (ft),Pump Serial,Installed,Balance,Route',
  'Ida Marsh,201-555-0133,8 Fern Ct,240,00471902,8/3/2019,"$1,250.00",North',
  'Ida Marsh,201-555-0133,8 Fern Ct,240,,,,North',
  'Lee Brandt,,903 Alder Ct,1.020,,,,South',
  'Featherstonehaugh Ranch and Cattle Company of Blanco County,ask Joe,77 Mill Pond Ln,410,,,(40.00),South',
  ',512-555-0118,3 Farm Rd 12,,,,,',
]);

/** Changes what the app reads when it polls an import, since a small file finishes at once. */
function overrideImport({ page }, fields) {
  return page.route('/imports/*', async route => {
    const summary = await (await route.fetch()).json();
    await route.fulfill({ json: { ...summary, ...fields } });
  });
}

test('importing a spreadsheet', async ({ phone, backend, capture }) => {
  await openImport(phone, await backend.createOwner());
  await chooseFile(phone, buildCsvFile('empty.csv', ['Name']));
  await phone.getText(/nothing to import/).waitFor();
  await capture('imports-1-refused');
  await chooseFile(phone, file);
  await phone.getText('Lee Brandt').waitFor();
  await capture('imports-2-preview');
  await phone.tapText('To check 1');
  await phone.getText(/credit of/).scrollIntoViewIfNeeded();
  await capture('imports-3-rows');
  await phone.tapText('Columns');
  await capture('imports-4-columns');
  await phone.tap(/^Route/);
  await capture('imports-5-fields');
  await phone.tapText('Customer notes');
  await overrideImport(phone, { status: 'running', progress: 0.45 });
  await phone.tap('Import 2 rows');
  await phone.getText('45%').waitFor();
  await capture('imports-6-running');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.getText('Lee Brandt').waitFor();
  await capture('imports-7-done');
  await phone.tap('Undo import');
  await phone.tap('Remove the records');
  await phone.getText('Import undone').waitFor();
  await capture('imports-8-undone');
  await phone.tap('Choose another file');
  await phone.getText('Undone').scrollIntoViewIfNeeded();
  await capture('imports-9-history');
  await phone.setOffline(true);
  await capture('imports-offline');
});

test('price items, with unknown titles and a failed run', async ({ phone, backend, capture }) => {
  await openImport(phone, await backend.createOwner());
  await phone.tapText('Price items');
  await chooseFile(phone, buildCsvFile('prices.csv', ['What,Price', 'Check valve,42']));
  await phone.getText(/has no item name/).waitFor();
  await capture('imports-items-no-name');
  await phone.tap(/No column is matched/);
  await phone.tap(/^What/);
  await phone.tapText('Item name');
  await overrideImport(phone, { status: 'failed' });
  await phone.tap('Import 1 row');
  await phone.getText('Not everything was added').waitFor();
  await capture('imports-failed');
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('importing a spreadsheet', async ({ phone, backend, capture }) => {
    await phone.launch(await backend.createOwner());
    await phone.openTab(es.common.tabs.customers);
    await phone.tap(es.imports.title);
    await capture('imports-spanish-1-start');
    await chooseFile(phone, file, es.imports.chooseFile);
    await phone.getText('Lee Brandt').waitFor();
    await capture('imports-spanish-2-preview');
    await phone.tapText(es.imports.tabs.columns);
    await capture('imports-spanish-3-columns');
    await phone.tap('Importar 2 filas');
    await phone.getText(es.imports.done).waitFor();
    await capture('imports-spanish-4-done');
    await phone.tap(es.imports.undo);
    await capture('imports-spanish-5-undo');
  });
});
