import type { FeatureStack } from '../../navigation/routes';
import { ArchivedCustomers } from './ArchivedCustomers';
import { CustomerDetail } from './CustomerDetail';
import { CustomerEditor } from './CustomerEditor';
import { Customers } from './Customers';
import { NewCustomer } from './NewCustomer';
import { SiteDetail } from './SiteDetail';
import { SiteEditor } from './SiteEditor';
import { WellDetail } from './WellDetail';
import { WellEditor } from './WellEditor';

export type CustomerRoutes = {
  Customers: undefined;
  ArchivedCustomers: undefined;
  CustomerDetail: { customerId: string };
  SiteDetail: { siteId: string };
  WellDetail: { wellId: string };
  NewCustomer: undefined;
  CustomerEditor: { customerId?: string; rejectedId?: string };
  SiteEditor: { siteId?: string; customerId?: string; rejectedId?: string };
  WellEditor: { wellId?: string; siteId?: string; rejectedId?: string };
};

export const customerStack: FeatureStack = {
  screens: { Customers, ArchivedCustomers, CustomerDetail, SiteDetail, WellDetail },
  fullScreens: { NewCustomer, CustomerEditor, SiteEditor, WellEditor },
};
