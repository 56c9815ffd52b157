import { checkPriceCents } from './company/priceItemRules';
import type { PriceItem } from './company/records';
import { assertValid, checkNumber, checkText } from './validation';

/** One priced line of a job, quote or invoice. */
export interface LineFields {
  desc: string;
  qty: number;
  unit: string;
  /** Negative for a discount. */
  unitCents: number;
  taxable: boolean;
}

const maxDescriptionLength = 1000;
const maxUnitLength = 20;
const maxQuantity = 100_000;

/** A free-text line before it is filled in. `NaN` is a price that is not entered yet. */
export const blankLine: LineFields = { desc: '', qty: 1, unit: '', unitCents: NaN, taxable: true };

export function buildLineFromPriceItem({ name, unit, priceCents, taxable }: PriceItem): LineFields {
  return { desc: name, qty: 1, unit, unitCents: priceCents, taxable };
}

export function validateLine(line: LineFields): void {
  assertValid({
    desc: checkText(line.desc, { required: true, maxLength: maxDescriptionLength }),
    qty: checkNumber(line.qty, { above: 0, max: maxQuantity, decimalPlaces: 3 }),
    unit: checkText(line.unit, { maxLength: maxUnitLength }),
    unitCents: checkPriceCents(line.unitCents),
  });
}
