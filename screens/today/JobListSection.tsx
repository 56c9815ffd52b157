import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../components/ExpandableRows';
import { Section } from '../../components/Section';
import type { Job } from '../../domain/jobs/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { JobRow } from '../jobs/JobRow';
import { JobStatusBadge } from '../jobs/JobStatusBadge';

/** Jobs with their dates and statuses. Renders nothing when `jobs` is empty. */
export function JobListSection({
  title,
  jobs,
}: {
  title: string;
  jobs: Job[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  if (jobs.length === 0) {
    return null;
  }
  return (
    <Section title={title} note={t('today.jobCount', { count: jobs.length })}>
      <ExpandableRows
        items={jobs}
        renderRow={job => (
          <JobRow
            key={job.id}
            job={job}
            detail={job.date && formatDay(job.date)}
            trailing={<JobStatusBadge status={job.status} />}
          />
        )}
      />
    </Section>
  );
}
