import { screen } from '@testing-library/react-native';
import { fillFields, openWell, pressButton, renderApp } from '../../test/renderApp';
import { applyOnServer, seedWell, startApiServer } from '../../test/testPhone';

async function openSizing(wellFields = {}) {
  const server = await startApiServer();
  seedWell(server, wellFields);
  await renderApp(server);
  await openWell();
  await pressButton('Size pump');
}

test('the pumping level is prefilled from the recorded pumping level', async () => {
  await openSizing({ staticLevelFt: 62, pumpingLevelFt: 120 });

  expect(await screen.findByLabelText('Pumping level')).toHaveDisplayValue('120');
});

test('the pumping level is not prefilled from the static level or the depth', async () => {
  await openSizing({ staticLevelFt: 62, depthFt: 240 });

  expect(await screen.findByLabelText('Pumping level')).toHaveDisplayValue('');
});

test('a flow of 0 gets an error beside its field', async () => {
  await openSizing();

  await fillFields({ Flow: '0' });

  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
});

test('a TDH of 0 or less gets a message in place of matches', async () => {
  await openSizing();

  await fillFields({
    Flow: '10',
    'Pumping level': '20',
    'Rise to tank': '-100',
    Pressure: '0',
    'Pipe length': '10',
  });

  expect(await screen.findByText(/The total head is zero or less/)).toBeOnTheScreen();
});

test("the optional inputs are collapsed, and hold the well's figures", async () => {
  await openSizing({ yieldGpm: 14 });
  expect(screen.queryByLabelText('Yield')).toBeNull();

  await pressButton(/More details/);

  expect(await screen.findByLabelText('Yield')).toHaveDisplayValue('14');
});

test('the pump depth is prefilled from the installed pump', async () => {
  const server = await startApiServer();
  const { wellId } = seedWell(server);
  applyOnServer(server, 'installEquipment', { wellId, type: 'pump', settingDepthFt: 200 });
  await renderApp(server);
  await openWell();
  await pressButton('Size pump');

  await pressButton(/More details/);

  expect(await screen.findByLabelText('Pump set at')).toHaveDisplayValue('200');
});
