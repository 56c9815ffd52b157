import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import { openWell } from './support/phone';

const houseWell = {
  depthFt: 240,
  staticLevelFt: 62,
  pumpingLevelFt: 120,
  casingIn: 6,
  yieldGpm: 14,
};

async function createCompany(backend) {
  const owner = await backend.createOwner();
  const { well } = await createCustomerWithWell(owner, houseWell);
  return { owner, well };
}

async function launchWithGrundfos(phone, member) {
  await member.call('PUT', '/plan-brand', { brand: 'Grundfos' });
  const curvesDownloaded = phone.page.waitForEvent('requestfinished', request =>
    request.url().endsWith('/models'),
  );
  await phone.launch(member);
  await curvesDownloaded;
}

async function sizeHouseWell(phone) {
  await openWell(phone);
  await phone.tap('Size pump');
  await phone.fill({ Flow: '10', 'Rise to tank': '15', 'Pipe length': '300' });
}

test('offline, a well leads to the best-fit pump with its wire and tank, and on to a draft quote', async ({
  phone,
  backend,
}) => {
  const { owner, well } = await createCompany(backend);
  await owner.create('/price-items', {
    name: 'Drop pipe, 1″ PE',
    unit: 'ft',
    priceCents: 170,
    taxable: true,
  });
  await launchWithGrundfos(phone, await backend.createMember(owner, 'tech'));
  await phone.openTab('Customers');
  await phone.setOffline(true);

  await sizeHouseWell(phone);
  await phone.tap(/Best fit: Grundfos 10SQE07-240/);
  await expect(phone.getText('14 AWG copper wire')).toBeVisible();
  await expect(phone.getText('Pressure tank, 40 gal or larger')).toBeVisible();
  await phone.tap('Add to quote');
  await phone.tap('Save draft');
  await expect(phone.getText('It gets its number when this phone syncs.')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(async () => (await owner.call('GET', '/quotes')).items)
    .toMatchObject([
      {
        status: 'draft',
        wellId: well.id,
        lines: [
          { desc: 'Submersible pump, Grundfos 10SQE07-240, 0.75 hp', qty: 1, unitCents: 0 },
          { desc: 'Drop pipe, 1″ PE', qty: 300, unitCents: 170 },
          { desc: 'Submersible pump wire, copper, 14 AWG', qty: 300 },
          { desc: 'Pressure tank, 40 gal or larger', qty: 1 },
        ],
      },
    ]);
});

test('a toast lets a tap through to the screen under it', async ({ phone, backend }) => {
  const { owner } = await createCompany(backend);
  await launchWithGrundfos(phone, owner);
  await sizeHouseWell(phone);
  await phone.tap(/Best fit/);

  await phone.tap('Add to quote');

  await expect(phone.getText(/still need a price/)).toHaveCSS('pointer-events', 'none');
});

test('a saved sizing becomes quote lines for a member who has not unlocked its brand', async ({
  phone,
  backend,
}) => {
  const { owner, well } = await createCompany(backend);
  await owner.create('/sizing-runs', {
    wellId: well.id,
    inputs: {
      flowGpm: 10,
      pumpLevelFt: 120,
      elevFt: 15,
      psi: 50,
      pipeLenFt: 300,
      pipeIdIn: 1.049,
      c: 150,
    },
    pipeOptionId: 'pe-SIDR-1',
    chosenModel: {
      id: 'Grundfos:10S10-15',
      brand: 'Grundfos',
      model: '10S10-15',
      hp: 1,
      headFt: 293.4,
      deliveredGpm: 10.8,
    },
  });
  await phone.launch(owner);
  await openWell(phone);

  await phone.tap(/10S10-15.*267 ft/);
  await expect(phone.getText('Unlock Grundfos to see this pump’s curve.')).toBeVisible();
  await phone.tap('Add to quote');

  await expect(phone.getText('Submersible pump wire, copper, 12 AWG')).toBeVisible();
  await expect(phone.getText('Pressure tank, 42 gal or larger')).toBeVisible();
});

test('the 45S50-9 is listed first and marked as oversized', async ({ phone, backend }) => {
  await launchWithGrundfos(phone, (await createCompany(backend)).owner);

  await sizeHouseWell(phone);

  await expect(
    phone.page.getByRole('button', { name: /Grundfos · .*ft at 10 gpm/ }).first(),
  ).toHaveText(/45S50-9.*Oversized: runs best near 50 gpm/);
});

test('the hp filter leaves only pumps of that size', async ({ phone, backend }) => {
  await launchWithGrundfos(phone, (await createCompany(backend)).owner);
  await sizeHouseWell(phone);

  await phone.page.getByRole('radio', { name: '1 hp', exact: true }).click();

  await expect(phone.getButton(/Grundfos · 10S10-15/)).toBeVisible();
  await expect(phone.getButton(/45S50-9/)).toBeHidden();
});

test('touching the chart reads the pump and the system', async ({ phone, backend }) => {
  await launchWithGrundfos(phone, (await createCompany(backend)).owner);
  await sizeHouseWell(phone);
  await phone.tap(/Grundfos · 10S10-15/);

  await phone.page.getByRole('img', { name: /Curve of/ }).click({ position: { x: 5, y: 100 } });

  await expect(phone.getText('Pump 421 ft')).toBeVisible();
  await expect(phone.getText('Your system 251 ft')).toBeVisible();
});

test('the optional inputs are saved with the sizing', async ({ phone, backend }) => {
  await launchWithGrundfos(phone, (await createCompany(backend)).owner);
  await sizeHouseWell(phone);
  await phone.tap(/More details/);
  await phone.fill({ 'Wire run, service panel to motor': '500', '90° elbows': '4' });

  await phone.tap(/Grundfos · 10S10-15/);
  await phone.tap('Save to well');
  await phone.tap(/10S10-15.*268 ft/);

  await expect(phone.getText('10 AWG copper wire')).toBeVisible();
  await expect(phone.getText('90° elbows: 4 · Equal to 12 ft of pipe')).toBeVisible();
});

test("a technician's gpm-by-depth curve is matched on the owner's phone with no unlock", async ({
  phone,
  openPhone,
  backend,
}) => {
  const { owner } = await createCompany(backend);
  await phone.launch(await backend.createMember(owner, 'tech'));
  await phone.openTab('More');
  await phone.tapText('Company curves');
  await phone.tap('Add a curve');
  await phone.page.getByRole('radio', { name: 'Gpm by depth' }).click();
  await phone.fill({
    Brand: 'Bluestem',
    Model: 'B10',
    Motor: '3/4',
    'Pressure of that row': '40',
    'Flow 1': '15',
    'Depth 1': '40',
    'Flow 2': '10',
    'Depth 2': '200',
  });
  await phone.tap('Save');
  await expect(phone.getText('Enter at least 3 points of the curve.')).toBeVisible();

  await phone.fill({ 'Flow 4': '0', 'Depth 4': '300' });
  await phone.tap('Save');
  await expect.poll(async () => (await owner.call('GET', '/company-curves')).items).toHaveLength(1);
  const ownerPhone = await openPhone();
  await ownerPhone.launch(owner);
  await sizeHouseWell(ownerPhone);

  await expect(
    ownerPhone.getButton(/Bluestem · B10.*0.75 hp · 292 ft at 10 gpm.*Company curve/),
  ).toBeVisible();
});
