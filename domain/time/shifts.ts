import { countMinutes } from '../timesheet';
import type { Violation } from '../validation';
import type { Shift } from './records';

export type ShiftFlag = 'long' | 'secondClockIn' | 'secondClockOut' | 'deactivatedMember';

const longShiftMinutes = 16 * 60;

export function buildShift(
  fields: Pick<Shift, 'id' | 'memberId' | 'inAt' | 'source'> & Partial<Shift>,
): Shift {
  return {
    outAt: null,
    inLat: null,
    inLng: null,
    outLat: null,
    outLng: null,
    approved: false,
    editNote: null,
    hasSecondClockIn: false,
    otherOutAt: null,
    isFromDeactivatedMember: false,
    ...fields,
  };
}

/** Stored instants have one format, so that they compare as text. */
export function normalizeInstant(instant: string): string {
  return new Date(instant).toISOString();
}

/** Refuses years outside 1970 to 2099, which no device clock in use reports. */
export function checkYear(instantOrDate: string): Violation | null {
  return instantOrDate >= '1970' && instantOrDate < '2100' ? null : { code: 'invalid' };
}

function getEndMs({ outAt }: Shift): number {
  return outAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(outAt);
}

/** Oldest first. Of two shifts with one start, the one that ends later comes last. */
export function sortShifts(shifts: readonly Shift[]): Shift[] {
  return [...shifts].sort(
    (first, second) =>
      Date.parse(first.inAt) - Date.parse(second.inAt) || getEndMs(first) - getEndMs(second),
  );
}

/** An open shift counts up to `now`. */
export function countShiftMinutes({ inAt, outAt }: Shift, now: string): number {
  return countMinutes(inAt, outAt ?? now);
}

export function listShiftFlags(shift: Shift, now: string): ShiftFlag[] {
  const conditionsByFlag: Record<ShiftFlag, boolean> = {
    long: countShiftMinutes(shift, now) > longShiftMinutes,
    secondClockIn: shift.hasSecondClockIn,
    secondClockOut: shift.otherOutAt !== null,
    deactivatedMember: shift.isFromDeactivatedMember,
  };
  return (Object.keys(conditionsByFlag) as ShiftFlag[]).filter(flag => conditionsByFlag[flag]);
}

/** Approving a shift is what resolves its flags. */
export function needsReview(shift: Shift, now: string): boolean {
  return !shift.approved && listShiftFlags(shift, now).length > 0;
}
