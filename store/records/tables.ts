import type { AnyRecord, RecordChange, RecordMap, RecordType } from '../../domain/records';

/** Records by ID. `null` hides the record with that ID in the layers below. */
export type Layer<Item> = ReadonlyMap<string, Item | null>;

/**
 * Three immutable layers, read from the top down. An edit or a pull copies only a small layer,
 * so its cost does not grow with the table. They are Maps because Hermes limits an object to
 * about 196,000 properties.
 */
export interface RecordTable<Item> {
  /** The results of the mutations in the outbox. */
  pending: Layer<Item>;
  /** Confirmed changes pulled since `snapshot` was built. */
  recent: Layer<Item>;
  /** The bulk of the confirmed records. */
  snapshot: ReadonlyMap<string, Item>;
}

export type RecordTables = { readonly [T in RecordType]?: RecordTable<RecordMap[T]> };

type UntypedTables = Record<string, RecordTable<AnyRecord>>;

const emptyLayer = new Map<string, never>();
const emptyTable = { pending: emptyLayer, recent: emptyLayer, snapshot: emptyLayer };
const maxRecentCount = 2000;

export function getTable<T extends RecordType>(
  tables: RecordTables,
  type: T,
): RecordTable<RecordMap[T]> {
  return tables[type] ?? emptyTable;
}

function writeSnapshot(
  snapshot: Map<string, AnyRecord>,
  id: string,
  record: AnyRecord | null,
): void {
  if (record) {
    snapshot.set(id, record);
  } else {
    snapshot.delete(id);
  }
}

/** Builds tables with only a snapshot from changes in the order in which they were pulled. */
export function buildTables(chunks: Iterable<RecordChange[]>): RecordTables {
  const snapshots: Record<string, Map<string, AnyRecord>> = {};
  for (const changes of chunks) {
    changes.forEach(({ type, id, record }) =>
      writeSnapshot((snapshots[type] ??= new Map()), id, record),
    );
  }
  return Object.fromEntries(
    Object.entries(snapshots).map(([type, snapshot]) => [type, { ...emptyTable, snapshot }]),
  );
}

function addToLayer(
  tables: RecordTables,
  layerName: 'pending' | 'recent',
  changes: RecordChange[],
): RecordTables {
  const layers = new Map<RecordType, Map<string, AnyRecord | null>>();
  for (const { type, id, record } of changes) {
    const layer = layers.get(type) ?? new Map(getTable(tables, type)[layerName]);
    layers.set(type, layer.set(id, record));
  }
  const changedTables = [...layers].map(([type, layer]) => [
    type,
    { ...getTable(tables, type), [layerName]: layer },
  ]);
  return { ...tables, ...Object.fromEntries(changedTables) };
}

function mapTables(
  tables: RecordTables,
  transform: (table: RecordTable<AnyRecord>) => RecordTable<AnyRecord>,
): RecordTables {
  return Object.fromEntries(
    Object.entries(tables as UntypedTables).map(([type, table]) => [type, transform(table)]),
  );
}

function mergeRecent(table: RecordTable<AnyRecord>): RecordTable<AnyRecord> {
  const snapshot = new Map(table.snapshot);
  table.recent.forEach((record, id) => writeSnapshot(snapshot, id, record));
  return { ...table, snapshot, recent: emptyLayer };
}

export function addConfirmedChanges(tables: RecordTables, changes: RecordChange[]): RecordTables {
  return mapTables(addToLayer(tables, 'recent', changes), table =>
    table.recent.size > maxRecentCount ? mergeRecent(table) : table,
  );
}

export function addPendingChanges(tables: RecordTables, changes: RecordChange[]): RecordTables {
  return addToLayer(tables, 'pending', changes);
}

export function clearPendingChanges(tables: RecordTables): RecordTables {
  return mapTables(tables, table =>
    table.pending.size > 0 ? { ...table, pending: emptyLayer } : table,
  );
}
