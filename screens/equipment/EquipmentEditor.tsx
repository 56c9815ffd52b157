import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Equipment, EquipmentFields, EquipmentHistory } from '../../domain/equipment/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatItemIdentity } from './equipmentText';
import { FailureReasonField } from './FailureReasonField';
import { IdentityFields } from './IdentityFields';
import { formatItemValues, parseItemValues } from './itemValues';
import { LabelPhotoField } from './LabelPhotoField';
import { RatingFields } from './RatingFields';
import { TypeGrid } from './TypeGrid';

function pickHistory({
  installedAt,
  warrantyEndsAt,
  pulledAt,
  failureReason,
}: EquipmentHistory): EquipmentHistory {
  return { installedAt, warrantyEndsAt, pulledAt, failureReason };
}

function EquipmentForm({
  item,
  rejectedId,
}: {
  item: Equipment;
  rejectedId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { initialFields, save } = useRecordEditor<EquipmentFields & EquipmentHistory>({
    record: item,
    blankFields: item,
    rejectedId,
    buildUpdate: (changes, id) => ({ type: 'updateEquipment', input: { ...changes, id } }),
  });
  const form = useForm({
    defaultValues: { ...formatItemValues(initialFields), ...pickHistory(initialFields) },
  });
  return (
    <FormScreen
      title={t('equipment.detail.edit')}
      subtitle={formatItemIdentity(item)}
      form={form}
      onSave={values => save({ ...parseItemValues(values), ...pickHistory(values) })}
    >
      <TypeGrid
        value={form.watch('type')}
        onChange={type => form.setValue('type', type, { shouldDirty: true })}
      />
      <IdentityFields wellId={item.wellId} />
      <RatingFields />
      <DateTimeField
        name="installedAt"
        label={t('equipment.fields.installedAt')}
        mode="date"
        emptyText={t('common.unknown')}
      />
      <DateTimeField
        name="warrantyEndsAt"
        label={t('equipment.fields.warrantyEndsAt')}
        mode="date"
        emptyText={t('equipment.warranty.none')}
      />
      {item.status === 'pulled' && (
        <>
          <DateTimeField name="pulledAt" label={t('equipment.fields.pulledAt')} mode="date" />
          <FailureReasonField />
        </>
      )}
      <LabelPhotoField />
    </FormScreen>
  );
}

export function EquipmentEditor({ route }: ScreenProps<'EquipmentEditor'>): ReactElement {
  const { equipmentId, rejectedId } = route.params;
  const { t } = useTranslation();
  const item = useRecord('equipment', equipmentId);
  return item ? (
    <EquipmentForm item={item} rejectedId={rejectedId} />
  ) : (
    <UnavailableScreen title={t('equipment.title')} reason="missing" />
  );
}
