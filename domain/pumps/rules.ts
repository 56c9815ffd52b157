import { sizingRunRules } from './sizingRunRules';

export const pumpRules = { ...sizingRunRules };
