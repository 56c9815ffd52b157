import { test } from '../support/fixtures';

test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

test('customers', async ({ phone, capture }) => {
  await phone.openTab('Customers');
  await capture('customers-list');
  await phone.page.getByRole('searchbox').fill('zzzz');
  await capture('customers-no-match');
  await phone.page.getByRole('searchbox').fill('whitfeild');
  await capture('customers-typo');
  await phone.tapText('Dana Whitfield');
  await capture('customers-detail');
  await phone.tapText('4182 Quarry Ridge Rd');
  await capture('customers-site');
  await phone.tapText('House well');
  await capture('customers-well');
  await phone.getButton(/^Dana Whitfield/).scrollIntoViewIfNeeded();
  await capture('customers-well-end');
  await phone.tap('More actions');
  await capture('customers-well-menu');
  await phone.tap('Edit well');
  await phone.fill({ 'Static level': '300', Yield: '12,5' });
  await phone.tap('Save');
  await capture('customers-well-editor-error');
  await phone.tap('Back');
  await capture('customers-discard');
});

test('choosing a well', async ({ phone, capture }) => {
  await phone.openTab('More');
  await phone.tap(/Size a pump/);
  await phone.fill({
    Flow: '10',
    'Pumping level': '120',
    'Rise to tank': '15',
    'Pipe length': '300',
  });
  await phone.tap('Save without a pump');
  await capture('customers-picker');
  await phone.tap(/Abbott Dairy/);
  await phone.getText('Choose a well').waitFor();
  await capture('customers-well-picker');
});

test('offline', async ({ phone, capture }) => {
  await phone.openTab('Customers');
  await phone.setOffline(true);
  await phone.tap('New customer');
  await phone.fill({
    Name: 'Aaronson-Featherstonehaugh Cattle & Irrigation Cooperative',
    Address: '18840 Old San Antonio Stagecoach Road North',
  });
  await capture('customers-new');
  await phone.tap('Save');
  await phone.tapText('House well');
  await capture('customers-well-unknown');
  await phone.openTab('Customers');
  await capture('customers-offline');
});

test('editors and the archive', async ({ phone, capture }) => {
  await phone.setOffline(true);
  await phone.openTab('Customers');
  await phone.tapText('Abbott Dairy');
  await phone.tap('Add site');
  await phone.fill({ Latitude: '130' });
  await phone.tap('Save');
  await capture('customers-site-editor-error');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('More actions');
  await phone.tap('Edit customer');
  await capture('customers-editor');
  await phone.tap('Back');
  await phone.tap('More actions');
  await phone.tap('Archive');
  await phone.getText('Archive Abbott Dairy?').waitFor();
  await capture('customers-archive');
  await phone.tap('Archive');
  await phone.getText(/This is archived/).waitFor();
  await capture('customers-detail-archived');
  await phone.tap('Back');
  await phone.page.getByRole('searchbox').fill('zzzz');
  await phone.tap(/^Archived customers/);
  await capture('customers-archived');
  await phone.tapText('Abbott Dairy');
  await phone.tap(/Restore/);
  await phone.tap('Back');
  await capture('customers-archived-empty');
});
