import { deliveryRules } from './deliveryRules';
import { invoiceRules } from './invoiceRules';
import { paymentRules } from './paymentRules';
import { quoteRules } from './quoteRules';
import { settingsRules } from './settingsRules';

export const billingRules = {
  ...settingsRules,
  ...quoteRules,
  ...invoiceRules,
  ...deliveryRules,
  ...paymentRules,
};
