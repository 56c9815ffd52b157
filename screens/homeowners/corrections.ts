import type { Corrections } from '../sync/corrections';

export const homeownerCorrections: Corrections = {};
