import type { FeatureStack } from '../../navigation/routes';
import { PaymentsSetup } from './PaymentsSetup';
import { PayoutDetail } from './PayoutDetail';

export type PaymentRoutes = {
  PaymentsSetup: undefined;
  PayoutDetail: { payoutId: string };
};

export const paymentStack: FeatureStack = {
  screens: { PayoutDetail },
  fullScreens: { PaymentsSetup },
};
