import {
  createCompanyWithCrews,
  dragOver,
  getCard,
  getColumn,
  getCompanyDate,
  liftCard,
} from '../support/board';
import { test } from '../support/fixtures';

test('board', async ({ phone, backend, capture }) => {
  const company = await createCompanyWithCrews(backend);
  const crewId = company.secondCrew.id;
  await company.createJob('Replace pressure tank', { arrivalStart: '08:00', arrivalEnd: '10:00' });
  await company.createJob('No water, pull pump', { isEmergency: true });
  await company.createJob('Flow test for the sale of the house and both rental cabins');
  await company.createJob('Control box hums', { crewId });
  await company.createJob('Set new pump', { crewId, date: getCompanyDate(-2) });
  await company.createJob('Annual checkup', { date: getCompanyDate(-1) });
  await company.createJob('Chlorinate well', { date: null });
  await phone.launch(company.office);
  await phone.openTab('Board');
  await capture('board-day');
  await liftCard(phone, 'Replace pressure tank');
  await dragOver(phone, getCard(phone, 'No water'), 0.7);
  await capture('board-drag');
  await phone.page.mouse.up();
  await phone.tap('Move Replace pressure tank');
  await capture('board-move');
  await phone.tap(/^Order: /);
  await capture('board-move-order');
  await phone.tap('First');
  await phone.getButton('Order: First').waitFor();
  await phone.setOffline(true);
  await phone.tap('Move job');
  await phone.getText('Unsent').waitFor();
  await capture('board-unsent');
  await phone.setOffline(false);
  await phone.getText('Unsent').waitFor({ state: 'hidden' });
  await phone.tapText('Week');
  await capture('board-week');
  await phone.tapText('Month');
  await capture('board-month');
  await phone.tapText('Day');
  await phone.tap('Next week');
  await phone.setOffline(true);
  await capture('board-empty-offline');
});

test('long names with no date', async ({ phone, backend, capture }) => {
  const { office, createJob } = await createCompanyWithCrews(backend);
  const crew = await office.create('/crews', {
    name: 'Drilling rig and hoist truck, north',
    color: '#2E8B57',
  });
  const customer = await office.create('/customers', { name: 'MCWILLIAMS RANCH HOMEOWNERS ASSN' });
  const site = await office.create('/sites', {
    customerId: customer.id,
    address: '18840 Old San Antonio Stagecoach Road North',
  });
  const fields = { siteId: site.id, crewId: crew.id, date: null, arrivalStart: '10:30' };
  await createJob('No water at the stock tanks since the storm', { ...fields, isEmergency: true });
  await createJob('Chlorinate well', { date: null });
  await phone.launch(office);
  await phone.openTab('Board');
  await getColumn(phone, 'No date').scrollIntoViewIfNeeded();
  await capture('board-undated');
});

test('crews', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.openTab('Board');
  await capture('board-demo');
  await phone.tap('Crews');
  await capture('board-crews');
  await phone.tap(/Cody Marsh/);
  await capture('board-crew-choice');
  await phone.tap('Close');
  await phone.tap('Edit Crew 2');
  await capture('board-crew-editor');
  await phone.setOffline(true);
  await phone.tap('More actions');
  await phone.tap('Archive crew');
  await phone.getText('Archive Crew 2?').waitFor();
  await capture('board-crew-archive');
  await phone.tap('Archive crew');
  await phone.getButton('Restore').scrollIntoViewIfNeeded();
  await capture('board-crews-archived');
});

test('no crews', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await phone.openTab('Board');
  await phone.tap('Crews');
  await capture('board-crews-empty');
});
