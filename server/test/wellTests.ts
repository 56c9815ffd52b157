import { createWell, postRecord } from './records';

export const measurementFields = { phase: 'pumping', elapsedMinutes: 0, levelFt: 80, flowGpm: 9 };

export async function createReading(member, fields = {}) {
  const well = await createWell(member);
  return postRecord(member, '/well-readings', {
    wellId: well.id,
    date: '2024-05-11',
    staticLevelFt: 62,
    ...fields,
  });
}

export async function startFlowTest(member, fields = {}) {
  const well = await createWell(member);
  return postRecord(member, '/flow-tests', { wellId: well.id, staticLevelFt: 62, ...fields });
}

/** Logs a measurement in a new flow test. */
export async function createMeasurement(member) {
  const { id: flowTestId } = await startFlowTest(member);
  return postRecord(member, '/flow-measurements', { flowTestId, ...measurementFields });
}

export async function finishFlowTest(member, flowTestId) {
  await member.api.post(`/flow-tests/${flowTestId}/stop-pump`).expect(200);
  await member.api.post(`/flow-tests/${flowTestId}/finish`).expect(200);
}
