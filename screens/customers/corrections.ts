import type { Corrections } from '../sync/corrections';

export const customerCorrections: Corrections = {
  createCustomer: (navigation, _input, rejectedId) =>
    navigation.navigate('CustomerEditor', { rejectedId }),
  updateCustomer: (navigation, { id }, rejectedId) =>
    navigation.navigate('CustomerEditor', { customerId: id, rejectedId }),
  createSite: (navigation, { customerId }, rejectedId) =>
    navigation.navigate('SiteEditor', { customerId, rejectedId }),
  updateSite: (navigation, { id }, rejectedId) =>
    navigation.navigate('SiteEditor', { siteId: id, rejectedId }),
  createWell: (navigation, { siteId }, rejectedId) =>
    navigation.navigate('WellEditor', { siteId, rejectedId }),
  updateWell: (navigation, { id }, rejectedId) =>
    navigation.navigate('WellEditor', { wellId: id, rejectedId }),
};
