import type { PieceEntry, Shift } from './records';
import { needsReview } from './shifts';
import { listFlaggedShifts, type MemberWeek } from './week';

/** From the status that most needs the office's attention to the one that needs none. */
const timeStatuses = ['flagged', 'edited', 'waiting', 'open', 'approved'] as const;
export type TimeStatus = (typeof timeStatuses)[number];

export function getShiftStatus(shift: Shift, now: string): TimeStatus {
  if (shift.approved) {
    return 'approved';
  }
  if (needsReview(shift, now)) {
    return 'flagged';
  }
  if (shift.outAt === null) {
    return 'open';
  }
  return shift.editNote === null ? 'waiting' : 'edited';
}

export function getPieceEntryStatus(entry: PieceEntry): TimeStatus {
  return entry.approved ? 'approved' : 'waiting';
}

/** `null` for a week with no time. */
export function getWeekStatus(
  { shifts, pieceEntries }: MemberWeek,
  now: string,
): TimeStatus | null {
  const statuses = [
    ...shifts.map(shift => getShiftStatus(shift, now)),
    ...pieceEntries.map(getPieceEntryStatus),
  ];
  return timeStatuses.find(status => statuses.includes(status)) ?? null;
}

/** Flagged weeks come first and empty weeks last. Otherwise the order is kept. */
export function sortFlaggedFirst(weeks: readonly MemberWeek[], now: string): MemberWeek[] {
  const isFlagged = (week: MemberWeek): boolean =>
    week.hasOvertimeWithBonus || listFlaggedShifts(week, now).length > 0;
  const isEmpty = (week: MemberWeek): boolean => getWeekStatus(week, now) === null;
  return [
    ...weeks.filter(isFlagged),
    ...weeks.filter(week => !isFlagged(week) && !isEmpty(week)),
    ...weeks.filter(isEmpty),
  ];
}
