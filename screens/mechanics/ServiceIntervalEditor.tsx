import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import type { ServiceIntervalFields } from '../../domain/mechanics/records';
import { parseNumberInput } from '../../domain/numberInput';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatNumberInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';
import { MeterFields } from './MeterFields';
import { ShopForm } from './ShopForm';
import { formatTruckName } from './shopText';

export function ServiceIntervalEditor({
  route,
}: ScreenProps<'ServiceIntervalEditor'>): ReactElement {
  const { intervalId, rejectedId } = route.params;
  const { t } = useTranslation();
  const interval = useRecord('serviceInterval', intervalId);
  const truckId = interval?.truckId ?? route.params.truckId ?? '';
  const truck = useRecord('truck', truckId);
  const editor = useRecordEditor<ServiceIntervalFields>({
    record: interval,
    blankFields: {
      name: '',
      everyMiles: null,
      everyHours: null,
      everyMonths: null,
      startDate: useToday(),
      startMiles: truck?.odometerMiles ?? null,
      startHours: truck?.engineHours ?? null,
    },
    rejectedId,
    buildCreate: (fields, id) => ({
      type: 'createServiceInterval',
      input: { ...fields, id, truckId },
    }),
    buildUpdate: (changes, id) => ({ type: 'updateServiceInterval', input: { ...changes, id } }),
  });
  const { initialFields } = editor;
  const form = useForm({
    defaultValues: {
      name: initialFields.name,
      everyMiles: formatNumberInput(initialFields.everyMiles),
      everyHours: formatNumberInput(initialFields.everyHours),
      everyMonths: formatNumberInput(initialFields.everyMonths),
      startDate: initialFields.startDate,
      startMiles: formatNumberInput(initialFields.startMiles),
      startHours: formatNumberInput(initialFields.startHours),
    },
  });
  return (
    <ShopForm
      title={t(intervalId ? 'mechanics.intervals.edit' : 'mechanics.intervals.add')}
      subtitle={truck && formatTruckName(truck)}
      isMissing={!truck}
      deletion={
        intervalId
          ? {
              title: t('mechanics.intervals.delete'),
              message: t('mechanics.intervals.deleteMessage'),
              mutation: { type: 'deleteServiceInterval', input: { id: intervalId } },
            }
          : undefined
      }
      form={form}
      onSave={values =>
        editor.save({
          ...trimValues(values),
          everyMiles: parseNumberInput(values.everyMiles),
          everyHours: parseNumberInput(values.everyHours),
          everyMonths: parseNumberInput(values.everyMonths),
          startMiles: parseNumberInput(values.startMiles),
          startHours: parseNumberInput(values.startHours),
        })
      }
    >
      <TextField
        name="name"
        label={t('mechanics.service')}
        placeholder={t('mechanics.intervals.nameExample')}
      />
      <Section
        title={t('mechanics.intervals.repeatTitle')}
        note={t('mechanics.intervals.repeatNote')}
      >
        <TextField name="everyMiles" label={t('mechanics.intervals.miles')} kind="integer" />
        <FieldRow>
          <TextField name="everyHours" label={t('mechanics.intervals.hours')} kind="decimal" />
          <TextField name="everyMonths" label={t('mechanics.intervals.months')} kind="integer" />
        </FieldRow>
      </Section>
      <Section title={t('mechanics.intervals.startTitle')}>
        <AppText variant="secondary">{t('mechanics.intervals.startHint')}</AppText>
        <DateTimeField name="startDate" label={t('mechanics.date')} mode="date" />
        <MeterFields milesName="startMiles" hoursName="startHours" />
      </Section>
    </ShopForm>
  );
}
