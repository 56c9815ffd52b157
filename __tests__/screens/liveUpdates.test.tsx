import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakePush } from '../../dev/fakes/push';
import { createFeedPush } from '../../platform/push';
import { openTab, renderApp } from '../../test/renderApp';
import { applyOnServer, startApiServer } from '../../test/testPhone';

const message = { jobId: 'job', jobTitle: 'No water', date: '2020-05-11', isEmergency: false };
let server;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  server = await startApiServer();
  server.hasLiveUpdates = true;
});

async function renderRegisteredApp(push = createFakePush()) {
  await renderApp(server, undefined, { push });
  await waitFor(() => expect(server.pushTokens).toHaveLength(1));
}

function setAppState(appState) {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'change')
    .forEach(([, listener]) => listener(appState));
}

test("a teammate's change appears without a refresh", async () => {
  await renderRegisteredApp();
  await openTab('Customers');

  applyOnServer(server, 'createCustomer', { name: 'Tom Baker' });

  expect(await screen.findByText('Tom Baker')).toBeOnTheScreen();
});

test('the long poll is closed in the background', async () => {
  await renderRegisteredApp();
  await waitFor(() => expect(server.openRequestCount).toBe(1));

  setAppState('background');

  await waitFor(() => expect(server.openRequestCount).toBe(0));
});

test('the server receives the push token', async () => {
  await renderRegisteredApp();

  expect(server.pushTokens).toEqual(['fake-push-token']);
});

test('a push message is shown', async () => {
  const push = createFakePush();
  await renderRegisteredApp(push);

  push.emitMessage(message);

  expect(await screen.findByText('Job for your crew: No water · May 11, 2020')).toBeOnTheScreen();
});

test("the feed push shows the server's message after a change", async () => {
  await renderRegisteredApp(createFeedPush());
  server.handlers.takeNotifications = () => [{ ...message, date: null, isEmergency: true }];

  applyOnServer(server, 'createCustomer', { name: 'Tom Baker' });

  expect(await screen.findByText('Emergency for your crew: No water')).toBeOnTheScreen();
});

test('a failed push registration leaves live updates working', async () => {
  await renderApp(server, undefined, { push: createFakePush({ canRegister: false }) });
  await openTab('Customers');

  applyOnServer(server, 'createCustomer', { name: 'Tom Baker' });

  expect(await screen.findByText('Tom Baker')).toBeOnTheScreen();
  expect(server.pushTokens).toEqual([]);
});
