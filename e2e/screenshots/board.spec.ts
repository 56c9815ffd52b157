import {
  createCompanyWithCrews,
  dragOver,
  getCard,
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
  await phone.tap('Close');
  await phone.tapText('Week');
  await capture('board-week');
  await phone.tapText('Month');
  await capture('board-month');
  await phone.tapText('Day');
  await phone.tap('Next week');
  await phone.setOffline(true);
  await capture('board-empty-offline');
});

test('crews', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.openTab('Board');
  await capture('board-demo');
  await phone.tap('Crews');
  await capture('board-crews');
  await phone.tap('Edit Crew 2');
  await capture('board-crew-editor');
});

test('no crews', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await phone.openTab('Board');
  await phone.tap('Crews');
  await capture('board-crews-empty');
});
