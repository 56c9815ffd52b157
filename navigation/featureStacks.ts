import { accountingStack } from '../screens/accounting/Stack';
import { billingStack } from '../screens/billing/Stack';
import { boardStack } from '../screens/board/Stack';
import { brandStack } from '../screens/brands/Stack';
import { crewStack } from '../screens/crews/Stack';
import { customerStack } from '../screens/customers/Stack';
import { equipmentStack } from '../screens/equipment/Stack';
import { homeownerStack } from '../screens/homeowners/Stack';
import { importStack } from '../screens/imports/Stack';
import { jobStack } from '../screens/jobs/Stack';
import { kioskStack } from '../screens/kiosk/Stack';
import { mechanicStack } from '../screens/mechanics/Stack';
import { moreStack } from '../screens/more/Stack';
import { paymentStack } from '../screens/payments/Stack';
import { securityStack } from '../screens/security/Stack';
import { settingsStack } from '../screens/settings/Stack';
import { setupStack } from '../screens/setup/Stack';
import { sizingStack } from '../screens/sizing/Stack';
import { syncStack } from '../screens/sync/Stack';
import { teamStack } from '../screens/team/Stack';
import { timeStack } from '../screens/time/Stack';
import { todayStack } from '../screens/today/Stack';
import { wellTestStack } from '../screens/wellTests/Stack';
import type { FeatureStack } from './routes';

export const featureStacks: FeatureStack[] = [
  customerStack,
  moreStack,
  setupStack,
  sizingStack,
  syncStack,
  todayStack,
  jobStack,
  crewStack,
  boardStack,
  equipmentStack,
  teamStack,
  securityStack,
  brandStack,
  settingsStack,
  billingStack,
  paymentStack,
  timeStack,
  kioskStack,
  wellTestStack,
  homeownerStack,
  mechanicStack,
  importStack,
  accountingStack,
];
