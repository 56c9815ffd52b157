import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ledgerRecordTypes, type AccountingLink } from '../../domain/accounting/records';
import { formatCents, formatNumber, joinDetails } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatFailureReason } from './failedLinks';
import { recordIcons } from './recordIcons';

const pageSize = 20;

function FailedRecordRow({ link }: { link: AccountingLink }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payment = useRecord('payment', link.id);
  const invoice = useRecord('invoice', payment?.invoiceId ?? link.id);
  const customer = useRecord('customer', (payment ?? invoice)?.customerId ?? link.id);
  const documentTitle = payment
    ? t('accounting.paymentTitle', { amount: formatCents(payment.cents) })
    : invoice?.number;

  function openRecord(customerId: string): void {
    if (invoice) {
      navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
    } else if (payment?.quoteId) {
      navigation.navigate('QuoteDetail', { quoteId: payment.quoteId });
    } else {
      navigation.navigate('CustomerDetail', { customerId });
    }
  }

  return (
    <ListRow
      title={joinDetails(documentTitle, customer?.name ?? t('accounting.removedCustomer'))}
      subtitle={formatFailureReason(link)}
      leading={<IconTile icon={recordIcons[link.recordType]} tone="warning" />}
      onPress={customer && (() => openRecord(customer.id))}
    />
  );
}

/** Lists customers first, because the other records can be waiting for them. */
export function FailedRecords({ links }: { links: AccountingLink[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const orderedLinks = ledgerRecordTypes.flatMap(type =>
    links.filter(link => link.recordType === type),
  );
  return (
    <Section title={t('accounting.failedRecords')} note={formatNumber(links.length)}>
      <RowGroup>
        {orderedLinks.slice(0, visibleCount).map(link => (
          <FailedRecordRow key={link.id} link={link} />
        ))}
      </RowGroup>
      {links.length > visibleCount && (
        <ActionButton
          title={t('common.showMore')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </Section>
  );
}
