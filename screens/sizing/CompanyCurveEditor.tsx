import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { checkCompanyCurve } from '../../domain/pumps/companyCurves';
import { listCurvePoints } from '../../domain/pumps/curveValidation';
import { assertValid } from '../../domain/validation';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { showSuccessToast } from '../../utils/toasts';
import { CurveRowFields } from './CurveRowFields';
import {
  blankCurveFields,
  buildCurveValues,
  parseCurveValues,
  type CurveFields,
  type CurveValues,
} from './curveValues';

export function CompanyCurveEditor({ route }: ScreenProps<'CompanyCurveEditor'>): ReactElement {
  const { curveId, rejectedId } = route.params;
  const { t } = useTranslation();
  const companyCurve = useRecord('companyCurve', curveId);
  const editor = useRecordEditor<CurveFields>({
    record: companyCurve,
    blankFields: blankCurveFields,
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createCompanyCurve', input: { ...fields, id } }),
    buildUpdate: (changes, id) => ({ type: 'updateCompanyCurve', input: { ...changes, id } }),
  });
  const form = useForm({ defaultValues: buildCurveValues(editor.initialFields) });
  const gpm = t('common.units.gpm');

  function handleSave(values: CurveValues): void {
    const draft = parseCurveValues(values);
    // Checked before the rows are sorted and the blank ones dropped, so each error finds its row.
    assertValid(checkCompanyCurve(draft));
    const curve = listCurvePoints(draft.curve);
    const initialCurve = editor.initialFields.curve;
    const isCurveChanged =
      JSON.stringify(curve, ['gpm', 'headFt']) !== JSON.stringify(initialCurve, ['gpm', 'headFt']);
    editor.save({ ...draft, curve: isCurveChanged ? curve : initialCurve } as CurveFields);
    showSuccessToast(t('sizing.curves.saved'));
  }

  if (curveId && !companyCurve) {
    return <UnavailableScreen title={t('sizing.curves.edit')} reason="missing" />;
  }
  return (
    <FormScreen
      title={t(curveId ? 'sizing.curves.edit' : 'sizing.curves.newTitle')}
      form={form}
      onSave={handleSave}
    >
      <FieldRow>
        <TextField name="brand" label={t('sizing.curves.brand')} kind="name" />
        <TextField name="model" label={t('sizing.curves.model')} kind="identifier" />
      </FieldRow>
      <FieldRow>
        <TextField
          name="hp"
          label={t('sizing.curves.hp')}
          kind="signedOrFraction"
          unit={t('common.units.hp')}
        />
        <TextField
          name="diameterIn"
          label={t('sizing.curves.diameter')}
          kind="signedOrFraction"
          unit={t('common.units.inches')}
        />
      </FieldRow>
      <CurveRowFields />
      <Section title={t('sizing.curves.optional')}>
        <FieldRow>
          <TextField name="minGpm" label={t('sizing.curves.minGpm')} kind="decimal" unit={gpm} />
          <TextField name="maxGpm" label={t('sizing.curves.maxGpm')} kind="decimal" unit={gpm} />
        </FieldRow>
        <TextField name="source" label={t('sizing.curves.source')} />
      </Section>
    </FormScreen>
  );
}
