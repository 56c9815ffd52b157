import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { openCorrection } from '../../test/corrections';
import { buildPump } from '../../test/pumps';
import { pressButton } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

const { brand, model, hp, diameterIn, curve, minGpm, maxGpm, source } = buildPump();
const curveFields = { brand, model, hp, diameterIn, curve, minGpm, maxGpm, source, tablePsi: null };

let server;
let wellId;

beforeEach(async () => {
  server = await startApiServer();
  ({ wellId } = seedWell(server));
});

function seedRecords() {
  const flowTestId = applyOnServer(server, 'startFlowTest', { wellId, staticLevelFt: 60 });
  const reading = { wellId, date: '2024-05-11', amps: 7 };
  const measurement = { flowTestId, phase: 'pumping', levelFt: 80, elapsedMinutes: 0 };
  return {
    flowTestId,
    reading,
    measurement,
    readingId: applyOnServer(server, 'createWellReading', reading),
    measurementId: applyOnServer(server, 'createFlowMeasurement', measurement),
    curveId: applyOnServer(server, 'createCompanyCurve', curveFields),
  };
}

test.each([
  ['createWellReading', 'wellReading', ({ reading }) => ({ ...reading, amps: 9 })],
  ['updateWellReading', 'wellReading', ({ readingId }) => ({ id: readingId, amps: 9 })],
  ['startFlowTest', 'flowTest', () => ({ wellId, staticLevelFt: 55 })],
  ['updateFlowTest', 'flowTest', ({ flowTestId }) => ({ id: flowTestId, staticLevelFt: 55 })],
  [
    'createFlowMeasurement',
    'flowMeasurement',
    ({ measurement }) => ({ ...measurement, levelFt: 95 }),
  ],
  [
    'updateFlowMeasurement',
    'flowMeasurement',
    ({ measurementId }) => ({ id: measurementId, levelFt: 95 }),
  ],
  ['createCompanyCurve', 'companyCurve', () => ({ ...curveFields, model: 'B20' })],
  ['updateCompanyCurve', 'companyCurve', ({ curveId }) => ({ id: curveId, hp: 2 })],
  ['setWellCare', 'wellCare', () => ({ id: wellId, intervalMonths: 6, dueDate: '2030-05-11' })],
])(
  'a rejected %s is saved from its editor as it was typed',
  async (type, recordType, buildInput) => {
    const input = { id: randomUUID(), ...buildInput(seedRecords()) };
    await openCorrection(server, { type, input });

    await pressButton('Save');

    await waitFor(() =>
      expect(listOnServer(server, recordType)).toContainEqual(expect.objectContaining(input)),
    );
  },
);

test('a rejected change to a deleted company curve opens no editor', async () => {
  const { curveId } = seedRecords();
  applyOnServer(server, 'deleteCompanyCurve', { id: curveId });

  await openCorrection(server, { type: 'updateCompanyCurve', input: { id: curveId, hp: 2 } });

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});
