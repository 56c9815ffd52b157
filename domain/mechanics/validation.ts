import { checkNumber, checkText, type Violation } from '../validation';

export const milesConstraints = { min: 0, max: 5_000_000, decimalPlaces: 0 };
export const hoursConstraints = { min: 0, max: 500_000, decimalPlaces: 1 };

export function checkDescription(text: string): Violation | null {
  return checkText(text, { required: true, maxLength: 1000 });
}

export function checkQuantity(qty: number): Violation | null {
  return checkNumber(qty, { above: 0, max: 100_000, decimalPlaces: 3 });
}
