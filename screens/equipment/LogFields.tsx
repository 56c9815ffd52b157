import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { EquipmentType } from '../../domain/equipment/records';
import type { Job } from '../../domain/jobs/records';
import { formatType } from './equipmentText';
import { FailureReasonField } from './FailureReasonField';
import { IdentityFields } from './IdentityFields';
import { LabelPhotoField } from './LabelPhotoField';
import { newRecordId, type LogValues } from './logValues';
import { OutgoingItemField } from './OutgoingItemField';
import { RatingFields } from './RatingFields';
import { TypeGrid } from './TypeGrid';
import { useInstalledItems, useWellJobs } from './useWellRecords';
import { JobField } from './VisitFields';

/** The fields of the in/out form. With `job`, no other job can be chosen. */
export function LogFields({ job }: { job?: Job }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<LogValues>();
  const [direction, type, wellId, jobId, outgoingId] = useWatch({
    control,
    name: ['direction', 'type', 'wellId', 'jobId', 'outgoingId'],
  });
  const installedItems = useInstalledItems(wellId);
  const wellJobs = useWellJobs(wellId).filter(({ status }) => status !== 'cancelled');
  const candidates = installedItems.filter(item => item.type === type);

  // The chosen item leaves the list when the well is changed, or when a teammate pulls it.
  const isOutgoingStale = outgoingId !== null && !candidates.some(item => item.id === outgoingId);
  useEffect(() => {
    if (isOutgoingStale) {
      setValue('outgoingId', null);
    }
  }, [isOutgoingStale, setValue]);

  function handleChange(nextDirection: LogValues['direction'], nextType: EquipmentType): void {
    const isPull = nextDirection === 'out';
    const defaultItem = isPull ? installedItems.find(item => item.type === nextType) : undefined;
    setValue('direction', nextDirection);
    setValue('type', nextType);
    setValue('outgoingId', defaultItem?.id ?? null);
    if (isPull && jobId === null) {
      setValue('jobId', job?.id ?? newRecordId);
    }
    clearErrors();
  }

  const jobField = <JobField jobs={job ? [job] : wellJobs} canCreate={!job} />;
  return (
    <>
      <SegmentedControl<LogValues['direction']>
        options={[
          { value: 'in', label: t('equipment.sheet.goingIn') },
          { value: 'out', label: t('equipment.sheet.comingOut') },
        ]}
        value={direction}
        onChange={value => handleChange(value, type)}
      />
      <TypeGrid value={type} onChange={value => handleChange(direction, value)} />
      {direction === 'in' ? (
        <>
          <IdentityFields wellId={wellId} />
          {jobField}
          {jobId !== null && candidates.length > 0 && (
            <OutgoingItemField direction="in" items={candidates} />
          )}
          {jobId !== null && outgoingId !== null && <FailureReasonField />}
        </>
      ) : (
        <>
          {candidates.length > 0 ? (
            <OutgoingItemField direction="out" items={candidates} />
          ) : (
            <AppText variant="secondary">{t('equipment.sheet.noneInstalled')}</AppText>
          )}
          {outgoingId === null && <IdentityFields wellId={wellId} />}
          <FailureReasonField />
          {!job && jobField}
        </>
      )}
      {(direction === 'in' || outgoingId === null) && (
        <>
          <Section title={t('equipment.sheet.details', { type: formatType(type) })}>
            <RatingFields />
          </Section>
          <LabelPhotoField />
        </>
      )}
    </>
  );
}
