import { deleteRecord, putRecord } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule } from '../rule';
import { assertValid, checkNumber, checkText, maxLengths, type Violation } from '../validation';
import type { PriceItem } from './records';

const maxPriceDollars = 1_000_000;

/** Reports its bounds in dollars, the unit in which a price is typed. */
export function checkPriceCents(cents: number | null): Violation | null {
  return checkNumber(cents === null ? null : cents / 100, {
    required: true,
    min: -maxPriceDollars,
    max: maxPriceDollars,
    decimalPlaces: 2,
  });
}

function validatePriceItem(item: PriceItem): void {
  assertValid({
    name: checkText(item.name, { required: true, maxLength: maxLengths.name }),
    unit: checkText(item.unit, { required: true, maxLength: 20 }),
    priceCents: checkPriceCents(item.priceCents),
  });
}

const createPriceItem: Rule<PriceItem> = {
  permission: 'prices.edit',
  *apply(item) {
    validatePriceItem(item);
    yield* requireUnusedId('priceItem', item.id);
    return [putRecord('priceItem', item)];
  },
};

const updatePriceItem: Rule<Patch<PriceItem>> = {
  permission: 'prices.edit',
  *apply(patch) {
    const item = { ...(yield* requireRecord('priceItem', patch.id)), ...patch };
    validatePriceItem(item);
    return [putRecord('priceItem', item)];
  },
};

const deletePriceItem: Rule<{ id: string }> = {
  permission: 'prices.edit',
  *apply({ id }) {
    yield* requireRecord('priceItem', id);
    return [deleteRecord('priceItem', id)];
  },
};

export const priceItemRules = { createPriceItem, updatePriceItem, deletePriceItem };
