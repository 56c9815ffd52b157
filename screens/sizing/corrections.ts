import type { Corrections } from '../sync/corrections';

export const sizingCorrections: Corrections = {};
