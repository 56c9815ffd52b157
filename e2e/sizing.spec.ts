import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import { openWell } from './support/phone';

const houseWellInputs = {
  Flow: '10',
  'Pumping level': '120',
  'Rise to tank': '15',
  Pressure: '50',
  'Pipe length': '300',
};

async function startSizing(phone, backend, brand?) {
  const owner = await backend.createOwner();
  await createCustomerWithWell(owner, { staticLevelFt: 62 });
  if (brand) {
    await owner.call('PUT', '/plan-brand', { brand });
  }
  await phone.launch(owner);
  await phone.tap('Size a pump');
}

test('acceptance 2: a model with 40 ft of head is listed for about 20 ft', async ({
  phone,
  backend,
}) => {
  await startSizing(phone, backend, 'Testwell');

  await phone.fill({
    Flow: '10',
    'Pumping level': '20',
    'Rise to tank': '0',
    Pressure: '0',
    'Pipe length': '1',
  });

  await expect(phone.getText('20.1 ft at 10 gpm')).toBeVisible();
  await expect(phone.getButton(/Testwell · T10-40.*40 ft at 10 gpm/)).toBeVisible();
});

test('10 gpm from 120 ft gives 267.0 ft and lists the Grundfos 10S10-15 with 26 ft of surplus', async ({
  phone,
  backend,
}) => {
  await startSizing(phone, backend, 'Grundfos');

  await phone.fill(houseWellInputs);

  await expect(phone.getText('267.0 ft at 10 gpm')).toBeVisible();
  await expect(phone.getButton(/Grundfos · 10S10-15.*\+26 ft/)).toBeVisible();
});

test('a locked brand names its matching models, and the included brand unlocks them', async ({
  phone,
  backend,
}) => {
  await startSizing(phone, backend);
  await phone.fill(houseWellInputs);

  await phone.tap(/Grundfos.*matches: 45S50-9/);
  await phone.tap('Use Grundfos');

  await expect(phone.getButton(/Grundfos · 10S10-15/)).toBeVisible();
});

test('choosing a pipe sets its inside diameter and C factor', async ({ phone, backend }) => {
  await startSizing(phone, backend, 'Grundfos');

  await phone.tap('Pipe: 1″ PE');
  await phone.page.getByRole('radio', { name: 'Steel' }).click();
  await phone.tapText('1¼″ steel');
  await phone.tap(/^1.381 in inside · C 100. Edit/);

  await expect(phone.getField('Inside diameter')).toHaveValue('1.381');
  await expect(phone.getField('C factor')).toHaveValue('100');
});

test('a sizing that was started on its own is saved to a chosen well', async ({
  phone,
  backend,
}) => {
  await startSizing(phone, backend, 'Grundfos');
  await phone.fill(houseWellInputs);
  await phone.tap(/10S10-15/);

  await phone.tap('Save to well');
  await phone.tapText('Dana Whitfield');
  await phone.tapText('House well');

  await expect(phone.getButton(/10S10-15.*10 gpm at 267 ft · Today/)).toBeVisible();
});

test('a well and its sizing made offline survive a restart and reach PostgreSQL', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await owner.call('PUT', '/plan-brand', { brand: 'Grundfos' });
  const curvesDownloaded = phone.page.waitForEvent('requestfinished', request =>
    request.url().endsWith('/models'),
  );
  await phone.launch(owner);
  await curvesDownloaded;
  await phone.openTab('Customers');
  await phone.setOffline(true);

  await phone.tap('Add customer');
  await phone.fill({
    Name: 'Dana Whitfield',
    Address: '4182 Quarry Ridge Rd',
    'Pumping level': '120',
  });
  await phone.tap('Save');
  await phone.tapText('House well');
  await phone.tap('Size pump');
  await phone.fill({ Flow: '10', 'Rise to tank': '15', 'Pipe length': '300' });
  await phone.tap(/10S10-15/);
  await phone.tap('Save to well');
  await expect(phone.getButton(/Offline — will send when connected.*4/)).toBeVisible();
  await phone.restart();
  await openWell(phone);
  await expect(phone.getButton(/10S10-15.*Unsent/)).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() =>
      backend.queryDatabase(
        `select wells.name, round(tdh_ft) as tdh_ft, chosen_model->>'model' as model
         from wells join sizing_runs on well_id = wells.id where wells.company_id = $1`,
        [owner.companyId],
      ),
    )
    .toEqual([{ name: 'House well', tdh_ft: 267, model: '10S10-15' }]);
  await expect(phone.getText('Offline — will send when connected')).toBeHidden();
});
