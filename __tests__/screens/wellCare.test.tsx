import { screen, waitFor } from '@testing-library/react-native';
import { addMonths, toCalendarDate } from '../../domain/calendar';
import { openWell, pressButton, renderApp } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

let server;
let wellId;

beforeEach(async () => {
  server = await startApiServer();
  ({ wellId } = seedWell(server));
});

async function openEditorAndChooseInterval(actionTitle, intervalLabel) {
  await renderApp(server);
  await openWell();
  await pressButton(actionTitle);
  await pressButton(/^How often/);
  await pressButton(intervalLabel);
  await screen.findByRole('button', { name: `How often: ${intervalLabel}` });
}

test('the first checkup is one chosen interval from today', async () => {
  const [{ timeZone }] = listOnServer(server, 'company');
  const today = toCalendarDate(new Date().toISOString(), timeZone);
  await openEditorAndChooseInterval('Set up', 'Every 3 months');

  await pressButton('Save');

  await waitFor(() =>
    expect(listOnServer(server, 'wellCare')).toMatchObject([{ dueDate: addMonths(today, 3) }]),
  );
});

test('another interval keeps a date that was chosen', async () => {
  applyOnServer(server, 'setWellCare', { id: wellId, intervalMonths: 12, dueDate: '2030-05-11' });
  await openEditorAndChooseInterval('Edit', 'Every 3 months');

  await pressButton('Save');

  await waitFor(() =>
    expect(listOnServer(server, 'wellCare')).toMatchObject([
      { intervalMonths: 3, dueDate: '2030-05-11' },
    ]),
  );
});

test('stopping checkups with unsaved changes returns to the well', async () => {
  applyOnServer(server, 'setWellCare', { id: wellId, intervalMonths: 12, dueDate: '2030-05-11' });
  await openEditorAndChooseInterval('Edit', 'Every 3 months');
  await pressButton('More actions');
  await pressButton('Stop checkups');
  await screen.findByText('Stop checkups for this well?');

  await pressButton('Stop checkups');

  expect(await screen.findByRole('button', { name: 'Set up' })).toBeOnTheScreen();
});
