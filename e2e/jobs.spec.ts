import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import { addJobNote, addJobPhoto, drawSignature } from './support/jobs';

async function listItems(member, path) {
  return (await member.call('GET', path)).items;
}

/** Opens a job of Dana Whitfield's from the Today screen of an owner who works alone. */
async function openJob(phone, backend, { hasWell = true } = {}) {
  const owner = await backend.createOwner();
  const { site, well } = await createCustomerWithWell(owner);
  const wellId = hasWell ? well.id : null;
  const job = await owner.create('/jobs', { siteId: site.id, wellId, title: 'No water' });
  await phone.launch(owner);
  await phone.tap(/No water/);
  return { owner, job, well };
}

async function openServiceRequest(phone, backend) {
  const owner = await backend.createOwner();
  const { customer, well } = await createCustomerWithWell(owner);
  const request = { customerId: customer.id, wellId: well.id, isNoWater: true };
  await owner.create('/service-requests', { ...request, message: 'The taps are dry' });
  await phone.launch(owner);
  await phone.tap(/The taps are dry/);
  return { owner, well };
}

test('a solo owner books a call offline and has it on Today', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await phone.setOffline(true);

  await phone.tap('Book a call');
  await phone.fill({ Name: 'Tom Baker', Address: '771 Old Stage Rd', Problem: 'Low pressure' });
  await phone.tap('Book job');
  await expect(phone.getButton('Start job')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.getText('0 of 1 done')).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(() => listItems(owner, '/jobs')).toMatchObject([{ status: 'scheduled' }]);
});

test('a known phone number books the existing customer and well', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  const { customer, well } = await createCustomerWithWell(owner);
  await phone.launch(owner);

  await phone.tap('New call');
  await phone.fill({ Phone: '+1 512.555.0142', Problem: 'No water' });
  await phone.tap(/Dana Whitfield has this number/);
  await phone.tap('Book job');

  await expect
    .poll(() => listItems(owner, '/jobs'))
    .toMatchObject([{ customerId: customer.id, wellId: well.id }]);
  expect(await listItems(owner, '/customers')).toHaveLength(1);
});

test('a call with no problem keeps what was typed and saves nothing', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);

  await phone.tap('New call');
  await phone.fill({ Name: 'Tom Baker', Address: '771 Old Stage Rd' });
  await phone.tap('Book job');

  await expect(phone.getText('Fill this in.')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Tom Baker');
  expect(await listItems(owner, '/customers')).toEqual([]);
});

test("a job's well can be chosen after booking", async ({ phone, backend }) => {
  const { owner, well } = await openJob(phone, backend, { hasWell: false });

  await phone.tap(/Choose the well/);
  await phone.tap(/House well/);

  await expect.poll(() => listItems(owner, '/jobs')).toMatchObject([{ wellId: well.id }]);
});

test('editing a job saves the changed problem', async ({ phone, backend }) => {
  const { owner } = await openJob(phone, backend);

  await phone.tap('More actions');
  await phone.tap(/Edit job/);
  await phone.fill({ Problem: 'Low pressure' });
  await phone.tap('Save');

  await expect.poll(() => listItems(owner, '/jobs')).toMatchObject([{ title: 'Low pressure' }]);
});

test('a cancelled job can be reopened', async ({ phone, backend }) => {
  await openJob(phone, backend);
  await phone.tap('More actions');
  await phone.tap(/Cancel job/);
  await phone.getButton('Keep job').waitFor();
  await phone.tap('Cancel job');
  await expect(phone.getText('Cancelled')).toBeVisible();

  await phone.tap('More actions');
  await phone.tap(/Reopen job/);

  await expect(phone.getButton('Start job')).toBeVisible();
});

test('a price book line and a typed discount add up', async ({ phone, backend }) => {
  const { owner } = await openJob(phone, backend);
  await owner.create('/price-items', {
    name: 'Hoist',
    unit: 'hr',
    priceCents: 9555,
    taxable: true,
  });

  await phone.tap('Add line');
  await phone.tap(/Hoist/);
  await phone.fill({ Quantity: '1.5' });
  await phone.tap('Save');
  await phone.tap('Add line');
  await phone.tap('Type a custom line');
  await phone.fill({ Description: 'Neighbor discount', 'Unit price': '-20' });
  await phone.tap('Save');

  await expect(phone.getText('$123.33')).toBeVisible();
});

test('closing the note sheet asks before discarding what was typed', async ({ phone, backend }) => {
  await openJob(phone, backend);
  await phone.tap('Add note');
  await phone.fill({ Note: 'Wire chafed at 80 ft' });

  await phone.tap('Close');
  await phone.tap('Keep editing');

  await expect(phone.getField('Note')).toHaveValue('Wire chafed at 80 ft');
});

test('a photo is removed from the full-screen viewer', async ({ phone, backend }) => {
  const { owner } = await openJob(phone, backend);
  await addJobPhoto(phone);
  await expect.poll(() => listItems(owner, '/job-photos')).toHaveLength(1);

  await phone.tap('Photo 1 of 1');
  await phone.tap('Remove photo');
  await phone.tap('Remove');

  await expect.poll(() => listItems(owner, '/job-photos')).toEqual([]);
});

test('a completion that meets a cancellation applies after a reopen', async ({
  phone,
  backend,
}) => {
  const { owner, job } = await openJob(phone, backend);
  await phone.setOffline(true);
  await addJobNote(phone, 'Replaced the switch');
  await phone.tap('More actions');
  await phone.tap(/Complete job/);
  await drawSignature(phone);
  await phone.tap('Mark as done');
  await owner.call('POST', `/jobs/${job.id}/cancel`);
  await phone.setOffline(false);
  await phone.getButton(/1 change was not saved/).waitFor();

  await phone.tap('More actions');
  await phone.tap(/Reopen job/);
  await phone.tap(/1 change was not saved/);
  await phone.tap('Retry');

  await expect.poll(() => listItems(owner, '/jobs')).toMatchObject([{ status: 'done' }]);
  expect(await listItems(owner, '/job-notes')).toHaveLength(1);
  expect(await listItems(owner, '/job-signatures')).toHaveLength(1);
});

test('a no-water request becomes an emergency job at its well', async ({ phone, backend }) => {
  const { owner, well } = await openServiceRequest(phone, backend);

  await phone.tap('Convert to job');
  await phone.tap('Book job');

  await expect
    .poll(() => listItems(owner, '/jobs'))
    .toMatchObject([{ isEmergency: true, wellId: well.id, description: 'The taps are dry' }]);
  expect(await listItems(owner, '/service-requests')).toMatchObject([{ status: 'converted' }]);
});

test('a closed request leaves Today', async ({ phone, backend }) => {
  await openServiceRequest(phone, backend);

  await phone.tap('Close request');

  await expect(phone.getText('No new requests')).toBeVisible();
});
