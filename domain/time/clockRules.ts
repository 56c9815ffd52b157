import { DomainError } from '../errors';
import { putRecord } from '../records';
import { requireRecord, type Rule } from '../rule';
import { assertValid, checkNumber } from '../validation';
import { recordClockIn, recordClockOut } from './clockSteps';

export interface ClockInput {
  /** The ID of the shift. */
  id: string;
  /** The instant of the event on the device. */
  at: string;
}

export const clockDirections = ['in', 'out'] as const;
export type ClockDirection = (typeof clockDirections)[number];

const clockIn: Rule<ClockInput> = {
  permission: 'time.log',
  apply: ({ id, at }, { memberId }) =>
    recordClockIn({ memberId, shiftId: id, at, source: 'phone' }),
};

const clockOut: Rule<ClockInput> = {
  permission: 'time.log',
  apply: ({ id, at }, { memberId }) =>
    recordClockOut({ memberId, shiftId: id, at, source: 'phone' }),
};

/** A mutation of its own, so that a slow location never delays the clock event. */
const attachClockLocation: Rule<{
  id: string;
  direction: ClockDirection;
  lat: number;
  lng: number;
}> = {
  permission: 'time.log',
  *apply({ id, direction, lat, lng }, { memberId }) {
    assertValid({
      lat: checkNumber(lat, { min: -90, max: 90 }),
      lng: checkNumber(lng, { min: -180, max: 180 }),
    });
    const shift = yield* requireRecord('shift', id);
    if (shift.memberId !== memberId) {
      throw new DomainError('not_found');
    }
    if (direction === 'in') {
      return shift.inLat === null ? [putRecord('shift', { ...shift, inLat: lat, inLng: lng })] : [];
    }
    return shift.outLat === null
      ? [putRecord('shift', { ...shift, outLat: lat, outLng: lng })]
      : [];
  },
};

export const clockRules = { clockIn, clockOut, attachClockLocation };
