import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/renderApp';
import { listOnServer, startApiServer } from '../../test/testPhone';

let server;

beforeEach(async () => {
  server = await startApiServer();
});

async function clockIn(platformOverrides = {}) {
  await renderApp(server, server.addMember('tech'), platformOverrides);
  await pressButton('Clock in');
}

function waitForServerShifts(expectedShifts) {
  return waitFor(() => expect(listOnServer(server, 'shift')).toMatchObject(expectedShifts));
}

test('clocking in starts the timer and attaches the location', async () => {
  await clockIn();

  expect(await screen.findByText(/^On the clock since/)).toBeOnTheScreen();
  await waitForServerShifts([{ outAt: null, inLat: 30.19021, inLng: -98.08669 }]);
});

test.each([
  ['denied', async () => ({ outcome: 'denied' })],
  ['never found', () => new Promise(() => undefined)],
])('a location that is %s does not block the clock-in', async (_outcome, readLocation) => {
  await clockIn({ locator: { readLocation } });

  await waitForServerShifts([{ outAt: null, inLat: null }]);
});
