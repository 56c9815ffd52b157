import type { Corrections } from '../sync/corrections';

export const teamCorrections: Corrections = {};
