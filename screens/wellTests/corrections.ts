import type { Corrections } from '../sync/corrections';

export const wellTestCorrections: Corrections = {
  createWellReading: (navigation, { wellId }, rejectedId) =>
    navigation.navigate('WellReadingEditor', { wellId, rejectedId }),
  updateWellReading: (navigation, { id }, rejectedId) =>
    navigation.navigate('WellReadingEditor', { readingId: id, rejectedId }),
  startFlowTest: (navigation, { wellId }, rejectedId) =>
    navigation.navigate('FlowTestEditor', { wellId, rejectedId }),
  updateFlowTest: (navigation, { id }, rejectedId) =>
    navigation.navigate('FlowTestEditor', { flowTestId: id, rejectedId }),
  createFlowMeasurement: (navigation, { flowTestId, phase }, rejectedId) =>
    navigation.navigate('FlowMeasurementEditor', { flowTestId, phase, rejectedId }),
  updateFlowMeasurement: (navigation, { id }, rejectedId) =>
    navigation.navigate('FlowMeasurementEditor', { measurementId: id, rejectedId }),
};
