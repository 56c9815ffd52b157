/**
 * Clock events of one member can arrive late and out of order, from a phone and a kiosk.
 * These steps fit each event into the member's shifts so that no time is lost or counted twice.
 * They check no permission, and repeating an event changes nothing.
 */
import { DomainError } from '../errors';
import { putRecord, type RecordChange } from '../records';
import { findRecords, type RuleSteps } from '../rule';
import { assertValid } from '../validation';
import type { Shift } from './records';
import { buildShift, checkYear, normalizeInstant, sortShifts } from './shifts';

export interface ClockEvent {
  memberId: string;
  shiftId: string;
  /** The instant of the event on the device. */
  at: string;
  source: 'phone' | 'kiosk';
  /** Flags the shift for the office, because the event was handed in after deactivation. */
  isFromDeactivatedMember?: boolean;
}

/** False for a shift that the office cancelled by setting its end to its start. */
function hasDuration(shift: Shift): boolean {
  return shift.outAt !== shift.inAt;
}

function parseEventTime({ at }: ClockEvent): string {
  assertValid({ at: checkYear(at) });
  return normalizeInstant(at);
}

/**
 * Opens a shift. When the member has two clock-ins with no clock-out between them, the earlier
 * shift ends where the later one starts, and is flagged.
 */
export function* recordClockIn(event: ClockEvent): RuleSteps<RecordChange[]> {
  const { memberId, shiftId, source, isFromDeactivatedMember = false } = event;
  const inAt = parseEventTime(event);
  const [existingShift] = yield* findRecords('shift', 'id', shiftId);
  if (existingShift) {
    if (existingShift.memberId !== memberId) {
      throw new DomainError('already_exists');
    }
    return [];
  }

  const shift = buildShift({ id: shiftId, memberId, inAt, source, isFromDeactivatedMember });
  const shifts = sortShifts(yield* findRecords('shift', 'memberId', memberId));
  const runningShift = shifts.find(
    other => other.inAt <= inAt && (other.outAt === null || inAt < other.outAt),
  );
  if (runningShift) {
    const { outAt, hasSecondClockIn } = runningShift;
    // The running shift closes first, because the unique index allows one open shift at a time.
    return [
      putRecord('shift', { ...runningShift, outAt: inAt, hasSecondClockIn: true, approved: false }),
      putRecord('shift', { ...shift, outAt, hasSecondClockIn }),
    ];
  }
  const nextShift = shifts.find(other => other.inAt > inAt && hasDuration(other));
  return [
    putRecord(
      'shift',
      nextShift ? { ...shift, outAt: nextShift.inAt, hasSecondClockIn: true } : shift,
    ),
  ];
}

/** The fields that a clock-out at `at` gives `shift`. */
function resolveShiftEnd(shift: Shift, at: string): Partial<Shift> {
  if (at < shift.inAt) {
    // The clocks of two devices disagree.
    return { outAt: shift.outAt ?? shift.inAt, otherOutAt: at };
  }
  if (shift.outAt === null) {
    return { outAt: at };
  }
  if (shift.editNote !== null) {
    return { otherOutAt: at };
  }
  if (shift.hasSecondClockIn) {
    // The clock-out that seemed to be missing between two clock-ins has arrived.
    return { outAt: at, hasSecondClockIn: false };
  }
  return at > shift.outAt ? { outAt: at, otherOutAt: shift.outAt } : { otherOutAt: at };
}

/**
 * Ends the named shift, or the member's later shift if one had started by then. Of two clock-outs
 * the later counts, unless the office has set the times, and the other is kept and flagged.
 */
export function* recordClockOut(event: ClockEvent): RuleSteps<RecordChange[]> {
  const at = parseEventTime(event);
  const shifts = sortShifts(yield* findRecords('shift', 'memberId', event.memberId));
  const namedShift = shifts.find(other => other.id === event.shiftId);
  if (!namedShift) {
    throw new DomainError('not_found');
  }
  const laterShifts = shifts.slice(shifts.indexOf(namedShift) + 1);
  const shift =
    laterShifts.filter(other => other.inAt < at && hasDuration(other)).pop() ?? namedShift;
  if (at === shift.outAt || at === shift.otherOutAt) {
    return [];
  }
  return [
    putRecord('shift', {
      ...shift,
      ...resolveShiftEnd(shift, at),
      approved: false,
      isFromDeactivatedMember:
        shift.isFromDeactivatedMember || Boolean(event.isFromDeactivatedMember),
    }),
  ];
}
