import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectUninvoicedJobs } from '../../store/jobs/statusSelectors';
import { hasRecords } from '../../store/records/queries';
import { ServiceRequestRow } from '../jobs/ServiceRequestRow';
import { useServiceRequests } from '../jobs/useServiceRequests';
import { JobListSection } from './JobListSection';

const maxShownRequestCount = 3;

/** Renders nothing for a company that has never had a request. */
export function ServiceRequestsSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRequests = useAppSelector(state => hasRecords(state.replica.tables, 'serviceRequest'));
  const requests = useServiceRequests('new');
  if (!hasRequests) {
    return null;
  }
  return (
    <Section
      title={t('jobs.requests.title')}
      note={
        requests.length > 0 ? t('today.newCount', { count: requests.length }) : t('today.openInbox')
      }
      onNotePress={() => navigation.navigate('ServiceRequests')}
    >
      {requests.length === 0 ? (
        <EmptySectionText text={t('jobs.requests.empty.new.title')} />
      ) : (
        <RowGroup>
          {requests.slice(0, maxShownRequestCount).map(request => (
            <ServiceRequestRow key={request.id} request={request} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function UninvoicedJobsSection(): ReactElement {
  const { t } = useTranslation();
  const jobs = useAppSelector(selectUninvoicedJobs);
  return <JobListSection title={t('today.notInvoiced')} jobs={jobs} />;
}
