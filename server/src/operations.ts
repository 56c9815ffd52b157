import { accountingOperations } from './features/accounting/routes';
import { authOperations } from './features/auth/routes';
import { billingOperations } from './features/billing/routes';
import { companyOperations } from './features/company/routes';
import { crewOperations } from './features/crews/routes';
import { customerOperations } from './features/customers/routes';
import { documentFileOperations } from './features/documents/routes';
import { equipmentOperations } from './features/equipment/routes';
import { exportOperations } from './features/exports/routes';
import { feedbackOperations } from './features/feedback/routes';
import { fileOperations } from './features/files/routes';
import { homeownerOperations } from './features/homeowners/routes';
import { importOperations } from './features/imports/routes';
import { jobOperations } from './features/jobs/routes';
import { kioskOperations } from './features/kiosk/routes';
import { mechanicOperations } from './features/mechanics/routes';
import { notificationOperations } from './features/notifications/routes';
import { gatewayPaymentOperations } from './features/payments/routes';
import { profileOperations } from './features/profile/routes';
import { pumpOperations } from './features/pumps/routes';
import { createSyncOperations } from './features/sync/routes';
import { teamOperations } from './features/team/routes';
import { timeOperations } from './features/time/routes';
import { unlockOperations } from './features/unlocks/routes';
import { wellTestOperations } from './features/wellTests/routes';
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
  ...unlockOperations,
  ...profileOperations,
  ...feedbackOperations,
  ...notificationOperations,
  ...gatewayPaymentOperations,
  ...documentFileOperations,
  ...timeOperations,
  ...wellTestOperations,
  ...homeownerOperations,
  ...mechanicOperations,
  ...kioskOperations,
  ...importOperations,
  ...accountingOperations,
  ...exportOperations,
];

// Express tries routes in order, and most requests are syncs.
export const operations: Operation[] = [
  ...createSyncOperations(featureOperations),
  ...featureOperations,
];
