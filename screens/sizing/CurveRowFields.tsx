import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getFlowRange } from '../../domain/pumps/companyCurves';
import {
  canDrawCurve,
  listCurvePoints,
  maxCurvePointCount,
} from '../../domain/pumps/curveValidation';
import { CurveChart } from './CurveChart';
import { blankCurveRow, parseCurveValues, type CurveValues } from './curveValues';

const entryModes = ['points', 'depths'] as const;

/** The rows of a curve, with a chart that follows them. A row that is left blank is dropped. */
export function CurveRowFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<CurveValues>();
  const { fields, append } = useFieldArray({ control, name: 'curve' });
  const values = useWatch({ control }) as CurveValues;
  const { entryMode } = values;
  const curve = listCurvePoints(parseCurveValues(values).curve);

  function handleModeChange(mode: CurveValues['entryMode']): void {
    setValue('entryMode', mode, { shouldDirty: true });
    clearErrors();
  }

  return (
    <Section title={t('sizing.curves.curve')}>
      <SegmentedControl
        options={entryModes.map(value => ({ value, label: t(`sizing.curves.${value}.title`) }))}
        value={entryMode}
        onChange={handleModeChange}
      />
      <AppText variant="secondary">{t(`sizing.curves.${entryMode}.hint`)}</AppText>
      {entryMode === 'depths' && (
        <TextField
          name="tablePsi"
          label={t('sizing.curves.tablePsi')}
          kind="integer"
          unit={t('common.units.psi')}
        />
      )}
      {fields.map(({ id }, index) => (
        <FieldRow key={id}>
          <TextField
            name={`curve.${index}.gpm`}
            label={t('sizing.curves.rowFlow', { number: index + 1 })}
            kind="decimal"
            unit={t('common.units.gpm')}
          />
          <TextField
            name={`curve.${index}.headFt`}
            label={t(`sizing.curves.${entryMode}.rowFeet`, { number: index + 1 })}
            kind="decimal"
            unit={t('common.units.feet')}
          />
        </FieldRow>
      ))}
      {fields.length < maxCurvePointCount && (
        <ActionButton
          title={t('sizing.curves.addPoint')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => append(blankCurveRow)}
        />
      )}
      <Card>
        {canDrawCurve(curve) ? (
          <CurveChart
            pump={{
              model: values.model,
              curve,
              ...getFlowRange({ curve, minGpm: null, maxGpm: null }),
            }}
          />
        ) : (
          <AppText color="muted">{t('sizing.curves.chartEmpty')}</AppText>
        )}
      </Card>
    </Section>
  );
}
