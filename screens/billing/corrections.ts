import type { Corrections } from '../sync/corrections';

export const billingCorrections: Corrections = {};
