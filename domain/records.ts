import type { AccountingRecords } from './accounting/records';
import type { BillingRecords } from './billing/records';
import type { CompanyRecords } from './company/records';
import type { CrewRecords } from './crews/records';
import type { CustomerRecords } from './customers/records';
import type { EquipmentRecords } from './equipment/records';
import type { HomeownerRecords } from './homeowners/records';
import type { JobRecords } from './jobs/records';
import type { MechanicRecords } from './mechanics/records';
import type { PaymentRecords } from './payments/records';
import type { PumpRecords } from './pumps/records';
import type { TeamRecords } from './team/records';
import type { TimeRecords } from './time/records';
import type { WellTestRecords } from './wellTests/records';

/** Every kind of record that syncs to a phone, by its type name. */
export type RecordMap = CompanyRecords &
  CustomerRecords &
  PumpRecords &
  CrewRecords &
  JobRecords &
  EquipmentRecords &
  TeamRecords &
  BillingRecords &
  PaymentRecords &
  TimeRecords &
  WellTestRecords &
  HomeownerRecords &
  MechanicRecords &
  AccountingRecords;

export type RecordType = keyof RecordMap;
export type AnyRecord = RecordMap[RecordType];

/** The fields of a record that hold a string, and can therefore be looked up by value. */
export type LookupField<T extends RecordType> = {
  [Field in keyof RecordMap[T] & string]: RecordMap[T][Field] extends string | null ? Field : never;
}[keyof RecordMap[T] & string];

/** The new state of one record. `record: null` is a deletion. */
export type RecordChange = {
  [T in RecordType]: { type: T; id: string; record: RecordMap[T] | null };
}[RecordType];

export function putRecord<T extends RecordType>(type: T, record: RecordMap[T]): RecordChange {
  return { type, id: record.id, record } as RecordChange;
}

export function deleteRecord(type: RecordType, id: string): RecordChange {
  return { type, id, record: null } as RecordChange;
}
