import { useState } from 'react';
import type { Mutation } from '../domain/mutations';
import { useAppDispatch, useAppSelector, usePlatform } from '../store/hooks';
import { submitMutations } from '../store/outbox/actions';
import { getTargetId } from '../store/outbox/entries';
import { selectOutboxEntry } from '../store/outbox/selectors';

interface RecordEditorOptions<Fields> {
  /** The record to edit, or `undefined` to create one. */
  record: (Fields & { id: string }) | undefined;
  blankFields: Fields;
  /** The rejected outbox entry whose input the editor starts from and replaces. */
  rejectedId?: string;
  buildUpdate(changes: Partial<Fields>, id: string): Mutation;
  buildCreate?(fields: Fields, id: string): Mutation;
}

export interface RecordEditor<Fields> {
  recordId: string;
  initialFields: Fields;
  /** Queues the create, or an update of only the fields that the user changed. Throws a refusal. */
  save(fields: Fields): void;
}

export function pickChangedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const entries = Object.entries(after).filter(
    ([field, value]) => value !== before[field as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function useRecordEditor<Fields extends object>(
  options: RecordEditorOptions<Fields>,
): RecordEditor<Fields> {
  const { blankFields, rejectedId, buildCreate, buildUpdate } = options;
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const rejectedEntry = useAppSelector(state => selectOutboxEntry(state, rejectedId));

  // Compared with the record as it was opened, so that a teammate's later edit is not undone.
  const [{ original, recordId, initialFields }] = useState(() => ({
    original: options.record,
    recordId: options.record?.id ?? (rejectedEntry && getTargetId(rejectedEntry)) ?? generateId(),
    initialFields: { ...blankFields, ...options.record, ...rejectedEntry?.input },
  }));

  function buildMutation(fields: Fields): Mutation {
    if (!original && buildCreate) {
      return buildCreate(fields, recordId);
    }
    return buildUpdate(pickChangedFields(original ?? blankFields, fields), recordId);
  }

  return {
    recordId,
    initialFields,
    save: fields => dispatch(submitMutations([buildMutation(fields)], rejectedId)),
  };
}
