import { addDays, toCalendarDate } from '../../domain/calendar';
import { createCustomerWithWell } from './backend';
import { signInOnWeb } from './webAccount';

/** A company whose owner turned the add-on on in the web account, which `webPage` still shows. */
export async function createShop(backend, { page: webPage }) {
  const owner = await backend.createOwner();
  await signInOnWeb(webPage, backend, owner);
  await webPage.getByRole('button', { name: 'Turn on Mechanics' }).click();
  const turnOffButton = webPage.getByRole('button', { name: 'Turn off Mechanics' });
  await turnOffButton.waitFor();
  return {
    owner,
    mechanic: await backend.createMember(owner, 'mechanic', 'Walt Hughes'),
    async turnOffAddOn() {
      await turnOffButton.click();
      await webPage.getByRole('button', { name: 'Turn on Mechanics' }).waitFor();
    },
  };
}

export function createTruck(owner, fields = {}) {
  return owner.create('/trucks', {
    unitNumber: '12',
    description: 'Ford F-550',
    crewId: null,
    odometerMiles: 84_000,
    engineHours: null,
    ...fields,
  });
}

/** A job for tomorrow with one labor line and two parts, whose crew drives unit 12. */
export async function createJobWithLines(owner) {
  const crew = await owner.create('/crews', { name: 'Crew 1', color: '#1583B0' });
  await createTruck(owner, { crewId: crew.id });
  const { site } = await createCustomerWithWell(owner);
  const date = addDays(toCalendarDate(new Date().toISOString(), 'America/Chicago'), 1);
  const job = await owner.create('/jobs', {
    siteId: site.id,
    title: 'Replace pump',
    crewId: crew.id,
    date,
  });
  for (const [desc, qty, unit] of [
    ['Labor', 3, 'hr'],
    ['Submersible pump', 1, 'each'],
    ['Drop pipe', 200, 'ft'],
  ]) {
    await owner.create('/job-lines', {
      jobId: job.id,
      desc,
      qty,
      unit,
      unitCents: 17_000,
      taxable: true,
    });
  }
  return job;
}

export function getCheckbox({ page }, name) {
  return page.getByRole('checkbox', { name }).last();
}

export async function openShop(phone) {
  await phone.openTab('More');
  await phone.tapText('Trucks and shop');
}
