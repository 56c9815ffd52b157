import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { findJobInvoice } from '../../domain/billing/documents';
import type { Job } from '../../domain/jobs/records';
import { useAppNavigation } from '../../navigation/routes';
import { sortDocuments } from '../../store/billing/documentList';
import { useRuleLookup } from '../../store/billing/hooks';
import { useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { DocumentRow } from './DocumentRow';

/** The job's quote and invoice, or the action that creates its invoice. */
export function JobBillingSection({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('documents.edit');
  const documents = sortDocuments([
    ...useRecordsBy('invoice', 'jobId', job.id),
    ...useRecordsBy('quote', 'jobId', job.id),
  ]);
  const invoice = useRuleLookup(() => findJobInvoice(job.id));
  const canCreateInvoice = canEdit && !invoice && job.status !== 'cancelled';

  if (documents.length === 0 && !canCreateInvoice) {
    return null;
  }
  return (
    <Section title={t('billing.job.title')}>
      {documents.length > 0 && (
        <RowGroup>
          {documents.map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowGroup>
      )}
      {canCreateInvoice && (
        <ActionButton
          title={t('billing.job.createInvoice')}
          icon="receipt-outline"
          variant={job.status === 'done' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('InvoiceEditor', { jobId: job.id })}
        />
      )}
    </Section>
  );
}
