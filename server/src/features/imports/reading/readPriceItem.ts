import { getPriceItemKey } from '@domain/imports/matching';
import { cleanCell, readBoolean, type RowCells } from './cells';
import type { PriceItemDraft } from './drafts';
import { readCents } from './numbers';
import type { Table } from './readTable';
import { RowError } from './rowError';

/** The colon of QuickBooks' `Category:Item`, and not that of `Note: text` or `10:1`. */
const categorySeparator = /(?<=[^\s\d]):(?=\S)/;

function removeCategory(name: string): string {
  return name.split(categorySeparator).at(-1) ?? name;
}

/** The keys of the item names that occur in two categories, and so must keep their category. */
export function listSharedItemKeys({ columns, rows }: Table): Set<string> {
  const columnIndex = columns.findIndex(column => column.field === 'itemName');
  const fullKeys = new Set(
    rows.map(row => getPriceItemKey(cleanCell(row.cells[columnIndex] ?? ''))),
  );
  const seenKeys = new Set<string>();
  const sharedKeys = new Set<string>();
  for (const key of [...fullKeys].map(removeCategory)) {
    (seenKeys.has(key) ? sharedKeys : seenKeys).add(key);
  }
  return sharedKeys;
}

export function readPriceItem(cells: RowCells, sharedKeys: Set<string>): PriceItemDraft {
  const description = cells.getText('description');
  const fullName = cells.getText('itemName').replace(/\s+/g, ' ');
  const shortName = removeCategory(fullName);
  const name = (sharedKeys.has(getPriceItemKey(shortName)) ? fullName : shortName) || description;
  const priceCents = readCents(cells.find('price'));
  if (!name) {
    throw new RowError({ code: 'no_item_name' });
  }
  if (priceCents === null) {
    throw new RowError({ code: 'no_price' });
  }
  return {
    name,
    unit: cells.getText('unit') || (/^per (\w+)$/i.exec(description)?.[1]?.toLowerCase() ?? 'each'),
    priceCents,
    taxable: readBoolean(cells.find('taxable')) ?? true,
  };
}
