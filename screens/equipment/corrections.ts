import type { Corrections } from '../sync/corrections';

export const equipmentCorrections: Corrections = {};
