import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { Notice } from '../../components/Notice';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSiteWells } from '../customers/useCustomerRecords';
import { newRecordId, type LogValues } from './logValues';

/** Chooses among `jobs`, a new job when `canCreate`, and no job for an item that is not pulled. */
export function JobField({ jobs, canCreate }: { jobs: Job[]; canCreate: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const [direction, jobId] = useWatch<LogValues, ['direction', 'jobId']>({
    name: ['direction', 'jobId'],
  });
  const options = [
    ...jobs.map(job => ({
      value: job.id,
      label: job.title,
      detail: joinDetails(t(`jobs.statuses.${job.status}`), job.date && formatDay(job.date)),
    })),
    ...(canCreate ? [{ value: newRecordId, label: t('equipment.sheet.newJob') }] : []),
    ...(direction === 'in' ? [{ value: null, label: t('equipment.sheet.noJob') }] : []),
  ];
  return (
    <SelectField
      name="jobId"
      label={t('equipment.fields.job')}
      options={options}
      hint={jobId === null ? t('equipment.sheet.noJobHint') : undefined}
    />
  );
}

/** For a job that was booked without a well. */
export function WellField({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const wells = useSiteWells(siteId).filter(well => !well.archived);
  if (wells.length === 0) {
    return <Notice tone="primary" text={t('equipment.sheet.newWellNotice')} />;
  }
  return (
    <SelectField
      name="wellId"
      label={t('equipment.fields.well')}
      options={wells.map(well => ({ value: well.id, label: well.name }))}
    />
  );
}
