import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { parseNumberInput } from '../../domain/numberInput';
import { getRateCents } from '../../domain/time/pieceRules';
import type { PieceKind } from '../../domain/time/records';
import { useRejectedInput } from '../../hooks/useRejectedInput';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord, useRecords } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import { formatNumberInput } from '../../utils/format';
import { sortByText } from '../../utils/sorting';
import { MemberField } from './MemberField';
import { formatRate } from './timeText';

export function NewPieceEntry({ route }: ScreenProps<'NewPieceEntry'>): ReactElement {
  const { jobId, rejectedId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const { memberId } = useActor();
  const today = useToday();
  const canManage = usePermission('time.manage');
  const canReadRates = usePermission('prices.read');
  const job = useRecord('job', jobId);
  const kinds = sortByText(
    useRecords('pieceKind').filter(kind => !kind.archived),
    kind => kind.name,
  );
  const rejectedInput = useRejectedInput<'logPieceWork'>(rejectedId);
  const form = useForm({
    defaultValues: {
      memberId: rejectedInput?.memberId ?? memberId,
      kindId: rejectedInput?.kindId ?? kinds[0]?.id ?? '',
      date: rejectedInput?.date ?? today,
      qty: formatNumberInput(rejectedInput?.qty ?? null),
    },
  });
  const [kindId, date] = useWatch({ control: form.control, name: ['kindId', 'date'] });
  const selectedKind = kinds.find(kind => kind.id === kindId);
  const describeRate = (kind: PieceKind | undefined): string | undefined =>
    kind && canReadRates ? formatRate(getRateCents(kind, date), kind) : undefined;

  return (
    <FormScreen
      title={t('time.piece.log')}
      subtitle={job?.title}
      form={form}
      onSave={values => {
        const id = rejectedInput?.id ?? generateId();
        const input = { ...values, id, jobId, qty: parseNumberInput(values.qty) ?? NaN };
        dispatch(submitMutations([{ type: 'logPieceWork', input }], rejectedId));
      }}
    >
      {canManage && <MemberField />}
      <SelectField
        name="kindId"
        label={t('time.piece.kind')}
        options={kinds.map(kind => ({
          value: kind.id,
          label: kind.name,
          detail: describeRate(kind),
        }))}
        hint={describeRate(selectedKind)}
      />
      <FieldRow>
        <TextField
          name="qty"
          label={t('time.piece.quantity')}
          kind="decimal"
          unit={selectedKind?.unit}
        />
        <DateTimeField name="date" label={t('time.date')} mode="date" />
      </FieldRow>
    </FormScreen>
  );
}
