import { Fragment, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { toCalendarDate, type CalendarDate, type WallTime } from '../../domain/calendar';
import { DomainError } from '../../domain/errors';
import { joinDetails } from '../../domain/format';
import type { Mutation } from '../../domain/mutations';
import type { Shift } from '../../domain/time/records';
import { resolveShiftTimes, toWallTimes } from '../../domain/time/wallTimes';
import { countMinutes, type ShiftTimes } from '../../domain/timesheet';
import { useRejectedInput } from '../../hooks/useRejectedInput';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { MemberField } from './MemberField';
import { formatDuration, formatWorkDay } from './timeText';

/** The times have the names of the mutation's fields, so that its errors appear beside them. */
interface ShiftValues {
  memberId: string;
  date: CalendarDate;
  inAt: WallTime;
  outAt: WallTime | null;
  note: string;
}

const defaultTimes = { start: '07:00', end: '15:30' };

function buildAddition(
  id: string,
  { memberId, note }: ShiftValues,
  { inAt, outAt }: ShiftTimes,
): Mutation {
  if (memberId === '' || outAt === null) {
    throw new DomainError('invalid_input', [
      { field: memberId === '' ? 'memberId' : 'outAt', code: 'required' },
    ]);
  }
  return { type: 'addShift', input: { id, memberId, inAt, outAt, note: note.trim() } };
}

function buildEdit(
  editId: string,
  original: Shift,
  note: string,
  { inAt, outAt }: ShiftTimes,
): Mutation {
  return {
    type: 'editShift',
    input: {
      id: original.id,
      editId,
      note: note.trim(),
      ...(inAt !== original.inAt && { inAt }),
      ...(outAt !== null && outAt !== original.outAt && { outAt }),
    },
  };
}

function LengthNotice({ inAt, outAt }: ShiftTimes): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  if (outAt === null) {
    return null;
  }
  const text = joinDetails(
    t('time.hours', { duration: formatDuration(countMinutes(inAt, outAt)) }),
    t('time.shift.endsOn', { date: formatWorkDay(toCalendarDate(outAt, timeZone)) }),
  );
  return <Notice tone="primary" icon="time-outline" text={text} />;
}

export function ShiftEditor({ route }: ScreenProps<'ShiftEditor'>): ReactElement {
  const { shiftId, rejectedId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const { timeZone } = useCompany();
  const today = useToday();
  const rejectedInput = useRejectedInput<'addShift' | 'editShift'>(rejectedId);
  // Compared with the shift as it was opened, so that a clock-out that arrives meanwhile is kept.
  const [original] = useState(useRecord('shift', shiftId));
  const member = useRecord('member', original?.memberId);
  const inAt = rejectedInput?.inAt ?? original?.inAt;
  const initialTimes = inAt
    ? toWallTimes({ inAt, outAt: rejectedInput?.outAt ?? original?.outAt ?? null }, timeZone)
    : { date: route.params.date ?? today, ...defaultTimes };
  const form = useForm<ShiftValues>({
    defaultValues: {
      memberId: route.params.memberId ?? '',
      date: initialTimes.date,
      inAt: initialTimes.start,
      outAt: initialTimes.end,
      note: rejectedInput?.note ?? '',
    },
  });
  const [date, start, end] = useWatch({ control: form.control, name: ['date', 'inAt', 'outAt'] });
  const times = resolveShiftTimes({ date, start, end }, timeZone, original);
  const isOpenShift = original?.outAt === null;
  // The end of an open shift has a clear button, which does not fit in half of a row.
  const TimeFieldGroup = isOpenShift ? Fragment : FieldRow;

  function handleSave(values: ShiftValues): void {
    const mutation = original
      ? buildEdit(generateId(), original, values.note, times)
      : buildAddition(rejectedInput?.id ?? generateId(), values, times);
    dispatch(submitMutations([mutation], rejectedId));
  }

  return (
    <FormScreen
      title={t(original ? 'time.shift.edit' : 'time.shift.add')}
      subtitle={member?.name}
      form={form}
      onSave={handleSave}
    >
      {!original && <MemberField />}
      <DateTimeField name="date" label={t('time.date')} mode="date" />
      <TimeFieldGroup>
        <DateTimeField name="inAt" label={t('time.shift.start')} mode="time" />
        <DateTimeField
          name="outAt"
          label={t('time.shift.end')}
          mode="time"
          emptyText={isOpenShift ? t('time.shift.stillOpen') : undefined}
        />
      </TimeFieldGroup>
      <LengthNotice {...times} />
      <TextField
        name="note"
        label={t('time.reason')}
        kind="multiline"
        hint={t('time.shift.reasonHint')}
      />
      {original && <Notice tone="neutral" text={t('time.shift.cancelHint')} />}
    </FormScreen>
  );
}
