import type { Corrections } from '../sync/corrections';

export const profileCorrections: Corrections = {};
