import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, toCalendarDate } from '../../domain/calendar';
import { fillFields, openTab, pressButton, renderApp } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

const today = toCalendarDate(new Date().toISOString(), 'America/Chicago');
let server;
let crewId;
let siteId;

beforeEach(async () => {
  server = await startApiServer();
  crewId = applyOnServer(server, 'createCrew', { name: 'Crew 1', color: '#1583B0' });
  ({ siteId } = seedWell(server));
  applyOnServer(server, 'createJob', { siteId, title: 'Flow test', date: today });
});

async function openBoard(role = 'office') {
  await renderApp(server, server.addMember(role, 'June Alvarez'));
  await openTab('Board');
}

async function chooseOption(name) {
  fireEvent.press((await screen.findAllByRole('radio', { name })).at(-1));
}

function waitForServerRecords(type, expectedRecords) {
  return waitFor(() => expect(listOnServer(server, type)).toMatchObject(expectedRecords));
}

test('"Move to" sets the crew and the date', async () => {
  await openBoard();

  await pressButton('Move Flow test');
  await chooseOption('Crew 1');
  await chooseOption('Tomorrow');
  await pressButton('Move job');

  await waitForServerRecords('job', [{ crewId, date: addDays(today, 1) }]);
});

test('an undated job is on the Board', async () => {
  applyOnServer(server, 'createJob', { siteId, title: 'Chlorinate well' });

  await openBoard();

  expect(await screen.findByText('Chlorinate well')).toBeOnTheScreen();
});

test.each(['tech', 'mechanic'])('the role %s sees jobs and no way to change them', async role => {
  await openBoard(role);

  expect(await screen.findByRole('button', { name: /^Flow test/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Move Flow test|Crews)$/ })).toBeNull();
});

test('a new crew gets a color that no other crew has', async () => {
  await openBoard();

  await pressButton('Crews');
  await pressButton('Add crew');
  await fillFields({ Name: 'Rig crew' });
  await pressButton('Save');

  await waitForServerRecords('crew', [{ name: 'Crew 1' }, { name: 'Rig crew', color: '#C2640F' }]);
});

test('the Crews screen puts a member on a crew', async () => {
  await openBoard();

  await pressButton('Crews');
  await pressButton(/June Alvarez/);
  await pressButton('Crew 1');

  await waitForServerRecords('member', [{ crewId }]);
});
