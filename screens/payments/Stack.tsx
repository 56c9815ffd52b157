import type { FeatureStack } from '../../navigation/routes';

export type PaymentRoutes = { PaymentsSetup: undefined };

export const paymentStack: FeatureStack = { screens: {} };
