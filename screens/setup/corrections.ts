import type { Corrections } from '../sync/corrections';

export const setupCorrections: Corrections = {
  updateCompany: (navigation, _input, rejectedId) =>
    navigation.navigate('CompanyDetailsEditor', { rejectedId }),
  updateQuoteDefaults: (navigation, _input, rejectedId) =>
    navigation.navigate('QuoteDefaultsEditor', { rejectedId }),
  createPriceItem: (navigation, _input, rejectedId) =>
    navigation.navigate('PriceItemEditor', { rejectedId }),
  updatePriceItem: (navigation, { id }, rejectedId) =>
    navigation.navigate('PriceItemEditor', { priceItemId: id, rejectedId }),
};
