import { accountingVisibility } from './accounting/records';
import { billingVisibility } from './billing/records';
import { companyVisibility } from './company/records';
import { crewVisibility } from './crews/records';
import { customerVisibility } from './customers/records';
import { equipmentVisibility } from './equipment/records';
import { homeownerVisibility } from './homeowners/records';
import { jobVisibility } from './jobs/records';
import { mechanicVisibility } from './mechanics/records';
import { paymentVisibility } from './payments/records';
import { hasPermission, type Actor, type Permission } from './permissions';
import { pumpVisibility } from './pumps/records';
import type { RecordMap, RecordType } from './records';
import { teamVisibility } from './team/records';
import { timeVisibility } from './time/records';
import { wellTestVisibility } from './wellTests/records';

export interface Visibility<Item> {
  permission: Permission;
  /** Returns `record` without the fields that `actor` may not read, or `null` to hide it. */
  redact?(record: Item, actor: Actor): Item | null;
}

export type VisibilityTable<Records> = { [T in keyof Records]: Visibility<Records[T]> };

const visibilityTable: VisibilityTable<RecordMap> = {
  ...companyVisibility,
  ...customerVisibility,
  ...pumpVisibility,
  ...crewVisibility,
  ...jobVisibility,
  ...equipmentVisibility,
  ...teamVisibility,
  ...billingVisibility,
  ...paymentVisibility,
  ...timeVisibility,
  ...wellTestVisibility,
  ...homeownerVisibility,
  ...mechanicVisibility,
  ...accountingVisibility,
};

export function getReadPermission(type: RecordType): Permission {
  return visibilityTable[type].permission;
}

/** Returns the part of `record` that may reach the phone of `actor`, or `null` for none. */
export function redactRecord<T extends RecordType>(
  type: T,
  record: RecordMap[T],
  actor: Actor,
): RecordMap[T] | null {
  const visibility: Visibility<RecordMap[T]> = visibilityTable[type];
  if (!hasPermission(actor.role, visibility.permission)) {
    return null;
  }
  return visibility.redact ? visibility.redact(record, actor) : record;
}
