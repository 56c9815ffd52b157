import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ExpandableRows } from '../../components/ExpandableRows';
import { Section } from '../../components/Section';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { isJobOpen } from '../../domain/jobs/status';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { sortNewestFirst } from '../../utils/sorting';
import { JobRow } from './JobRow';
import { JobStatusBadge } from './JobStatusBadge';

function CustomerJobRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const well = useRecord('well', job.wellId);
  return (
    <JobRow
      job={job}
      subtitle={joinDetails(job.date === null ? t('jobs.noDate') : formatDay(job.date), well?.name)}
      trailing={<JobStatusBadge status={job.status} />}
    />
  );
}

/** The customer's open jobs, then their history. */
export function CustomerJobsSection({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('jobs.edit');
  const jobs = sortNewestFirst(
    useRecordsBy('job', 'customerId', customerId),
    job => job.date ?? job.createdAt,
  );
  return (
    <Section
      title={t('jobs.title')}
      note={canEdit ? t('jobs.newJob') : undefined}
      onNotePress={() => navigation.navigate('NewJob', { customerId })}
    >
      {jobs.length === 0 ? (
        <EmptySectionText text={t('jobs.noJobs')} />
      ) : (
        <ExpandableRows
          items={[...jobs.filter(isJobOpen), ...jobs.filter(job => !isJobOpen(job))]}
          renderRow={job => <CustomerJobRow key={job.id} job={job} />}
        />
      )}
    </Section>
  );
}
