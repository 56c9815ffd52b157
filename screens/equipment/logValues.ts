import type { Equipment, FailureReason } from '../../domain/equipment/records';
import type { Mutation } from '../../domain/mutations';
import { blankItem, formatItemValues, parseItemValues, type ItemValues } from './itemValues';

/** Stands in `jobId` or `wellId` for a record that saving will create. */
export const newRecordId = 'new';

/** The values of the in/out form. */
export interface LogValues extends ItemValues {
  direction: 'in' | 'out';
  wellId: string;
  /** `null` for an item that was already in the well. */
  jobId: string | null;
  /** The installed item that comes out, alone or to be replaced. */
  outgoingId: string | null;
  failureReason: FailureReason | null;
}

const logMutationTypes = [
  'installEquipment',
  'pullEquipment',
  'pullUnlistedEquipment',
  'replaceEquipment',
] as const;

/** A mutation that the in/out form makes. */
export type LogMutation = Extract<Mutation, { type: (typeof logMutationTypes)[number] }>;

export function isLogMutation<Item extends Mutation>(
  mutation: Item,
): mutation is Item & LogMutation {
  return logMutationTypes.some(type => type === mutation.type);
}

export function buildBlankLogValues(wellId: string, jobId: string | null): LogValues {
  return {
    ...formatItemValues(blankItem),
    direction: 'in',
    wellId,
    jobId,
    outgoingId: null,
    failureReason: null,
  };
}

/** `id` is the ID for a new item. `values.wellId` and `values.jobId` must name real records. */
export function buildLogMutation(values: LogValues, id: string): LogMutation {
  const { direction, wellId, jobId, outgoingId, failureReason } = values;
  const item = { id, ...parseItemValues(values) };
  if (jobId === null || (direction === 'in' && outgoingId === null)) {
    return { type: 'installEquipment', input: { ...item, wellId, jobId } };
  }
  const pull = { jobId, failureReason };
  if (outgoingId === null) {
    return { type: 'pullUnlistedEquipment', input: { ...item, ...pull, wellId } };
  }
  return direction === 'in'
    ? { type: 'replaceEquipment', input: { ...item, ...pull, replacedId: outgoingId } }
    : { type: 'pullEquipment', input: { ...pull, id: outgoingId } };
}

export function getOutgoingId({ type, input }: LogMutation): string | null {
  if (type === 'replaceEquipment') {
    return input.replacedId;
  }
  return type === 'pullEquipment' ? input.id : null;
}

/** The inverse of `buildLogMutation`. `outgoingItem` is `undefined` when there is none any more. */
export function restoreLogValues(
  { type, input }: LogMutation,
  wellId: string,
  outgoingItem: Equipment | undefined,
): LogValues {
  return {
    ...formatItemValues({ ...blankItem, type: outgoingItem?.type ?? blankItem.type, ...input }),
    direction: type === 'installEquipment' || type === 'replaceEquipment' ? 'in' : 'out',
    wellId,
    jobId: input.jobId ?? null,
    outgoingId: outgoingItem?.id ?? null,
    failureReason: type === 'installEquipment' ? null : (input.failureReason ?? null),
  };
}
