import { test } from '../support/fixtures';

async function openPriceBook(phone, member) {
  await phone.launch(member);
  await phone.openTab('More');
  await phone.tapText('Price book');
}

test('the demo company’s price book', async ({ phone, backend, capture }) => {
  await openPriceBook(phone, await backend.openDemoSession('ray'));
  await capture('priceBook-list');
  await phone.tapText('Service call');
  await capture('priceBook-item');
});

test('editing the price book', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const name = 'Stainless vertical turbine pump, 150 hp, with column and discharge head';
  await owner.create('/price-items', { name, unit: 'each', priceCents: 11_875_050, taxable: true });
  await openPriceBook(phone, owner);
  await phone.setOffline(true);
  await phone.tap('Add item');
  await phone.tap('Save');
  await capture('priceBook-item-errors');
  await phone.fill({ 'Item name': 'Senior discount', Price: '-25' });
  await phone.tap('Save');
  await capture('priceBook-offline');
  await phone.page.getByRole('searchbox').fill('zzzz');
  await capture('priceBook-no-match');
  await phone.page.getByRole('searchbox').clear();
  await phone.tap(/Senior discount/);
  await phone.chooseMenuItem('Delete item');
  await phone.getText('Delete this item?').waitFor();
  await capture('priceBook-delete');
});

test('an empty price book, as a technician sees it', async ({ phone, backend, capture }) => {
  await openPriceBook(phone, await backend.createMember(await backend.createOwner(), 'tech'));
  await capture('priceBook-technician');
});
