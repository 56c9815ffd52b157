import { clockRules } from './clockRules';
import { officeRules } from './officeRules';
import { pieceRules } from './pieceRules';

export const timeRules = { ...clockRules, ...officeRules, ...pieceRules };
