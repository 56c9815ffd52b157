import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Card, RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { SwitchRow } from '../../components/forms/SwitchField';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { Section } from '../../components/Section';
import type { DocumentType } from '../../domain/billing/records';
import { calculateReceivables } from '../../domain/billing/summary';
import { formatCents } from '../../domain/format';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { sortDocuments } from '../../store/billing/documentList';
import { useCustomerAccount } from '../../store/billing/hooks';
import { useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { DocumentRow } from './DocumentRow';

const pageSize = 5;

interface CustomerProps {
  customerId: string;
}

function CustomerDocuments({
  customerId,
  type,
}: CustomerProps & { type: DocumentType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const documents = sortDocuments(useRecordsBy(type, 'customerId', customerId));
  const [shownCount, setShownCount] = useState(pageSize);
  return (
    <Section
      title={t(`billing.plurals.${type}`)}
      note={t(`billing.newTitles.${type}`)}
      onNotePress={() =>
        navigation.navigate(type === 'quote' ? 'QuoteEditor' : 'InvoiceEditor', { customerId })
      }
    >
      {documents.length === 0 ? (
        <EmptySectionText text={t(`billing.customer.none.${type}`)} />
      ) : (
        <RowGroup>
          {documents.slice(0, shownCount).map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
          {documents.length > shownCount && (
            <ActionButton
              title={t('common.showMore')}
              variant="plain"
              onPress={() => setShownCount(shownCount + pageSize)}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}

function AccountSummary({ customerId }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const canSetExemption = usePermission('prices.edit');
  const { creditCents, isTaxExempt } = useCustomerAccount(customerId);
  const invoices = useRecordsBy('invoice', 'customerId', customerId);
  const { owedCents, overdueCents } = calculateReceivables(invoices, useToday());
  return (
    <Section
      title={t('billing.customer.title')}
      note={isTaxExempt && !canSetExemption ? t('billing.customer.taxExempt') : undefined}
    >
      <Card>
        <MetricRow>
          <MetricTile label={t('billing.detail.balanceDue')} value={formatCents(owedCents)} />
          {overdueCents > 0 && (
            <MetricTile
              label={t('billing.money.overdue')}
              value={formatCents(overdueCents)}
              color="error"
            />
          )}
          {creditCents > 0 && (
            <MetricTile
              label={t('billing.customer.credit')}
              value={formatCents(creditCents)}
              color="success"
            />
          )}
        </MetricRow>
      </Card>
      {canSetExemption && (
        <RowGroup>
          <SwitchRow
            label={t('billing.customer.taxExempt')}
            hint={t('billing.customer.taxExemptHint')}
            value={isTaxExempt}
            onChange={value =>
              submit({ type: 'setTaxExemption', input: { id: customerId, isTaxExempt: value } })
            }
          />
        </RowGroup>
      )}
    </Section>
  );
}

/** The customer's balance, credit, quotes and invoices. */
export function CustomerBillingSection({ customerId }: CustomerProps): ReactElement | null {
  const canRead = usePermission('documents.edit');
  return canRead ? (
    <>
      <AccountSummary customerId={customerId} />
      <CustomerDocuments customerId={customerId} type="invoice" />
      <CustomerDocuments customerId={customerId} type="quote" />
    </>
  ) : null;
}
