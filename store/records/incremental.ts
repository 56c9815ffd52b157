import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RecordMap, RecordType } from '../../domain/records';
import type { RootState } from '../types';
import { readRecord } from './queries';
import { getTable, type Layer, type RecordTable, type RecordTables } from './tables';

/** A changed record is in both lists: its old version in `removed`, and its new one in `added`. */
export interface Diff<Item> {
  removed: Item[];
  added: Item[];
}

function listChangedIds<Item>(previous: Layer<Item>, next: Layer<Item>): string[] {
  if (previous === next) {
    return [];
  }
  const ids: string[] = [];
  previous.forEach((record, id) => next.get(id) !== record && ids.push(id));
  next.forEach((_record, id) => !previous.has(id) && ids.push(id));
  return ids;
}

// Memoized, because several selectors compare the same two versions of a table.
const diffTable = weakMapMemoize(
  <Item>(previous: RecordTable<Item>, next: RecordTable<Item>): Diff<Item> => {
    const changedIds = [
      ...new Set([
        ...listChangedIds(previous.recent, next.recent),
        ...listChangedIds(previous.pending, next.pending),
      ]),
    ];
    return {
      removed: changedIds.flatMap(id => readRecord(previous, id) ?? []),
      added: changedIds.flatMap(id => readRecord(next, id) ?? []),
    };
  },
);

/** The two tables of `type` must share their snapshot, as they do in a selector's `update`. */
export function diffRecords<T extends RecordType>(
  previousTables: RecordTables,
  tables: RecordTables,
  type: T,
): Diff<RecordMap[T]> {
  return diffTable(getTable(previousTables, type), getTable(tables, type));
}

function hasSameSnapshot(first: RecordTables, second: RecordTables, type: RecordType): boolean {
  return getTable(first, type).snapshot === getTable(second, type).snapshot;
}

interface IncrementalSelectorOptions<Result> {
  /** The tables that the result depends on. */
  types: [RecordType, ...RecordType[]];
  /** Runs on first use, and again when a snapshot has been replaced. */
  build(tables: RecordTables): Result;
  /** Returns what `build(tables)` would, without changing `result`. */
  update(result: Result, previousTables: RecordTables, tables: RecordTables): Result;
}

/** A selector over a large table, whose cost after an edit depends only on what changed. */
export function createIncrementalSelector<Result>({
  types,
  build,
  update,
}: IncrementalSelectorOptions<Result>): (state: RootState) => Result {
  // Keyed weakly, so that the selector does not retain the records of an ended session.
  const cacheBySnapshot = new WeakMap<object, { tables: RecordTables; result: Result }>();

  return ({ replica: { tables } }) => {
    const cacheKey = getTable(tables, types[0]).snapshot;
    const cached = cacheBySnapshot.get(cacheKey);
    if (cached && types.every(type => cached.tables[type] === tables[type])) {
      return cached.result;
    }
    const result =
      cached && types.every(type => hasSameSnapshot(cached.tables, tables, type))
        ? update(cached.result, cached.tables, tables)
        : build(tables);
    cacheBySnapshot.set(cacheKey, { tables, result });
    return result;
  };
}

/** Returns `items` itself when `diff` touches none of them, so that its screen does not render. */
export function updateSubset<Item>(
  items: Item[],
  diff: Diff<Item>,
  isIncluded: (item: Item) => boolean,
): Item[] {
  const removed = new Set(diff.removed.filter(isIncluded));
  const added = diff.added.filter(isIncluded);
  return removed.size + added.length === 0
    ? items
    : items.filter(item => !removed.has(item)).concat(added);
}
