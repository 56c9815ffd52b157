import { authOperations } from './features/auth/routes';
import { companyOperations } from './features/company/routes';
import { customerOperations } from './features/customers/routes';
import { fileOperations } from './features/files/routes';
import { pumpOperations } from './features/pumps/routes';
import { createSyncOperations } from './features/sync/routes';
import type { Operation } from './http/operation';

const featureOperations: Operation[] = [
  ...authOperations,
  ...companyOperations,
  ...customerOperations,
  ...pumpOperations,
  ...fileOperations,
];

export const operations: Operation[] = [
  ...featureOperations,
  ...createSyncOperations(featureOperations),
];
