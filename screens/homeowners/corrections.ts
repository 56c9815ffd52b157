import type { Corrections } from '../sync/corrections';

export const homeownerCorrections: Corrections = {
  setWellCare: (navigation, { id }, rejectedId) =>
    navigation.navigate('WellCareEditor', { wellId: id, rejectedId }),
};
