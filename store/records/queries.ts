import type { LookupField, RecordMap, RecordType } from '../../domain/records';
import type { RuleSteps } from '../../domain/rule';
import { getTable, type Layer, type RecordTable, type RecordTables } from './tables';

type FieldIndex = Map<unknown, string[]>;

// Layers are immutable, so an index is built on first use and lives as long as its layer.
const indexesByLayer = new WeakMap<Layer<unknown>, Map<string, FieldIndex>>();
const recordListsByTable = new WeakMap<RecordTable<unknown>, readonly unknown[]>();

function buildIndex<Item>(layer: Layer<Item>, field: keyof Item): FieldIndex {
  const index: FieldIndex = new Map();
  layer.forEach((record, id) => {
    if (record) {
      const ids = index.get(record[field]);
      if (ids) {
        ids.push(id);
      } else {
        index.set(record[field], [id]);
      }
    }
  });
  return index;
}

function getIndex<Item>(layer: Layer<Item>, field: keyof Item & string): FieldIndex {
  const indexes = indexesByLayer.get(layer) ?? new Map<string, FieldIndex>();
  const index = indexes.get(field) ?? buildIndex(layer, field);
  indexesByLayer.set(layer, indexes.set(field, index));
  return index;
}

function readRecord<Item>(table: RecordTable<Item>, id: string): Item | undefined {
  if (table.pending.has(id)) {
    return table.pending.get(id) ?? undefined;
  }
  return table.recent.has(id) ? (table.recent.get(id) ?? undefined) : table.snapshot.get(id);
}

function readRecords<Item>(table: RecordTable<Item>, ids: string[]): Item[] {
  return [...new Set(ids)].map(id => readRecord(table, id)).filter(record => record !== undefined);
}

export function getRecord<T extends RecordType>(
  tables: RecordTables,
  type: T,
  id: string,
): RecordMap[T] | undefined {
  return readRecord(getTable(tables, type), id);
}

/** Looks records up through an index. `null` finds the records whose `field` is not set. */
export function listRecordsBy<T extends RecordType>(
  tables: RecordTables,
  type: T,
  field: LookupField<T>,
  value: string | null,
): RecordMap[T][] {
  const table = getTable(tables, type);
  const findIds = (layer: Layer<RecordMap[T]>): string[] =>
    layer.size > 0 ? (getIndex(layer, field).get(value) ?? []) : [];
  if (table.recent.size + table.pending.size === 0) {
    return findIds(table.snapshot).map(id => table.snapshot.get(id) as RecordMap[T]);
  }
  const candidateIds = findIds(table.snapshot).concat(
    findIds(table.recent),
    findIds(table.pending),
  );
  // An upper layer can have changed the field of a record that a lower layer's index lists.
  return readRecords(table, candidateIds).filter(record => record[field] === value);
}

/** Reads the whole table each time it changes. Use `listRecordsBy` for a table that grows. */
export function listRecords<T extends RecordType>(
  tables: RecordTables,
  type: T,
): readonly RecordMap[T][] {
  const table = getTable(tables, type);
  const records =
    recordListsByTable.get(table) ??
    readRecords(table, [...table.snapshot.keys(), ...table.recent.keys(), ...table.pending.keys()]);
  recordListsByTable.set(table, records);
  return records as readonly RecordMap[T][];
}

/** Whether the table has any record, without reading it whole. */
export function hasRecords(tables: RecordTables, type: RecordType): boolean {
  const { snapshot, recent, pending } = getTable(tables, type);
  return snapshot.size > recent.size + pending.size || listRecords(tables, type).length > 0;
}

/** Runs the steps of a domain rule, answering each of its queries from `tables`. */
export function runRuleSteps<Result>(tables: RecordTables, steps: RuleSteps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    const { type, field, value } = step.value;
    step = steps.next(
      field === 'id'
        ? readRecords(getTable(tables, type), [value])
        : listRecordsBy(tables, type, field as 'id', value),
    );
  }
  return step.value;
}
