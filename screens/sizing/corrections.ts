import type { Corrections } from '../sync/corrections';

export const sizingCorrections: Corrections = {
  createCompanyCurve: (navigation, _input, rejectedId) =>
    navigation.navigate('CompanyCurveEditor', { rejectedId }),
  updateCompanyCurve: (navigation, { id }, rejectedId) =>
    navigation.navigate('CompanyCurveEditor', { curveId: id, rejectedId }),
};
