import type { DocumentReference } from '../../domain/billing/records';
import type { LineFields } from '../../domain/lines';
import type { FeatureStack } from '../../navigation/routes';
import { BillingSettingsEditor } from './BillingSettingsEditor';
import { InvoiceDetail } from './InvoiceDetail';
import { InvoiceEditor } from './InvoiceEditor';
import { ManualPaymentEditor } from './ManualPaymentEditor';
import { Money } from './Money';
import { QuoteDetail } from './QuoteDetail';
import { QuoteEditor } from './QuoteEditor';

export type BillingRoutes = {
  Money: undefined;
  QuoteDetail: { quoteId: string };
  InvoiceDetail: { invoiceId: string };
  QuoteEditor: {
    quoteId?: string;
    duplicateOfId?: string;
    customerId?: string;
    siteId?: string;
    wellId?: string;
    /** The lines that a new quote starts with, such as those of a pump design. */
    draftLines?: LineFields[];
    rejectedId?: string;
  };
  InvoiceEditor: { invoiceId?: string; customerId?: string; jobId?: string; rejectedId?: string };
  ManualPaymentEditor: DocumentReference & { rejectedId?: string };
  BillingSettingsEditor: { rejectedId?: string };
};

export const billingStack: FeatureStack = {
  screens: { Money },
  fullScreens: {
    QuoteDetail,
    InvoiceDetail,
    QuoteEditor,
    InvoiceEditor,
    ManualPaymentEditor,
    BillingSettingsEditor,
  },
};
