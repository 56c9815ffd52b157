import type { Plan } from '../company/records';
import { assertValid, checkNumber, type Violation } from '../validation';

export const addOns = ['mechanics', 'connect'] as const;
export type AddOn = (typeof addOns)[number];

export const maxSeatCount = 500;

function checkSeats(seats: number, usedSeatCount: number): Violation | null {
  const violation = checkNumber(seats, { min: 1, max: maxSeatCount, decimalPlaces: 0 });
  if (violation) {
    return violation;
  }
  return seats < usedSeatCount ? { code: 'below_used_seats', limit: usedSeatCount } : null;
}

export function setPlanSeats(plan: Plan, seats: number, usedSeatCount: number): Plan {
  assertValid({ seats: checkSeats(seats, usedSeatCount) });
  return { ...plan, seats };
}
