import type { ClockDirection } from '../time/clockRules';

export const maxKioskNameLength = 60;
export const maxClockEventsPerRequest = 500;

export interface OpenShift {
  id: string;
  inAt: string;
}

/** All that a kiosk knows about an active member. */
export interface KioskMember {
  id: string;
  name: string;
  isOwner: boolean;
  pin: { salt: string; hash: string } | null;
  openShift: OpenShift | null;
}

export interface KioskRoster {
  companyName: string;
  timeZone: string;
  members: KioskMember[];
}

export interface QueuedClockEvent {
  /** The idempotency key. */
  id: string;
  memberId: string;
  shiftId: string;
  direction: ClockDirection;
  /** The instant of the event on the device. */
  at: string;
}

/** The open shift of `member` after `events`, which are oldest first and may include other members'. */
export function resolveOpenShift(
  member: KioskMember,
  events: readonly QueuedClockEvent[],
): OpenShift | null {
  let { openShift } = member;
  for (const { memberId, shiftId, direction, at } of events) {
    if (memberId === member.id && direction === 'in') {
      openShift = { id: shiftId, inAt: at };
    } else if (shiftId === openShift?.id) {
      openShift = null;
    }
  }
  return openShift;
}

export function canUnlockKiosk({ isOwner, pin }: KioskMember): boolean {
  return isOwner && pin !== null;
}
