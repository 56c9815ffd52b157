import type { LookupField, RecordMap, RecordType } from '../../domain/records';
import type { RuleSteps } from '../../domain/rule';
import { getTable, type Layer, type RecordTable, type RecordTables } from './tables';

type FieldIndex<Item> = Map<unknown, Item[]>;

// Layers are immutable, so a list or an index is built on first use and lives as long as its layer.
const recordListsByLayer = new WeakMap<Layer<unknown>, readonly unknown[]>();
const indexesByLayer = new WeakMap<Layer<unknown>, Record<string, FieldIndex<unknown>>>();
const recordListsByTable = new WeakMap<RecordTable<unknown>, readonly unknown[]>();

export function listLayerRecords<Item>(layer: Layer<Item>): readonly Item[] {
  if (!recordListsByLayer.has(layer)) {
    const records: Item[] = [];
    layer.forEach(record => record && records.push(record));
    recordListsByLayer.set(layer, records);
  }
  return recordListsByLayer.get(layer) as readonly Item[];
}

function buildIndex<Item>(layer: Layer<Item>, field: keyof Item): FieldIndex<Item> {
  const index: FieldIndex<Item> = new Map();
  listLayerRecords(layer).forEach(record => {
    const records = index.get(record[field]);
    if (records) {
      records.push(record);
    } else {
      index.set(record[field], [record]);
    }
  });
  return index;
}

function getIndex<Item>(layer: Layer<Item>, field: keyof Item & string): FieldIndex<Item> {
  const indexes = indexesByLayer.get(layer) ?? {};
  if (!indexes[field]) {
    indexes[field] = buildIndex(layer, field);
    indexesByLayer.set(layer, indexes);
  }
  return indexes[field] as FieldIndex<Item>;
}

export function readRecord<Item>(table: RecordTable<Item>, id: string): Item | undefined {
  if (table.pending.has(id)) {
    return table.pending.get(id) ?? undefined;
  }
  return table.recent.has(id) ? (table.recent.get(id) ?? undefined) : table.snapshot.get(id);
}

/** The current records for which `isMatch` holds, given the matches within each layer. */
function findInLayers<Item extends { id: string }>(
  table: RecordTable<Item>,
  findInLayer: (layer: Layer<Item>) => Item[],
  isMatch: (record: Item) => boolean,
): Item[] {
  const { snapshot, recent, pending } = table;
  if (recent.size + pending.size === 0) {
    return findInLayer(snapshot).concat();
  }
  const ids = new Set<string>();
  findInLayer(snapshot)
    .concat(findInLayer(recent), findInLayer(pending))
    .forEach(({ id }) => ids.add(id));
  const records: Item[] = [];
  ids.forEach(id => {
    const record = readRecord(table, id);
    // An upper layer can have changed or deleted a record that matches in a lower one.
    if (record && isMatch(record)) {
      records.push(record);
    }
  });
  return records;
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
  return findInLayers(
    getTable(tables, type),
    layer => getIndex(layer, field).get(value) ?? [],
    record => record[field] === value,
  );
}

/** Scans the table. Faster than filtering `listRecords` when few records match. */
export function filterRecords<T extends RecordType>(
  tables: RecordTables,
  type: T,
  isMatch: (record: RecordMap[T]) => boolean,
): RecordMap[T][] {
  const table = getTable(tables, type);
  return findInLayers(table, layer => listLayerRecords(layer).filter(isMatch), isMatch);
}

function readAllRecords<Item extends { id: string }>(table: RecordTable<Item>): readonly Item[] {
  const { snapshot, recent, pending } = table;
  if (recent.size + pending.size === 0) {
    return listLayerRecords(snapshot);
  }
  const changes = new Map([...recent, ...pending]);
  const createdRecords = listLayerRecords(changes).filter(({ id }) => !snapshot.has(id));
  return listLayerRecords(snapshot)
    .map(record => (changes.has(record.id) ? changes.get(record.id) : record))
    .filter(record => record !== null && record !== undefined)
    .concat(createdRecords);
}

/** Reads the whole table each time it changes. Use `listRecordsBy` for a table that grows. */
export function listRecords<T extends RecordType>(
  tables: RecordTables,
  type: T,
): readonly RecordMap[T][] {
  const table = getTable(tables, type);
  const records = recordListsByTable.get(table) ?? readAllRecords(table);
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
        ? [getRecord(tables, type, value)].filter(record => record !== undefined)
        : listRecordsBy(tables, type, field as 'id', value),
    );
  }
  return step.value;
}
