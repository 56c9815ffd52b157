import type { FeatureStack } from '../../navigation/routes';
import { CompanyDetailsEditor } from './CompanyDetailsEditor';
import { PriceBook } from './PriceBook';
import { PriceItemEditor } from './PriceItemEditor';
import { QuoteDefaultsEditor } from './QuoteDefaultsEditor';

/** `isGuided` shows a screen as a step of a new company's setup, which leads on to the next. */
export type SetupRoutes = {
  CompanyDetailsEditor: { isGuided?: boolean; rejectedId?: string };
  PriceBook: { isGuided?: boolean };
  PriceItemEditor: { priceItemId?: string; rejectedId?: string };
  QuoteDefaultsEditor: { isGuided?: boolean; rejectedId?: string };
};

export const setupStack: FeatureStack = {
  fullScreens: { CompanyDetailsEditor, PriceBook, PriceItemEditor, QuoteDefaultsEditor },
};
