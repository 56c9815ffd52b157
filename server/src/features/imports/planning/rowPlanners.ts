import { randomUUID } from 'node:crypto';
import type { PriceItem } from '@domain/company/records';
import type { ImportKind } from '@domain/imports/fields';
import { getPriceItemKey } from '@domain/imports/matching';
import type { ImportMessage } from '@domain/imports/messages';
import type { RecordChange } from '@domain/records';
import { readRowCells } from '../reading/cells';
import { detectDateOrder } from '../reading/dates';
import { readCustomer } from '../reading/readCustomer';
import { listSharedItemKeys, readPriceItem } from '../reading/readPriceItem';
import type { Table } from '../reading/readTable';
import { isWellheadLayout, readWellheadRow } from '../reading/readWellheadRow';
import type { SheetRow } from '../reading/sheet';
import { CustomerIndex } from './customerIndex';
import { compareFields } from './differences';
import { planCustomer } from './planCustomer';
import type { Workspace } from './workspace';

export interface RowPlanner {
  notices: ImportMessage[];
  /** Makes an existing record of the workspace available for matching. */
  indexRecord(change: RecordChange): void;
  /** Adds the row's new records to the workspace and returns its messages, or throws a `RowError`. */
  planRow(row: SheetRow): ImportMessage[];
}

function listNumericSerialNotices({ columns, numericColumnIndexes }: Table): ImportMessage[] {
  return columns
    .filter((column, index) => column.field?.endsWith('Serial') && numericColumnIndexes.has(index))
    .map(({ title }) => ({ code: 'numeric_serials', values: { title } }));
}

function createCustomerPlanner(workspace: Workspace, table: Table): RowPlanner {
  const { columns } = table;
  const index = new CustomerIndex(workspace);
  const { order: dateOrder, notice } = detectDateOrder(table);
  const layout = { dateOrder, siteNumbers: [...new Set(columns.map(column => column.siteNumber))] };
  const isExport = isWellheadLayout(columns);
  return {
    notices: [...(notice ? [notice] : []), ...listNumericSerialNotices(table)],
    indexRecord({ type, record }) {
      if (type === 'customer' && record) {
        index.addCustomer(record);
      }
    },
    planRow(row) {
      const draft = isExport
        ? readWellheadRow(row, columns)
        : readCustomer(readRowCells(row, columns), layout);
      return planCustomer(workspace, index, draft);
    },
  };
}

function createPriceItemPlanner(workspace: Workspace, table: Table): RowPlanner {
  const itemsByKey = new Map<string, PriceItem>();
  const sharedKeys = listSharedItemKeys(table);
  return {
    notices: [],
    indexRecord({ type, record }) {
      if (type === 'priceItem' && record) {
        itemsByKey.set(getPriceItemKey(record.name), record);
      }
    },
    planRow(row) {
      const draft = readPriceItem(readRowCells(row, table.columns), sharedKeys);
      const key = getPriceItemKey(draft.name);
      const existingItem = itemsByKey.get(key);
      if (existingItem) {
        return compareFields(draft, existingItem, false).messages;
      }
      const item = { id: randomUUID(), ...draft };
      workspace.applyMutation({ type: 'createPriceItem', input: item });
      itemsByKey.set(key, item);
      return [];
    },
  };
}

export function createRowPlanner(kind: ImportKind, workspace: Workspace, table: Table): RowPlanner {
  return (kind === 'customers' ? createCustomerPlanner : createPriceItemPlanner)(workspace, table);
}
