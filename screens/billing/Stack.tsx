import type { FeatureStack } from '../../navigation/routes';
import { Money } from './Money';

export type BillingRoutes = {
  Money: undefined;
  /** `draftLines` start a new quote, such as from a pump design. */ QuoteEditor: {
    quoteId?: string;
    customerId?: string;
    siteId?: string;
    wellId?: string;
    draftLines?: { desc: string; qty: number; unit: string; unitCents: number; taxable: boolean }[];
    rejectedId?: string;
  };
};

export const billingStack: FeatureStack = { screens: { Money } };
