import type { Corrections } from '../sync/corrections';

export const crewCorrections: Corrections = {};
