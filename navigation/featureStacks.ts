import { customerStack } from '../screens/customers/Stack';
import { moreStack } from '../screens/more/Stack';
import { setupStack } from '../screens/setup/Stack';
import { sizingStack } from '../screens/sizing/Stack';
import { syncStack } from '../screens/sync/Stack';
import { todayStack } from '../screens/today/Stack';
import type { FeatureStack } from './routes';

export const featureStacks: FeatureStack[] = [
  customerStack,
  moreStack,
  setupStack,
  sizingStack,
  syncStack,
  todayStack,
];
