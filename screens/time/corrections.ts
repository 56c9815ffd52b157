import type { Corrections } from '../sync/corrections';

export const timeCorrections: Corrections = {};
