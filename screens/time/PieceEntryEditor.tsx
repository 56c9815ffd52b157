import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { parseNumberInput } from '../../domain/numberInput';
import { useRejectedInput } from '../../hooks/useRejectedInput';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { formatNumberInput } from '../../utils/format';

export function PieceEntryEditor({ route }: ScreenProps<'PieceEntryEditor'>): ReactElement {
  const { pieceEntryId, rejectedId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const entry = useRecord('pieceEntry', pieceEntryId);
  const kind = useRecord('pieceKind', entry?.kindId);
  const rejectedInput = useRejectedInput<'editPieceEntry'>(rejectedId);
  const form = useForm({
    defaultValues: {
      qty: formatNumberInput(rejectedInput?.qty ?? entry?.qty ?? null),
      note: rejectedInput?.note ?? '',
    },
  });

  function handleSave({ qty, note }: { qty: string; note: string }): void {
    const input = {
      id: pieceEntryId,
      editId: generateId(),
      qty: parseNumberInput(qty) ?? NaN,
      note: note.trim(),
    };
    dispatch(submitMutations([{ type: 'editPieceEntry', input }], rejectedId));
  }

  return (
    <FormScreen title={t('time.piece.edit')} subtitle={kind?.name} form={form} onSave={handleSave}>
      <TextField
        name="qty"
        label={t('time.piece.quantity')}
        kind="decimal"
        unit={kind?.unit}
        hint={t('time.piece.cancelHint')}
        selectTextOnFocus
      />
      <TextField name="note" label={t('time.reason')} kind="multiline" />
    </FormScreen>
  );
}
