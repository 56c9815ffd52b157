import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteMenu } from '../../components/DeleteMenu';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatNumber } from '../../domain/format';
import type { MeasurementInput } from '../../domain/wellTests/flowMeasurementRules';
import { listPhaseMeasurements } from '../../domain/wellTests/flowTestResults';
import {
  getFlowTestStatus,
  getPhaseMinutes,
  roundMinutes,
} from '../../domain/wellTests/flowTestTimer';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { formatNumberValues, parseNumberValues } from './numberValues';
import { useDeleteAndGoBack } from './useDeleteAndGoBack';

const numberNames = ['levelFt', 'flowGpm', 'elapsedMinutes'] as const;

export function FlowMeasurementEditor({
  route,
}: ScreenProps<'FlowMeasurementEditor'>): ReactElement {
  const { measurementId, rejectedId } = route.params;
  const { t } = useTranslation();
  const deleteAndGoBack = useDeleteAndGoBack();
  const measurement = useRecord('flowMeasurement', measurementId);
  const { flowTestId = '', phase = 'pumping' } = measurement ?? route.params;
  const test = useRecord('flowTest', flowTestId);
  const measurements = useRecordsBy('flowMeasurement', 'flowTestId', flowTestId);
  const isLive = !measurementId && test !== undefined && getFlowTestStatus(test) === phase;
  const previous = isLive ? listPhaseMeasurements(measurements, phase).at(-1) : undefined;
  const { initialFields, save } = useRecordEditor<MeasurementInput>({
    record: measurement,
    blankFields: {
      levelFt: null,
      flowGpm: null,
      elapsedMinutes: isLive
        ? roundMinutes(getPhaseMinutes(test, phase, new Date().toISOString()))
        : null,
    },
    rejectedId,
    buildCreate: (fields, id) => ({
      type: 'createFlowMeasurement',
      input: { ...fields, id, flowTestId, phase },
    }),
    buildUpdate: (changes, id) => ({ type: 'updateFlowMeasurement', input: { ...changes, id } }),
  });
  const form = useForm({ defaultValues: formatNumberValues(numberNames, initialFields) });
  const title = t(
    measurementId
      ? 'wellTests.measurements.editTitle'
      : `wellTests.measurements.newTitles.${phase}`,
  );
  const formatHint = (value: number | null | undefined): string | undefined =>
    typeof value === 'number'
      ? t('wellTests.measurements.previous', { value: formatNumber(value) })
      : undefined;

  if (!test) {
    return <UnavailableScreen title={title} reason="missing" />;
  }
  return (
    <FormScreen
      title={title}
      subtitle={t('wellTests.readings.static', {
        value: t('common.feet', { value: formatNumber(test.staticLevelFt) }),
      })}
      actions={
        measurement && (
          <DeleteMenu
            title={title}
            actionTitle={t('wellTests.measurements.delete')}
            message={t('wellTests.measurements.deleteMessage')}
            onDelete={() =>
              deleteAndGoBack({ type: 'deleteFlowMeasurement', input: { id: measurement.id } })
            }
          />
        )
      }
      form={form}
      onSave={values => save(parseNumberValues(numberNames, values))}
    >
      <FieldRow>
        <TextField
          name="levelFt"
          label={t('wellTests.measurements.level')}
          kind="decimal"
          unit={t('common.units.feet')}
          hint={formatHint(previous?.levelFt)}
          autoFocus={isLive}
        />
        {phase === 'pumping' && (
          <TextField
            name="flowGpm"
            label={t('wellTests.quantities.flowGpm')}
            kind="decimal"
            unit={t('common.units.gpm')}
            hint={formatHint(previous?.flowGpm)}
          />
        )}
      </FieldRow>
      <TextField
        name="elapsedMinutes"
        label={t('wellTests.measurements.elapsed')}
        kind="decimal"
        unit={t('wellTests.units.minutes')}
        hint={t(`wellTests.test.timerCaptions.${phase}`)}
        selectTextOnFocus
      />
    </FormScreen>
  );
}
