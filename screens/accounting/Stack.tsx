import type { FeatureStack } from '../../navigation/routes';
import { Accounting } from './Accounting';
import { AccountingExport } from './AccountingExport';

export type AccountingRoutes = { Accounting: undefined; AccountingExport: undefined };

export const accountingStack: FeatureStack = {
  screens: { AccountingExport },
  fullScreens: { Accounting },
};
