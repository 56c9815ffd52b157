import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { parseCentsInput } from '../../domain/numberInput';
import { getRateCents, type PieceKindFields } from '../../domain/time/pieceRules';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatCentsInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';

export function PieceKindEditor({ route }: ScreenProps<'PieceKindEditor'>): ReactElement {
  const { pieceKindId, rejectedId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const kind = useRecord('pieceKind', pieceKindId);
  const editor = useRecordEditor<PieceKindFields & { archived: boolean }>({
    record: kind && { ...kind, rateCents: getRateCents(kind, today) },
    blankFields: { name: '', unit: t('common.units.feet'), rateCents: NaN, archived: false },
    rejectedId,
    buildCreate: ({ name, unit, rateCents }, id) => ({
      type: 'createPieceKind',
      input: { id, name, unit, rateCents },
    }),
    buildUpdate: (changes, id) => ({ type: 'updatePieceKind', input: { ...changes, id } }),
  });
  const { initialFields } = editor;
  const form = useForm({
    defaultValues: {
      name: initialFields.name,
      unit: initialFields.unit,
      rateCents: formatCentsInput(initialFields.rateCents),
      archived: initialFields.archived,
    },
  });
  return (
    <FormScreen
      title={t(kind ? 'time.rates.editTitle' : 'time.rates.newTitle')}
      form={form}
      onSave={values =>
        editor.save({ ...trimValues(values), rateCents: parseCentsInput(values.rateCents) ?? NaN })
      }
    >
      <TextField
        name="name"
        label={t('time.rates.name')}
        placeholder={t('time.rates.namePlaceholder')}
      />
      <FieldRow>
        <TextField name="rateCents" label={t('time.rates.rate')} kind="currency" />
        <TextField
          name="unit"
          label={t('time.rates.unit')}
          hint={t('time.rates.unitHint')}
          autoCapitalize="none"
          selectTextOnFocus
        />
      </FieldRow>
      {kind && (
        <>
          <Notice tone="neutral" text={t('time.rates.rateHint')} />
          <SwitchField
            name="archived"
            label={t('time.rates.archived')}
            hint={t('time.rates.archivedHint')}
          />
        </>
      )}
    </FormScreen>
  );
}
