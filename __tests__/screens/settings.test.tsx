import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillFields, openTab, pressButton, renderApp } from '../../test/renderApp';
import { startApiServer } from '../../test/testPhone';

let server;

beforeEach(async () => {
  server = await startApiServer();
});

async function openMoreAs(role) {
  await renderApp(server, server.addMember(role));
  await openTab('More');
  await screen.findByText('This phone');
}

const listShownTitles = titles => titles.filter(title => screen.queryByText(title));

const moreTitles = ['Service requests', 'Team', 'Crews', 'Price book', 'Pump brands'];
const settingsTitles = ['App lock', 'Company details', 'Quote defaults', 'Manage plan'];

test.each([
  ['office', moreTitles],
  ['tech', ['Price book', 'Pump brands']],
  ['mechanic', []],
])('More shows the role %s only its own links', async (role, expectedTitles) => {
  await openMoreAs(role);

  expect(listShownTitles(moreTitles)).toEqual(expectedTitles);
});

test.each([
  ['owner', settingsTitles],
  ['office', ['App lock', 'Quote defaults']],
  ['tech', ['App lock']],
])('Settings shows the role %s only its own links', async (role, expectedTitles) => {
  await openMoreAs(role);

  await pressButton('Settings');

  await screen.findByText('Appearance');
  expect(listShownTitles(settingsTitles)).toEqual(expectedTitles);
});

test('a plan link that cannot be opened says so', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser'));
  await openMoreAs('owner');
  await pressButton('Settings');

  await pressButton(/Manage plan/);

  expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/web`);
});

test('blank feedback is refused beside its field', async () => {
  await openMoreAs('tech');
  await pressButton('Settings');
  await pressButton(/Send feedback/);
  await fillFields({ 'What should we know?': '  ' });

  await pressButton('Send');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});
