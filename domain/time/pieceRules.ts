import { checkAmountCents } from '../billing/documents';
import type { CalendarDate } from '../calendar';
import { findToday } from '../company/today';
import { DomainError } from '../errors';
import { hasPermission } from '../permissions';
import { putRecord } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule, type RuleContext } from '../rule';
import { assertValid, checkNumber, checkText } from '../validation';
import { checkEditNote } from './officeRules';
import { canAccessTimeOf, type PieceEntry, type PieceKind } from './records';
import { checkYear } from './shifts';

export interface PieceKindFields {
  name: string;
  unit: string;
  rateCents: number;
}

const maxRateCents = 1_000_000;
const qtyConstraints = { max: 100_000, decimalPlaces: 3 };

/** A date before the kind was defined takes its first rate. A role that sees no rates gets 0. */
export function getRateCents({ rates }: PieceKind, date: CalendarDate): number {
  const rate = rates.filter(({ startDate }) => startDate <= date).pop() ?? rates[0];
  return rate?.rateCents ?? 0;
}

function validateKind({ name, unit, rateCents }: PieceKindFields): void {
  assertValid({
    name: checkText(name, { required: true, maxLength: 60 }),
    unit: checkText(unit, { required: true, maxLength: 20 }),
    rateCents: checkAmountCents(rateCents, maxRateCents),
  });
}

const createPieceKind: Rule<{ id: string } & PieceKindFields> = {
  permission: 'prices.edit',
  *apply(input, context) {
    const { id, name, unit, rateCents } = input;
    validateKind(input);
    yield* requireUnusedId('pieceKind', id);
    const rates = [{ startDate: yield* findToday(context), rateCents }];
    return [putRecord('pieceKind', { id, name, unit, rates, archived: false })];
  },
};

/** A new rate starts on the day of the change. */
const updatePieceKind: Rule<Patch<PieceKindFields & { archived: boolean }>> = {
  permission: 'prices.edit',
  *apply({ rateCents: newRateCents, ...patch }, context) {
    const kind = { ...(yield* requireRecord('pieceKind', patch.id)), ...patch };
    const today = yield* findToday(context);
    const rateCents = newRateCents ?? getRateCents(kind, today);
    validateKind({ ...kind, rateCents });
    if (rateCents === getRateCents(kind, today)) {
      return [putRecord('pieceKind', kind)];
    }
    const rates = [
      ...kind.rates.filter(({ startDate }) => startDate < today),
      { startDate: today, rateCents },
      ...kind.rates.filter(({ startDate }) => startDate > today),
    ];
    return [putRecord('pieceKind', { ...kind, rates })];
  },
};

/** The office can log for another member by giving `memberId`. */
const logPieceWork: Rule<
  Pick<PieceEntry, 'id' | 'jobId' | 'kindId' | 'date' | 'qty'> & { memberId?: string }
> = {
  permission: 'time.log',
  *apply({ id, jobId, kindId, date, qty, ...input }, context) {
    const memberId = input.memberId ?? context.memberId;
    if (!canAccessTimeOf(memberId, context)) {
      throw new DomainError('forbidden');
    }
    assertValid({
      qty: checkNumber(qty, { ...qtyConstraints, above: 0 }),
      date: date > (yield* findToday(context)) ? { code: 'work_date_in_future' } : checkYear(date),
    });
    yield* requireUnusedId('pieceEntry', id);
    yield* requireRecord('member', memberId);
    yield* requireRecord('job', jobId);
    const kind = yield* requireRecord('pieceKind', kindId);
    if (kind.archived) {
      throw new DomainError('piece_kind_archived');
    }
    const rateCents = getRateCents(kind, date);
    return [
      putRecord('pieceEntry', {
        id,
        memberId,
        jobId,
        kindId,
        date,
        qty,
        rateCents,
        approved: false,
      }),
    ];
  },
};

export function canEditPieceEntry(entry: PieceEntry, role: RuleContext['role']): boolean {
  return !entry.approved || hasPermission(role, 'time.manage');
}

/** Time records are never deleted, so an entry that was a mistake gets a quantity of 0. */
const editPieceEntry: Rule<{ id: string; editId: string; qty: number; note: string }> = {
  permission: 'time.log',
  *apply({ id, editId, qty, note }, context) {
    const entry = yield* requireRecord('pieceEntry', id);
    if (!canAccessTimeOf(entry.memberId, context)) {
      throw new DomainError('not_found');
    }
    if (!canEditPieceEntry(entry, context.role)) {
      throw new DomainError('piece_entry_approved');
    }
    assertValid({
      qty: checkNumber(qty, { ...qtyConstraints, min: 0 }),
      note: checkEditNote(note),
    });
    yield* requireUnusedId('pieceEdit', editId);
    return [
      putRecord('pieceEntry', { ...entry, qty, approved: false }),
      putRecord('pieceEdit', {
        id: editId,
        pieceEntryId: id,
        memberId: entry.memberId,
        authorId: context.memberId,
        editedAt: context.occurredAt,
        note,
        previousQty: entry.qty,
        qty,
      }),
    ];
  },
};

export const pieceRules = { createPieceKind, updatePieceKind, logPieceWork, editPieceEntry };
