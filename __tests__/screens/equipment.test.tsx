import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeBarcodeScanner } from '../../dev/fakes/barcodeScanner';
import { fillFields, openWell, pressButton, renderApp } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

let server;
let siteId;
let wellId;

beforeEach(async () => {
  server = await startApiServer();
  ({ siteId, wellId } = seedWell(server));
});

async function openSheet(platformOverrides = {}) {
  await renderApp(server, undefined, platformOverrides);
  await openWell();
  await pressButton('In / out');
}

test('a denied camera offers Settings', async () => {
  await openSheet({ barcodeScanner: createFakeBarcodeScanner({ isPermitted: false }) });

  await pressButton('Scan the serial');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a serial that is installed in another well gives a warning that names the well', async () => {
  const barnId = applyOnServer(server, 'createWell', { siteId, name: 'Barn well' });
  applyOnServer(server, 'installEquipment', { wellId: barnId, type: 'pump', serial: 'A100' });
  await openSheet();

  await fillFields({ 'Serial number': 'a100' });

  expect(await screen.findByText(/also installed at Dana Whitfield · Barn well/)).toBeOnTheScreen();
});

test('choosing a suggested model fills in its ratings', async () => {
  applyOnServer(server, 'installEquipment', {
    wellId,
    type: 'pump',
    make: 'Goulds',
    model: '10GS15',
    hp: 1.5,
  });
  await openSheet();

  fireEvent.press(await screen.findByRole('radio', { name: 'Goulds' }));
  fireEvent.press(await screen.findByRole('radio', { name: '10GS15' }));

  await waitFor(() => expect(screen.getByLabelText('Horsepower')).toHaveDisplayValue('1.5'));
});

test('closing the sheet with a typed serial asks first', async () => {
  await openSheet();

  await fillFields({ 'Serial number': 'A100' });
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('a third of a horsepower is edited as a fraction', async () => {
  applyOnServer(server, 'installEquipment', { wellId, type: 'pump', serial: 'A100', hp: 1 / 3 });
  await renderApp(server);
  await openWell();
  await pressButton(/SN A100/);
  await pressButton('More actions');

  await pressButton('Edit equipment');

  expect(await screen.findByLabelText('Horsepower')).toHaveDisplayValue('1/3');
});

test('a mistyped serial can be corrected', async () => {
  applyOnServer(server, 'installEquipment', { wellId, type: 'pump', serial: 'A1OO' });
  await renderApp(server);
  await openWell();
  await pressButton(/SN A1OO/);
  await pressButton('More actions');
  await pressButton('Edit equipment');

  await fillFields({ 'Serial number': 'A100' });
  await pressButton('Save');

  await waitFor(() =>
    expect(listOnServer(server, 'equipment')).toMatchObject([{ serial: 'A100' }]),
  );
});

test('a mechanic sees the equipment and cannot log any', async () => {
  applyOnServer(server, 'installEquipment', { wellId, type: 'pump', serial: 'A100' });
  await renderApp(server, server.addMember('mechanic'));

  await openWell();

  expect(await screen.findByText('SN A100')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'In / out' })).toBeNull();
});
