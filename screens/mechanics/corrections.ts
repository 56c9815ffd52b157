import type { Corrections } from '../sync/corrections';

export const mechanicCorrections: Corrections = {
  createTruck: (navigation, _input, rejectedId) =>
    navigation.navigate('TruckEditor', { rejectedId }),
  updateTruck: (navigation, { id }, rejectedId) =>
    navigation.navigate('TruckEditor', { truckId: id, rejectedId }),
  reportTruckProblem: (navigation, { truckId }, rejectedId) =>
    navigation.navigate('TruckProblemEditor', { truckId, rejectedId }),
  createServiceInterval: (navigation, { truckId }, rejectedId) =>
    navigation.navigate('ServiceIntervalEditor', { truckId, rejectedId }),
  updateServiceInterval: (navigation, { id }, rejectedId) =>
    navigation.navigate('ServiceIntervalEditor', { intervalId: id, rejectedId }),
  logMaintenance: (navigation, { truckId }, rejectedId) =>
    navigation.navigate('MaintenanceEditor', { truckId, rejectedId }),
  updateMaintenanceEntry: (navigation, { id }, rejectedId) =>
    navigation.navigate('MaintenanceEditor', { entryId: id, rejectedId }),
  addTruckTool: (navigation, { truckId }, rejectedId) =>
    navigation.navigate('TruckToolEditor', { truckId, rejectedId }),
  updateTruckTool: (navigation, { id }, rejectedId) =>
    navigation.navigate('TruckToolEditor', { toolId: id, rejectedId }),
  saveLoadList: (navigation, { id }, rejectedId) =>
    navigation.navigate('LoadListEditor', { jobId: id, rejectedId }),
  addLoadItem: (navigation, { jobId }, rejectedId) =>
    navigation.navigate('LoadItemEditor', { jobId, rejectedId }),
  updateLoadItem: (navigation, { id }, rejectedId) =>
    navigation.navigate('LoadItemEditor', { itemId: id, rejectedId }),
  requestParts: (navigation, _input, rejectedId) =>
    navigation.navigate('ShopOrderEditor', { rejectedId }),
  updateShopOrder: (navigation, { id }, rejectedId) =>
    navigation.navigate('ShopOrderEditor', { orderId: id, rejectedId }),
};
