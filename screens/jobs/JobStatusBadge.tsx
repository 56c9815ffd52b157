import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import type { JobStatus } from '../../domain/jobs/records';
import type { Tone } from '../../styles/tokens';

const tonesByStatus: Record<JobStatus, Tone> = {
  requested: 'neutral',
  scheduled: 'primary',
  in_progress: 'warning',
  done: 'success',
  invoiced: 'success',
  cancelled: 'neutral',
};

export function JobStatusBadge({ status }: { status: JobStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge tone={tonesByStatus[status]} label={t(`jobs.statuses.${status}`)} />;
}
