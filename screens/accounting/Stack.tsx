import type { FeatureStack } from '../../navigation/routes';

export type AccountingRoutes = { Accounting: undefined; AccountingExport: undefined };

export const accountingStack: FeatureStack = { screens: {} };
