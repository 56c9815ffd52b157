import { createSelector } from '@reduxjs/toolkit';
import type { Equipment, EquipmentType } from '../../domain/equipment/records';
import { normalizeSerial } from '../../domain/equipment/serial';
import { buildMakeIndex } from '../../domain/equipment/suggestions';
import { listRecordsBy } from '../records/queries';
import { getTable, type RecordTable } from '../records/tables';
import type { RootState } from '../types';
import { getSerialIndex, searchSerials } from './serialSearch';

const minSerialQueryLength = 3;
const maxSerialMatchCount = 5;

function selectEquipmentTable(state: RootState): RecordTable<Equipment> {
  return getTable(state.replica.tables, 'equipment');
}

/** Rebuilt only when equipment changes, and not while the user types. */
export const selectMakeIndex = createSelector(
  [selectEquipmentTable, (_state: RootState, type: EquipmentType) => type],
  (equipment, type) =>
    buildMakeIndex(type, listRecordsBy({ equipment }, 'equipment', 'type', type)),
);

/** The first items whose serial contains `query`, with the exact matches first. */
export const selectSerialMatches = createSelector(
  [
    selectEquipmentTable,
    (_state: RootState, query: string) => normalizeSerial(query),
    // Indexes the snapshot when the search field mounts, so that no keystroke has to.
    (state: RootState) => getSerialIndex(selectEquipmentTable(state).snapshot),
  ],
  (equipment, serialKey): Equipment[] =>
    serialKey.length < minSerialQueryLength
      ? []
      : searchSerials(equipment, serialKey, maxSerialMatchCount),
);

/** An item with `serial` that is installed in a well other than `wellId`. */
export function selectInstalledElsewhere(
  state: RootState,
  serial: string,
  wellId: string,
): Equipment | undefined {
  const serialKey = normalizeSerial(serial);
  if (serialKey === '') {
    return undefined;
  }
  return listRecordsBy(state.replica.tables, 'equipment', 'serialKey', serialKey).find(
    item => item.status === 'installed' && item.wellId !== wellId,
  );
}
