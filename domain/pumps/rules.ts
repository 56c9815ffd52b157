import { companyCurveRules } from './companyCurveRules';
import { sizingRunRules } from './sizingRunRules';

export const pumpRules = { ...sizingRunRules, ...companyCurveRules };
