import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import type { BillingDocument } from '../../domain/billing/records';
import { getDisplayStatus, isQuote } from '../../domain/billing/status';
import { formatCents, joinDetails } from '../../domain/format';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { capitalize } from '../../utils/format';
import { AmountColumn } from './AmountColumn';
import { describeTiming, formatDocumentNumber, formatDocumentTitle } from './billingText';
import { DocumentStatusBadge } from './DocumentStatusBadge';

interface DocumentRowProps {
  document: BillingDocument;
  /** For a list that mixes customers. */
  showsCustomer?: boolean;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  showsCustomer,
}: DocumentRowProps): ReactElement {
  // A memoized row renders again in a new language only if it subscribes to it.
  useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const customer = useRecord('customer', document.customerId);
  const timing = describeTiming(document, today, useCompany().timeZone);
  const title = showsCustomer ? customer?.name : isQuote(document) && document.title;

  function handlePress(): void {
    if (isQuote(document)) {
      navigation.navigate('QuoteDetail', { quoteId: document.id });
    } else {
      navigation.navigate('InvoiceDetail', { invoiceId: document.id });
    }
  }

  return (
    <ListRow
      title={title || formatDocumentTitle(document)}
      subtitle={title ? joinDetails(formatDocumentNumber(document), timing) : capitalize(timing)}
      trailing={
        <AmountColumn>
          <AppText variant="amount">{formatCents(document.total)}</AppText>
          <DocumentStatusBadge status={getDisplayStatus(document, today)} />
          <RecordSyncBadge type={isQuote(document) ? 'quote' : 'invoice'} id={document.id} />
        </AmountColumn>
      }
      hasChevron={false}
      onPress={handlePress}
    />
  );
});
