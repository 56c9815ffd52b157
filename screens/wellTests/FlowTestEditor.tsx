import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatNumber } from '../../domain/format';
import type { FlowTestFields } from '../../domain/wellTests/flowTestRules';
import { countMinutesBetween, roundMinutes } from '../../domain/wellTests/flowTestTimer';
import type { FlowTest } from '../../domain/wellTests/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatNumberValues, parseNumberValues } from './numberValues';

const numberNames = ['staticLevelFt', 'pumpingMinutes'] as const;

function getPumpingMinutes({ startedAt, pumpStoppedAt }: FlowTest): number | null {
  return pumpStoppedAt === null
    ? null
    : roundMinutes(countMinutesBetween(startedAt, pumpStoppedAt));
}

export function FlowTestEditor({ route }: ScreenProps<'FlowTestEditor'>): ReactElement {
  const { wellId = '', flowTestId, rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const test = useRecord('flowTest', flowTestId);
  const well = useRecord('well', test?.wellId ?? wellId);
  const { recordId, initialFields, save } = useRecordEditor<
    FlowTestFields & { pumpingMinutes: number | null }
  >({
    record: test && { ...test, pumpingMinutes: getPumpingMinutes(test) },
    blankFields: { staticLevelFt: null, pumpingMinutes: null, notes: '' },
    rejectedId,
    buildCreate: ({ staticLevelFt, notes }, id) => ({
      type: 'startFlowTest',
      input: { id, wellId, staticLevelFt, notes },
    }),
    buildUpdate: (changes, id) => ({ type: 'updateFlowTest', input: { ...changes, id } }),
  });
  const form = useForm({
    defaultValues: {
      ...formatNumberValues(numberNames, initialFields),
      notes: initialFields.notes,
    },
  });
  const title = t(flowTestId ? 'wellTests.test.editTitle' : 'wellTests.test.newTitle');
  const isStarting = !flowTestId && !rejectedId;
  const openTest = (): void =>
    navigation.dispatch(StackActions.replace('FlowTestDetail', { flowTestId: recordId }));

  if (!well) {
    return <UnavailableScreen title={title} reason="missing" />;
  }
  return (
    <FormScreen
      title={title}
      subtitle={well.name}
      form={form}
      submitTitle={isStarting ? t('wellTests.test.start') : undefined}
      onSave={values =>
        save({ ...parseNumberValues(numberNames, values), notes: values.notes.trim() })
      }
      onSaved={isStarting ? openTest : undefined}
    >
      {isStarting && (
        <Notice tone="primary" icon="stopwatch-outline" text={t('wellTests.test.startHint')} />
      )}
      <TextField
        name="staticLevelFt"
        label={t('wellTests.quantities.staticLevelFt')}
        kind="decimal"
        unit={t('common.units.feet')}
        hint={
          isStarting && well.staticLevelFt !== null
            ? t('wellTests.test.lastStaticLevel', { value: formatNumber(well.staticLevelFt) })
            : undefined
        }
      />
      {initialFields.pumpingMinutes !== null && (
        <TextField
          name="pumpingMinutes"
          label={t('wellTests.results.pumpingTime')}
          kind="decimal"
          unit={t('wellTests.units.minutes')}
        />
      )}
      <TextField
        name="notes"
        label={t('wellTests.notes')}
        kind="multiline"
        hint={t('wellTests.test.notesHint')}
      />
    </FormScreen>
  );
}
