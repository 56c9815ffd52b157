import type { CalendarDate } from '../calendar';
import { hasPermission, type Actor } from '../permissions';
import type { VisibilityTable } from '../visibility';

export const shiftSources = ['phone', 'kiosk', 'office'] as const;
export type ShiftSource = (typeof shiftSources)[number];

export interface Shift {
  id: string;
  memberId: string;
  inAt: string;
  /** `null` while the shift is open. A member has at most one open shift. */
  outAt: string | null;
  source: ShiftSource;
  inLat: number | null;
  inLng: number | null;
  outLat: number | null;
  outLng: number | null;
  approved: boolean;
  /** The reason for the latest edit. */
  editNote: string | null;
  /** The member clocked in again with no clock-out, so this shift ends where the next starts. */
  hasSecondClockIn: boolean;
  /** A clock-out time that differs from `outAt`, kept for the office to review. */
  otherOutAt: string | null;
  /** A clock event of this shift arrived after the member was deactivated. */
  isFromDeactivatedMember: boolean;
}

export interface TimeEdit {
  id: string;
  /** The member whose time was edited. */
  memberId: string;
  authorId: string;
  editedAt: string;
  note: string;
}

export interface ShiftEdit extends TimeEdit {
  shiftId: string;
  /** `null` when the edit added the shift. */
  previousInAt: string | null;
  previousOutAt: string | null;
  inAt: string;
  outAt: string | null;
}

export interface PieceRate {
  startDate: CalendarDate;
  rateCents: number;
}

export interface PieceKind {
  id: string;
  name: string;
  unit: string;
  /** Oldest first. */
  rates: PieceRate[];
  archived: boolean;
}

export interface PieceEntry {
  id: string;
  memberId: string;
  jobId: string;
  kindId: string;
  date: CalendarDate;
  qty: number;
  /** The rate of the kind on `date`, copied when the entry was logged. */
  rateCents: number;
  approved: boolean;
}

export interface PieceEdit extends TimeEdit {
  pieceEntryId: string;
  previousQty: number;
  qty: number;
}

/** Its ID is the company's. It exists once the office has changed a setting. */
export interface TimeSettings {
  id: string;
  /** Sunday is 0. */
  weekStartDay: number;
}

export const defaultWeekStartDay = 1;

export interface TimeRecords {
  shift: Shift;
  shiftEdit: ShiftEdit;
  pieceKind: PieceKind;
  pieceEntry: PieceEntry;
  pieceEdit: PieceEdit;
  timeSettings: TimeSettings;
}

export function canAccessTimeOf(memberId: string, actor: Actor): boolean {
  return memberId === actor.memberId || hasPermission(actor.role, 'time.manage');
}

function hideOtherMembers<Item extends { memberId: string }>(
  record: Item,
  actor: Actor,
): Item | null {
  return canAccessTimeOf(record.memberId, actor) ? record : null;
}

export const timeVisibility: VisibilityTable<TimeRecords> = {
  shift: { permission: 'time.log', redact: hideOtherMembers },
  shiftEdit: { permission: 'time.log', redact: hideOtherMembers },
  pieceKind: {
    permission: 'time.log',
    redact: (kind, { role }) =>
      hasPermission(role, 'prices.read') ? kind : { ...kind, rates: [] },
  },
  pieceEntry: {
    permission: 'time.log',
    redact: (entry, actor) =>
      hideOtherMembers(
        hasPermission(actor.role, 'prices.read') ? entry : { ...entry, rateCents: 0 },
        actor,
      ),
  },
  pieceEdit: { permission: 'time.log', redact: hideOtherMembers },
  timeSettings: { permission: 'time.log' },
};
