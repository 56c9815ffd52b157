import { shallowEqual } from 'react-redux';
import type { LookupField, RecordMap, RecordType } from '../../domain/records';
import { useAppSelector } from '../hooks';
import { getRecord, listRecords, listRecordsBy } from './queries';

export function useRecord<T extends RecordType>(
  type: T,
  id: string | null | undefined,
): RecordMap[T] | undefined {
  return useAppSelector(state => (id ? getRecord(state.replica.tables, type, id) : undefined));
}

export function useRecordsBy<T extends RecordType>(
  type: T,
  field: LookupField<T>,
  value: string | null,
): RecordMap[T][] {
  return useAppSelector(
    state => listRecordsBy(state.replica.tables, type, field, value),
    shallowEqual,
  );
}

/** For small tables, such as members. Use `useRecordsBy` for a table that grows. */
export function useRecords<T extends RecordType>(type: T): readonly RecordMap[T][] {
  return useAppSelector(state => listRecords(state.replica.tables, type));
}
