import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteMenu } from '../../components/DeleteMenu';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { blankReading } from '../../domain/wellTests/readingRules';
import {
  readingQuantities,
  type ReadingQuantity,
  type WellReadingFields,
} from '../../domain/wellTests/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatNumberValues, parseNumberValues } from './numberValues';
import { useDeleteAndGoBack } from './useDeleteAndGoBack';
import { getQuantityUnit } from './wellTestText';

function QuantityField({ name }: { name: ReadingQuantity }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={t(`wellTests.quantities.${name}`)}
      kind="decimal"
      unit={getQuantityUnit(name)}
    />
  );
}

export function WellReadingEditor({ route }: ScreenProps<'WellReadingEditor'>): ReactElement {
  const { wellId = '', readingId, prefill, rejectedId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const deleteAndGoBack = useDeleteAndGoBack();
  const reading = useRecord('wellReading', readingId);
  const well = useRecord('well', reading?.wellId ?? wellId);
  const { initialFields, save } = useRecordEditor<WellReadingFields>({
    record: reading,
    blankFields: { ...blankReading, date: today, ...prefill },
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createWellReading', input: { ...fields, id, wellId } }),
    buildUpdate: (changes, id) => ({ type: 'updateWellReading', input: { ...changes, id } }),
  });
  const form = useForm({
    defaultValues: {
      ...formatNumberValues(readingQuantities, initialFields),
      date: initialFields.date,
      notes: initialFields.notes,
    },
  });
  const title = t(readingId ? 'wellTests.readings.editTitle' : 'wellTests.readings.newTitle');

  if (!well) {
    return <UnavailableScreen title={title} reason="missing" />;
  }
  return (
    <FormScreen
      title={title}
      subtitle={well.name}
      actions={
        reading && (
          <DeleteMenu
            title={title}
            actionTitle={t('wellTests.readings.delete')}
            message={t('wellTests.readings.deleteMessage')}
            onDelete={() =>
              deleteAndGoBack({ type: 'deleteWellReading', input: { id: reading.id } })
            }
          />
        )
      }
      form={form}
      onSave={values =>
        save({
          ...parseNumberValues(readingQuantities, values),
          date: values.date,
          notes: values.notes.trim(),
        })
      }
    >
      <DateTimeField name="date" label={t('wellTests.readings.date')} mode="date" />
      <FieldRow>
        <QuantityField name="staticLevelFt" />
        <QuantityField name="pumpingLevelFt" />
      </FieldRow>
      <AppText variant="secondary">{t('wellTests.readings.levelHint')}</AppText>
      <FieldRow>
        <QuantityField name="flowGpm" />
        <QuantityField name="amps" />
      </FieldRow>
      <FieldRow>
        <QuantityField name="volts" />
        <QuantityField name="insulationMegohms" />
      </FieldRow>
      <TextField name="notes" label={t('wellTests.notes')} kind="multiline" />
    </FormScreen>
  );
}
