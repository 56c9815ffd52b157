import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import type { MaintenanceFields } from '../../domain/mechanics/records';
import { parseCentsInput, parseNumberInput } from '../../domain/numberInput';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { formatCentsInput, formatNumberInput } from '../../utils/format';
import { sortByText } from '../../utils/sorting';
import { MeterFields } from './MeterFields';
import { ShopForm } from './ShopForm';
import { formatTruckName } from './shopText';

export function MaintenanceEditor({ route }: ScreenProps<'MaintenanceEditor'>): ReactElement {
  const { entryId, intervalId = null, problemId, rejectedId } = route.params;
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const entry = useRecord('maintenanceEntry', entryId);
  const problem = useRecord('truckProblem', problemId);
  const truckId = entry?.truckId ?? route.params.truckId ?? '';
  const truck = useRecord('truck', truckId);
  const intervals = sortByText(
    useRecordsBy('serviceInterval', 'truckId', truckId),
    ({ name }) => name,
  );
  const findIntervalName = (id: string | null): string =>
    intervals.find(interval => interval.id === id)?.name ?? '';
  const editor = useRecordEditor<MaintenanceFields>({
    record: entry,
    blankFields: {
      intervalId,
      date: useToday(),
      description: problem?.description ?? findIntervalName(intervalId),
      odometerMiles: truck?.odometerMiles ?? null,
      engineHours: truck?.engineHours ?? null,
      costCents: null,
    },
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'logMaintenance', input: { ...fields, id, truckId } }),
    buildUpdate: (changes, id) => ({ type: 'updateMaintenanceEntry', input: { ...changes, id } }),
  });
  const { initialFields } = editor;
  const defaultValues = {
    intervalId: initialFields.intervalId,
    date: initialFields.date,
    description: initialFields.description,
    odometerMiles: formatNumberInput(initialFields.odometerMiles),
    engineHours: formatNumberInput(initialFields.engineHours),
    costCents: formatCentsInput(initialFields.costCents ?? NaN),
  };
  const form = useForm({ defaultValues });

  function handleSave(values: typeof defaultValues): void {
    editor.save({
      ...values,
      description: values.description.trim() || findIntervalName(values.intervalId),
      odometerMiles: parseNumberInput(values.odometerMiles),
      engineHours: parseNumberInput(values.engineHours),
      costCents: parseCentsInput(values.costCents),
    });
    if (problem) {
      submit({ type: 'resolveTruckProblem', input: { id: problem.id } });
    }
  }

  return (
    <ShopForm
      title={t(entryId ? 'mechanics.log.edit' : 'mechanics.log.add')}
      subtitle={truck && formatTruckName(truck)}
      isMissing={!truck}
      deletion={
        entryId
          ? {
              title: t('mechanics.log.delete'),
              message: t('mechanics.log.deleteMessage'),
              mutation: { type: 'deleteMaintenanceEntry', input: { id: entryId } },
            }
          : undefined
      }
      form={form}
      onSave={handleSave}
    >
      {problem && <Notice tone="primary" text={t('mechanics.log.fixesProblem')} />}
      <SelectField
        name="intervalId"
        label={t('mechanics.service')}
        hint={t('mechanics.log.serviceHint')}
        options={[
          { value: null, label: t('mechanics.log.oneOff') },
          ...intervals.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <TextField
        name="description"
        label={t('mechanics.log.description')}
        kind="multiline"
        placeholder={findIntervalName(form.watch('intervalId'))}
      />
      <MeterFields />
      <FieldRow>
        <DateTimeField name="date" label={t('mechanics.date')} mode="date" />
        <TextField name="costCents" label={t('mechanics.log.cost')} kind="currency" />
      </FieldRow>
    </ShopForm>
  );
}
