import { expect, test } from './support/fixtures';
import {
  createJobWithLines,
  createShop,
  createTruck,
  getCheckbox,
  openShop,
} from './support/mechanics';

function pollRows(backend, { companyId }, sql) {
  return expect.poll(() => backend.queryDatabase(sql, [companyId]));
}

test('a mechanic adds a truck, sees its service overdue and logs it', async ({
  phone,
  openPhone,
  backend,
}) => {
  const { mechanic } = await createShop(backend, await openPhone());
  await phone.launch(mechanic);
  await phone.tap('Add truck');
  await phone.fill({ 'Unit number': '12', Odometer: '84,300' });
  await phone.tap('Save');
  await phone.tap(/Unit 12/);
  await phone.tap('Add interval');
  await phone.fill({ Service: 'Oil and filter', Miles: '5000', Odometer: '79000' });
  await phone.tap('Save');
  await expect(phone.getButton(/Oil and filter.*300 mi over.*Overdue/)).toBeVisible();

  await phone.tap(/Oil and filter/);
  await phone.tap(/Log this service/);
  await phone.fill({ Odometer: '84350', Cost: '184.50' });
  await phone.tap('Save');

  await expect(phone.getButton(/Oil and filter.*5,000 mi left.*OK/)).toBeVisible();
  await expect(phone.getText('$184.50 in 12 months')).toBeVisible();
  await pollRows(
    backend,
    mechanic,
    'select odometer_miles, cost_cents from maintenance_entries where company_id = $1',
  ).toEqual([{ odometer_miles: 84_350, cost_cents: 18_450 }]);
});

test('a tool check marks the tools that were not checked off as missing', async ({
  phone,
  openPhone,
  backend,
}) => {
  const { owner, mechanic } = await createShop(backend, await openPhone());
  await createTruck(owner);
  await phone.launch(mechanic);
  await phone.tap(/Unit 12/);
  for (const name of ['Crimper', 'Megohmmeter']) {
    await phone.tap('Add tool');
    await phone.fill({ Tool: name });
    await phone.tap('Save');
  }

  await phone.tap('Check tools');
  await getCheckbox(phone, 'Crimper').click();
  await phone.tap('Finish with 1 missing');

  await expect(phone.getButton(/Megohmmeter.*Missing/)).toBeVisible();
  await pollRows(
    backend,
    owner,
    "select name from truck_tools where company_id = $1 and status = 'missing'",
  ).toEqual([{ name: 'Megohmmeter' }]);
});

test('a load list is made and loaded offline, survives a restart and shows on the job', async ({
  phone,
  openPhone,
  backend,
}) => {
  const { owner, mechanic } = await createShop(backend, await openPhone());
  await createJobWithLines(owner);
  await phone.launch(mechanic);
  await phone.setOffline(true);

  await phone.tap(/Replace pump/);
  await phone.tap('Save');
  await phone.getButton('Edit Drop pipe').waitFor();
  await getCheckbox(phone, /Drop pipe/).click();
  await phone.restart();
  await phone.tap(/Replace pump.*1 of 2/);
  await phone.tap(/Replace pump.*Quarry Ridge/);

  await expect(phone.getButton(/Unit 12.*1 of 2/)).toBeVisible();
  await expect(getCheckbox(phone, /Drop pipe/)).toBeChecked();
  await expect(phone.page.getByText('$')).toHaveCount(0);
  await phone.setOffline(false);
  await pollRows(
    backend,
    owner,
    'select "desc", loaded_by_member_id from load_items where company_id = $1 order by "order"',
  ).toEqual([
    { desc: 'Submersible pump', loaded_by_member_id: null },
    { desc: 'Drop pipe', loaded_by_member_id: mechanic.memberId },
  ]);
});

test('a mechanic takes an order from requested to received', async ({
  phone,
  openPhone,
  backend,
}) => {
  const { mechanic } = await createShop(backend, await openPhone());
  await phone.launch(mechanic);
  await phone.tap('All orders');
  await phone.tap('Request parts');
  await phone.fill({ 'Item 1': 'Oil filter', Quantity: '2' });
  await phone.tap('Send request');

  await phone.tap(/Oil filter/);
  await phone.tap('Mark as ordered');
  await phone.fill({ Supplier: 'Hill Country Supply' });
  await phone.tap('Save');
  await phone.tap('Mark as received');

  await pollRows(
    backend,
    mechanic,
    'select supplier, status, items from shop_orders where company_id = $1',
  ).toEqual([
    {
      supplier: 'Hill Country Supply',
      status: 'received',
      items: [{ desc: 'Oil filter', qty: 2 }],
    },
  ]);
});

test('a technician reports a problem, and logging its repair closes it', async ({
  phone,
  openPhone,
  backend,
}) => {
  const shopPhone = await openPhone();
  const { owner, mechanic } = await createShop(backend, shopPhone);
  await createTruck(owner);
  await phone.launch(await backend.createMember(owner, 'tech'));
  await openShop(phone);
  await phone.tap(/Unit 12/);
  await expect(phone.getButton(/Log service|Add interval|Add tool|More actions/)).toBeHidden();

  await phone.tap('Report problem');
  await phone.fill({ 'What is wrong?': 'Brakes pull left' });
  await phone.tap('Send to the shop');
  await shopPhone.launch(mechanic);
  await shopPhone.tap(/Unit 12.*1 problem/);
  await shopPhone.tap(/Brakes pull left/);
  await shopPhone.tap(/Log the repair/);
  await shopPhone.tap('Save');

  await pollRows(backend, owner, 'select status from truck_problems where company_id = $1').toEqual(
    [{ status: 'fixed' }],
  );
});

test('a deleted tool leaves its list, even with unsaved changes', async ({
  phone,
  openPhone,
  backend,
}) => {
  const { owner, mechanic } = await createShop(backend, await openPhone());
  const truck = await createTruck(owner);
  await owner.create('/truck-tools', { truckId: truck.id, name: 'Crimper', status: 'present' });
  await phone.launch(mechanic);
  await phone.tap(/Unit 12/);
  await phone.tap(/Crimper/);
  await phone.fill({ Tool: 'Crimp' });

  await phone.tap('More actions');
  await phone.tap(/Delete tool/);
  await phone.tap('Delete');

  await expect(phone.getText('No tools listed for this truck yet.')).toBeVisible();
});

test('without the add-on an owner gets an explanation and a link to the plan', async ({
  phone,
  backend,
}) => {
  await phone.launch(await backend.createOwner());
  await openShop(phone);
  await expect(phone.getText('Mechanics is an add-on')).toBeVisible();

  const opening = phone.page.context().waitForEvent('page');
  await phone.tap('Manage plan');

  await expect(await opening).toHaveURL(/\/web/);
});

test('after the add-on is turned off, a mechanic can only read', async ({
  phone,
  openPhone,
  backend,
}) => {
  const { owner, mechanic, turnOffAddOn } = await createShop(backend, await openPhone());
  await createTruck(owner);
  await turnOffAddOn();

  await phone.launch(mechanic);
  await openShop(phone);
  await phone.tap(/Unit 12/);

  await expect(phone.getText(/read-only. Ask an owner/)).toBeVisible();
  await expect(
    phone.getButton(/Log service|Report problem|Request parts|Add tool|Manage plan/),
  ).toBeHidden();
});
