import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { FieldRow } from '../../components/forms/FieldFrame';
import { IconTile, InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { BillingDocument } from '../../domain/billing/records';
import { isQuote } from '../../domain/billing/status';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { JobStatusBadge } from '../jobs/JobStatusBadge';
import { formatDocumentNumber } from './billingText';

/** The customer, job and quote that the document belongs to, and its dates, notes and terms. */
export function DocumentDetails({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useDateFormat();
  const invoice = isQuote(document) ? undefined : document;
  const title = isQuote(document) ? document.title : '';
  const customer = useRecord('customer', document.customerId);
  const site = useRecord('site', document.siteId);
  const job = useRecord('job', document.jobId);
  const quote = useRecord('quote', invoice?.quoteId);

  return (
    <Section title={t('billing.detail.details')}>
      <RowGroup>
        {customer && (
          <ListRow
            title={customer.name}
            subtitle={site?.address}
            leading={<InitialsTile name={customer.name} />}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        {job && (
          <ListRow
            title={job.title}
            subtitle={t('billing.detail.job')}
            leading={<IconTile icon="construct-outline" />}
            trailing={<JobStatusBadge status={job.status} />}
            onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
          />
        )}
        {quote && (
          <ListRow
            title={formatDocumentNumber(quote)}
            subtitle={t('billing.types.quote')}
            leading={<IconTile icon="document-text-outline" />}
            onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
          />
        )}
      </RowGroup>
      {Boolean(invoice || title || document.notes || document.terms) && (
        <Card>
          {invoice && (
            <FieldRow>
              <DetailText
                label={t('billing.editor.issueDate')}
                value={formatDay(invoice.issueDate)}
              />
              <DetailText label={t('billing.editor.dueDate')} value={formatDay(invoice.dueDate)} />
            </FieldRow>
          )}
          <DetailText label={t('billing.editor.title')} value={title} />
          <DetailText label={t('billing.editor.notes')} value={document.notes} />
          <DetailText label={t('billing.editor.terms')} value={document.terms} />
        </Card>
      )}
    </Section>
  );
}
