import type { Corrections } from '../sync/corrections';

export const wellTestCorrections: Corrections = {};
