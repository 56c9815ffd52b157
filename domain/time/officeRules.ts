import { DomainError } from '../errors';
import { putRecord, type RecordChange } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Rule,
  type RuleContext,
  type RuleSteps,
} from '../rule';
import { toEpochMinute, type ShiftTimes } from '../timesheet';
import { assertValid, checkNumber, checkText, type Violation } from '../validation';
import type { PieceEntry, Shift } from './records';
import { buildShift, checkYear, normalizeInstant } from './shifts';

interface ShiftEditFields {
  inAt: string;
  outAt: string;
  note: string;
}

/** Names each record with the values that the approver saw. */
export interface TimeApproval {
  shifts: Pick<Shift, 'id' | 'inAt' | 'outAt'>[];
  pieceEntries: Pick<PieceEntry, 'id' | 'qty'>[];
}

export function checkEditNote(note: string): Violation | null {
  return checkText(note, { required: true, maxLength: 500 });
}

function checkPastInstant(instant: string | undefined, now: string): Violation | null {
  if (instant === undefined) {
    return null;
  }
  return toEpochMinute(instant) > toEpochMinute(now)
    ? { code: 'time_in_future' }
    : checkYear(instant);
}

function validateEdit(edit: Partial<ShiftEditFields>, shift: Shift, now: string): void {
  const isReversed = shift.outAt !== null && shift.outAt < shift.inAt;
  assertValid({
    inAt: checkPastInstant(edit.inAt, now),
    outAt: isReversed ? { code: 'before_clock_in' } : checkPastInstant(edit.outAt, now),
    note: checkEditNote(edit.note ?? ''),
  });
}

function isOverlapping(first: ShiftTimes, second: ShiftTimes): boolean {
  const getEndMinute = ({ outAt }: ShiftTimes): number =>
    outAt === null ? Infinity : toEpochMinute(outAt);
  return (
    Math.max(toEpochMinute(first.inAt), toEpochMinute(second.inAt)) <
    Math.min(getEndMinute(first), getEndMinute(second))
  );
}

function* saveEditedShift(
  edit: { id: string; note: string; previous: Shift | null },
  shift: Shift,
  context: RuleContext,
): RuleSteps<RecordChange[]> {
  const { id, note, previous } = edit;
  yield* requireUnusedId('shiftEdit', id);
  const shifts = yield* findRecords('shift', 'memberId', shift.memberId);
  if (shifts.some(other => other.id !== shift.id && isOverlapping(other, shift))) {
    throw new DomainError('shift_overlap');
  }
  return [
    putRecord('shift', { ...shift, approved: false, editNote: note }),
    putRecord('shiftEdit', {
      id,
      shiftId: shift.id,
      memberId: shift.memberId,
      authorId: context.memberId,
      editedAt: context.occurredAt,
      note,
      previousInAt: previous?.inAt ?? null,
      previousOutAt: previous?.outAt ?? null,
      inAt: shift.inAt,
      outAt: shift.outAt,
    }),
  ];
}

const addShift: Rule<{ id: string; memberId: string } & ShiftEditFields> = {
  permission: 'time.manage',
  *apply(input, context) {
    const { id, memberId, note } = input;
    const inAt = normalizeInstant(input.inAt);
    const outAt = normalizeInstant(input.outAt);
    const shift = buildShift({ id, memberId, inAt, outAt, source: 'office' });
    validateEdit(input, shift, context.occurredAt);
    yield* requireRecord('member', memberId);
    yield* requireUnusedId('shift', id);
    return yield* saveEditedShift({ id, note, previous: null }, shift, context);
  },
};

const editShift: Rule<{ id: string; editId: string; note: string } & Partial<ShiftEditFields>> = {
  permission: 'time.manage',
  *apply(input, context) {
    const previous = yield* requireRecord('shift', input.id);
    const shift = {
      ...previous,
      inAt: input.inAt ? normalizeInstant(input.inAt) : previous.inAt,
      outAt: input.outAt ? normalizeInstant(input.outAt) : previous.outAt,
    };
    validateEdit(input, shift, context.occurredAt);
    return yield* saveEditedShift({ id: input.editId, note: input.note, previous }, shift, context);
  },
};

const approveTime: Rule<TimeApproval> = {
  permission: 'time.manage',
  *apply({ shifts, pieceEntries }) {
    const changes: RecordChange[] = [];
    for (const { id, inAt, outAt } of shifts) {
      const shift = yield* requireRecord('shift', id);
      if (shift.outAt === null || outAt === null) {
        throw new DomainError('shift_open');
      }
      if (shift.inAt !== normalizeInstant(inAt) || shift.outAt !== normalizeInstant(outAt)) {
        throw new DomainError('time_changed');
      }
      changes.push(putRecord('shift', { ...shift, approved: true }));
    }
    for (const { id, qty } of pieceEntries) {
      const entry = yield* requireRecord('pieceEntry', id);
      if (entry.qty !== qty) {
        throw new DomainError('time_changed');
      }
      changes.push(putRecord('pieceEntry', { ...entry, approved: true }));
    }
    return changes;
  },
};

const setWeekStartDay: Rule<{ weekStartDay: number }> = {
  permission: 'time.manage',
  *apply({ weekStartDay }, { companyId }) {
    assertValid({ weekStartDay: checkNumber(weekStartDay, { min: 0, max: 6, decimalPlaces: 0 }) });
    return [putRecord('timeSettings', { id: companyId, weekStartDay })];
  },
};

export const officeRules = { addShift, editShift, approveTime, setWeekStartDay };
