import type { Corrections } from '../sync/corrections';

export const mechanicCorrections: Corrections = {};
