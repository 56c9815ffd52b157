import type { JobLine } from '../jobs/records';
import { deleteRecord, putRecord } from '../records';
import { findRecords, requireRecord, requireUnusedId, type Patch, type Rule } from '../rule';
import { assertValid, checkText } from '../validation';
import type { LoadItem, LoadItemFields, LoadList } from './records';
import { checkDescription, checkQuantity } from './validation';

const maxUnitLength = 20;

/** Units are free text, in English or Spanish. */
const timeOrDistanceUnitPattern = /^(h|hr|hour|hora|day|d[ií]a|mi|mile|milla|trip|viaje)s?\.?$/i;

/** A discount has nothing to load, and nor has a line that is billed by time or distance. */
export function isLoadableLine({ unit, unitCents }: JobLine): boolean {
  return unitCents >= 0 && !timeOrDistanceUnitPattern.test(unit);
}

export function countLoadedItems(items: readonly LoadItem[]): number {
  return items.filter(item => item.loadedByMemberId !== null).length;
}

function validateItem({ desc, qty, unit }: LoadItemFields): void {
  assertValid({
    desc: checkDescription(desc),
    qty: checkQuantity(qty),
    unit: checkText(unit, { maxLength: maxUnitLength }),
  });
}

function getNextOrder(items: readonly LoadItem[]): number {
  return Math.max(0, ...items.map(item => item.order)) + 1;
}

/**
 * Creates or updates the list of the job `id`, and copies those of `jobLineIds` that it lacks.
 * A move to another truck marks the items as not loaded, because they are still on the previous truck.
 */
const saveLoadList: Rule<LoadList & { jobLineIds: string[] }> = {
  permission: 'mechanics.edit',
  *apply({ id, truckId, jobLineIds }) {
    yield* requireRecord('job', id);
    if (truckId !== null) {
      yield* requireRecord('truck', truckId);
    }
    const [previousList] = yield* findRecords('loadList', 'id', id);
    const items = yield* findRecords('loadItem', 'jobId', id);
    const isMoved = Boolean(previousList?.truckId) && previousList?.truckId !== truckId;
    const movedItems = isMoved ? items : [];
    const firstOrder = getNextOrder(items);
    const copiedItems = (yield* findRecords('jobLine', 'jobId', id))
      .filter(line => jobLineIds.includes(line.id) && !items.some(item => item.id === line.id))
      .map(line => ({
        id: line.id,
        jobId: id,
        desc: line.desc,
        qty: line.qty,
        unit: line.unit,
        order: firstOrder + line.order,
      }));
    return [
      putRecord('loadList', { id, truckId }),
      ...[...movedItems, ...copiedItems].map(item =>
        putRecord('loadItem', { ...item, loadedByMemberId: null }),
      ),
    ];
  },
};

const deleteLoadList: Rule<{ id: string }> = {
  permission: 'mechanics.edit',
  *apply({ id }) {
    yield* requireRecord('loadList', id);
    const items = yield* findRecords('loadItem', 'jobId', id);
    return [...items.map(item => deleteRecord('loadItem', item.id)), deleteRecord('loadList', id)];
  },
};

const addLoadItem: Rule<{ id: string; jobId: string } & LoadItemFields> = {
  permission: 'mechanics.edit',
  *apply(input) {
    validateItem(input);
    yield* requireRecord('loadList', input.jobId);
    yield* requireUnusedId('loadItem', input.id);
    const order = getNextOrder(yield* findRecords('loadItem', 'jobId', input.jobId));
    return [putRecord('loadItem', { ...input, order, loadedByMemberId: null })];
  },
};

/** A larger quantity marks the item as not loaded, because the difference is not on the truck. */
const updateLoadItem: Rule<Patch<LoadItemFields>> = {
  permission: 'mechanics.edit',
  *apply(patch) {
    const previousItem = yield* requireRecord('loadItem', patch.id);
    const item = { ...previousItem, ...patch };
    validateItem(item);
    const loadedByMemberId = item.qty > previousItem.qty ? null : item.loadedByMemberId;
    return [putRecord('loadItem', { ...item, loadedByMemberId })];
  },
};

const deleteLoadItem: Rule<{ id: string }> = {
  permission: 'mechanics.edit',
  *apply({ id }) {
    yield* requireRecord('loadItem', id);
    return [deleteRecord('loadItem', id)];
  },
};

const setItemLoaded: Rule<{ id: string; isLoaded: boolean }> = {
  permission: 'mechanics.use',
  *apply({ id, isLoaded }, { memberId }) {
    const item = yield* requireRecord('loadItem', id);
    const loadedByMemberId = isLoaded ? (item.loadedByMemberId ?? memberId) : null;
    return [putRecord('loadItem', { ...item, loadedByMemberId })];
  },
};

export const loadListRules = {
  saveLoadList,
  deleteLoadList,
  addLoadItem,
  updateLoadItem,
  deleteLoadItem,
  setItemLoaded,
};
