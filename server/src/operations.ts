import { authOperations } from './features/auth/routes';
import { billingOperations } from './features/billing/routes';
import { companyOperations } from './features/company/routes';
import { crewOperations } from './features/crews/routes';
import { customerOperations } from './features/customers/routes';
import { equipmentOperations } from './features/equipment/routes';
import { feedbackOperations } from './features/feedback/routes';
import { fileOperations } from './features/files/routes';
import { jobOperations } from './features/jobs/routes';
import { notificationOperations } from './features/notifications/routes';
import { planOperations } from './features/plans/routes';
import { profileOperations } from './features/profile/routes';
import { pumpOperations } from './features/pumps/routes';
import { createSyncOperations } from './features/sync/routes';
import { teamOperations } from './features/team/routes';
import { unlockOperations } from './features/unlocks/routes';
import type { Operation } from './http/operation';

const featureOperations: Operation[] = [
  ...authOperations,
  ...companyOperations,
  ...customerOperations,
  ...pumpOperations,
  ...fileOperations,
  ...crewOperations,
  ...jobOperations,
  ...equipmentOperations,
  ...teamOperations,
  ...billingOperations,
  ...planOperations,
  ...unlockOperations,
  ...profileOperations,
  ...feedbackOperations,
  ...notificationOperations,
];

export const operations: Operation[] = [
  ...featureOperations,
  ...createSyncOperations(featureOperations),
];
