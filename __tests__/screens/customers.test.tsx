import { act, screen, waitFor } from '@testing-library/react-native';
import { fillFields, openTab, openWell, pressButton, renderApp } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

let server;

beforeEach(async () => {
  server = await startApiServer();
});

async function openNewCustomer(platformOverrides = {}) {
  await renderApp(server, undefined, platformOverrides);
  await openTab('Customers');
  await pressButton('Add customer');
}

async function openWellEditor() {
  await openWell();
  await pressButton('More actions');
  await pressButton('Edit well');
}

test('a customer with only a name gets no site and no well', async () => {
  await openNewCustomer();

  await fillFields({ Name: 'Tom Baker' });
  await pressButton('Save');

  expect(await screen.findByText(/No sites yet/)).toBeOnTheScreen();
});

test('a number that is ambiguous gets an error beside its field, and nothing is saved', async () => {
  await openNewCustomer();

  await fillFields({ Name: 'Tom Baker', Address: '1 Rd', Yield: '12,5' });
  await pressButton('Save');

  expect(await screen.findByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
  expect(server.requestLog).not.toContain('pushMutations');
});

test('leaving a form with changes asks first', async () => {
  await openNewCustomer();

  await fillFields({ Name: 'Tom Baker' });
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a denied location permission offers Settings', async () => {
  await openNewCustomer({ locator: { readLocation: async () => ({ outcome: 'denied' }) } });

  await pressButton('Use my location');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test("saving an editor does not undo a teammate's edit to another field", async () => {
  const { wellId } = seedWell(server, { depthFt: 240 });
  await renderApp(server);
  await openWellEditor();
  await fillFields({ Casing: '6 5/8' });
  applyOnServer(server, 'updateWell', { id: wellId, depthFt: 260 });

  await pressButton('Save');

  await waitFor(() =>
    expect(listOnServer(server, 'well')).toMatchObject([{ casingIn: 6.625, depthFt: 260 }]),
  );
});

test('a rejected edit opens again with what was typed', async () => {
  const { wellId } = seedWell(server, { depthFt: 400 });
  await renderApp(server);
  await openWellEditor();
  applyOnServer(server, 'updateWell', { id: wellId, depthFt: 240 });
  await fillFields({ 'Static level': '300' });
  await pressButton('Save');

  await pressButton(/1 change was not saved/);
  await screen.findByText('This is deeper than the well (240 ft).');
  await pressButton('Fix');

  expect(await screen.findByLabelText('Static level')).toHaveDisplayValue('300');
});

test('a well with no depth offers to add it', async () => {
  seedWell(server);
  await renderApp(server);
  await openWell();

  await pressButton('Add the depth');

  expect(await screen.findByLabelText('Total depth')).toHaveDisplayValue('');
});

test('a well that was found by a serial leads to its customer', async () => {
  const { wellId } = seedWell(server);
  applyOnServer(server, 'installEquipment', { wellId, type: 'pump', serial: 'K2719044' });
  await renderApp(server);
  await openTab('Customers');
  await fillFields({ 'Name, phone, address or serial': 'K2719' });
  await pressButton(/SN K2719044/);
  await screen.findByText('Site and customer');

  await pressButton(/Dana Whitfield/);

  expect(await screen.findByText('Sites and wells')).toBeOnTheScreen();
});

test('an archived well can be restored', async () => {
  seedWell(server);
  await renderApp(server);
  await openWell();
  await pressButton('More actions');
  await pressButton('Archive');
  await screen.findByText('Archive House well?');
  await pressButton('Archive');
  await waitFor(() => expect(listOnServer(server, 'well')).toMatchObject([{ archived: true }]));

  await pressButton(/Restore/);

  await waitFor(() => expect(listOnServer(server, 'well')).toMatchObject([{ archived: false }]));
});

test('a mechanic can read a well and has no action on it', async () => {
  seedWell(server, { depthFt: 240 });
  await renderApp(server, server.addMember('mechanic'));

  await openWell();

  expect(await screen.findByText('240 ft')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /More actions|Size pump/ })).toBeNull();
});

test('with no signal the offline message is shown', async () => {
  const platform = await renderApp(server);

  act(() => platform.setConnected(false));

  expect(await screen.findByText('Offline — will send when connected')).toBeOnTheScreen();
});
