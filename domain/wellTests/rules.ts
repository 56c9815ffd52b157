import { flowMeasurementRules } from './flowMeasurementRules';
import { flowTestRules } from './flowTestRules';
import { readingRules } from './readingRules';

export const wellTestRules = { ...readingRules, ...flowTestRules, ...flowMeasurementRules };
