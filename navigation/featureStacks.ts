import { billingStack } from '../screens/billing/Stack';
import { boardStack } from '../screens/board/Stack';
import { brandStack } from '../screens/brands/Stack';
import { crewStack } from '../screens/crews/Stack';
import { customerStack } from '../screens/customers/Stack';
import { equipmentStack } from '../screens/equipment/Stack';
import { jobStack } from '../screens/jobs/Stack';
import { moreStack } from '../screens/more/Stack';
import { securityStack } from '../screens/security/Stack';
import { settingsStack } from '../screens/settings/Stack';
import { setupStack } from '../screens/setup/Stack';
import { sizingStack } from '../screens/sizing/Stack';
import { syncStack } from '../screens/sync/Stack';
import { teamStack } from '../screens/team/Stack';
import { todayStack } from '../screens/today/Stack';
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
];
