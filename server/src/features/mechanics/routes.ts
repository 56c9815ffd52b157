import type { Operation } from '../../http/operation';
import { loadListOperations } from './loadListRoutes';
import { maintenanceOperations } from './maintenanceRoutes';
import { shopOrderOperations } from './shopOrderRoutes';
import { truckOperations } from './truckRoutes';

export const mechanicOperations: Operation[] = [
  ...truckOperations,
  ...maintenanceOperations,
  ...loadListOperations,
  ...shopOrderOperations,
];
