import type { Corrections } from '../sync/corrections';

export const jobCorrections: Corrections = {};
