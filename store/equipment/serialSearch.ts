import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Equipment } from '../../domain/equipment/records';
import { buildTextIndex, searchTextIndex } from '../../utils/textIndex';
import { listLayerRecords, readRecord } from '../records/queries';
import type { Layer, RecordTable } from '../records/tables';

export const getSerialIndex = weakMapMemoize((layer: Layer<Equipment>) =>
  buildTextIndex(listLayerRecords(layer), item => item.serialKey),
);

/** Up to `maxCount` items whose serial contains `serialKey`, with the exact matches first. */
export function searchSerials(
  table: RecordTable<Equipment>,
  serialKey: string,
  maxCount: number,
): Equipment[] {
  const matches = new Set<Equipment>();
  for (const pattern of [`\n${serialKey}\n`, serialKey]) {
    for (const layer of [table.snapshot, table.recent, table.pending]) {
      for (const item of searchTextIndex(getSerialIndex(layer), pattern)) {
        // An upper layer can have replaced or deleted the item.
        if (readRecord(table, item.id) === item) {
          matches.add(item);
        }
        if (matches.size === maxCount) {
          return [...matches];
        }
      }
    }
  }
  return [...matches];
}
