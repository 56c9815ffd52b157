import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { usePermission } from '../../store/session/hooks';
import { useActiveCrews } from '../crews/useCrews';
import { useSiteWells } from '../customers/useCustomerRecords';

export function ProblemFieldset(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="title"
        label={t('jobs.fields.title')}
        placeholder={t('jobs.fields.titlePlaceholder')}
      />
      <TextField name="description" label={t('jobs.fields.description')} kind="multiline" />
      <SwitchField
        name="isEmergency"
        label={t('jobs.emergency')}
        hint={t('jobs.fields.emergencyHint')}
      />
    </>
  );
}

export function ArrivalFieldset(): ReactElement {
  const { t } = useTranslation();
  const hasArrivalTime = useWatch({ name: ['arrivalStart', 'arrivalEnd'] }).some(Boolean);
  const emptyText = t('jobs.fields.anyTime');
  return (
    <>
      <DateTimeField
        name="arrivalStart"
        label={t('jobs.fields.arrivalStart')}
        mode="time"
        emptyText={emptyText}
      />
      {hasArrivalTime && (
        <DateTimeField
          name="arrivalEnd"
          label={t('jobs.fields.arrivalEnd')}
          mode="time"
          emptyText={emptyText}
        />
      )}
    </>
  );
}

/** The crew is offered only when the company has crews and the member may assign them. */
export function ScheduleFieldset(): ReactElement {
  const { t } = useTranslation();
  const canAssign = usePermission('board.edit');
  const crews = useActiveCrews();
  return (
    <>
      {canAssign && crews.length > 0 && (
        <SelectField
          name="crewId"
          label={t('jobs.fields.crew')}
          options={[
            { value: null, label: t('jobs.unassigned') },
            ...crews.map(crew => ({ value: crew.id, label: crew.name })),
          ]}
        />
      )}
      <DateTimeField
        name="date"
        label={t('jobs.fields.date')}
        mode="date"
        emptyText={t('jobs.noDate')}
      />
      <ArrivalFieldset />
    </>
  );
}

/** Renders nothing for a site that has no wells. */
export function WellField({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const wellId = useWatch({ name: 'wellId' });
  const wells = useSiteWells(siteId).filter(well => !well.archived || well.id === wellId);
  if (wells.length === 0) {
    return null;
  }
  return (
    <SelectField
      name="wellId"
      label={t('customers.well')}
      options={[
        ...wells.map(well => ({ value: well.id, label: well.name })),
        { value: null, label: t('jobs.fields.wellUnknown') },
      ]}
    />
  );
}
