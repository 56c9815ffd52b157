import { randomUUID } from 'node:crypto';
import { createWell } from '../records';
import {
  createMeasurement,
  createReading,
  finishFlowTest,
  measurementFields,
  startFlowTest,
} from '../wellTests';

const addressReading = async owner => ({ params: { id: (await createReading(owner)).id } });
const addressTest = async owner => ({ params: { id: (await startFlowTest(owner)).id } });
const addressMeasurement = async owner => ({ params: { id: (await createMeasurement(owner)).id } });

async function addressFinishedTest(owner) {
  const { id } = await startFlowTest(owner);
  await finishFlowTest(owner, id);
  return { params: { id } };
}

const listAfter = createRecord => async owner => {
  await createRecord(owner);
  return {};
};

export default {
  listWellReadings: listAfter(createReading),
  getWellReading: addressReading,
  createWellReading: async owner => ({
    body: { id: randomUUID(), wellId: (await createWell(owner)).id, date: '2024-05-11', amps: 8 },
  }),
  updateWellReading: async owner => ({ ...(await addressReading(owner)), body: { amps: 8 } }),
  deleteWellReading: addressReading,
  listFlowTests: listAfter(startFlowTest),
  getFlowTest: addressTest,
  startFlowTest: async owner => ({
    body: { id: randomUUID(), wellId: (await createWell(owner)).id, staticLevelFt: 62 },
  }),
  updateFlowTest: async owner => ({ ...(await addressTest(owner)), body: { notes: 'Clear' } }),
  stopFlowTestPump: addressTest,
  finishFlowTest: addressFinishedTest,
  deleteFlowTest: addressTest,
  downloadFlowTestPdf: addressFinishedTest,
  listFlowMeasurements: listAfter(createMeasurement),
  getFlowMeasurement: addressMeasurement,
  createFlowMeasurement: async owner => ({
    body: { id: randomUUID(), flowTestId: (await startFlowTest(owner)).id, ...measurementFields },
  }),
  updateFlowMeasurement: async owner => ({
    ...(await addressMeasurement(owner)),
    body: { levelFt: 81 },
  }),
  deleteFlowMeasurement: addressMeasurement,
};
