import { getMutationPermission } from '../../domain/mutations';
import { hasPermission } from '../../domain/permissions';
import { getRecord } from '../../store/records/queries';
import { selectActor } from '../../store/session/selectors';
import { billingInputs } from './billing';
import { customerInputs } from './customers';
import { jobInputs } from './jobs';
import { mechanicInputs } from './mechanics';
import { timeInputs } from './time';

/** Builds the input of each mutation type from what one phone shows. */
const inputBuilders = {
  ...customerInputs,
  ...jobInputs,
  ...billingInputs,
  ...timeInputs,
  ...mechanicInputs,
};

// Everyone works on the few newest records of a type, so that their edits conflict.
const candidateCount = 4;
const searchedIdCount = 100;

class MissingRecordError extends Error {}

export function createWorkload(random) {
  /** The IDs that any phone has created, oldest first. */
  const idsByType = {};

  function pickRecord(tables, type) {
    const candidates = (idsByType[type] ?? [])
      .slice(-searchedIdCount)
      .flatMap(id => getRecord(tables, type, id) ?? [])
      .slice(-candidateCount);
    if (candidates.length === 0) {
      throw new MissingRecordError();
    }
    return random.pickItem(candidates);
  }

  function pickType(phone) {
    const { role } = selectActor(phone.state);
    return random.pickItem(
      Object.keys(inputBuilders).filter(type => hasPermission(role, getMutationPermission(type))),
    );
  }

  /** Returns `null` when the phone lacks a record that `type` needs. */
  function buildEdit(phone, type = pickType(phone)) {
    const { tables } = phone.state.replica;
    const newIds = [];
    const context = {
      ...random,
      tables,
      actor: selectActor(phone.state),
      now: new Date(phone.nowMs).toISOString(),
      pickText: prefix => `${prefix} ${random.pickInteger(1, 999_999)}`,
      pickRecord: recordType => pickRecord(tables, recordType),
      pickId: recordType => pickRecord(tables, recordType).id,
      /** Makes the record that this mutation creates available to later ones. */
      createId(recordType, id = random.generateId()) {
        newIds.push([recordType, id]);
        return id;
      },
    };
    try {
      return {
        mutation: { type, input: inputBuilders[type](context) },
        rememberNewIds: () =>
          newIds.forEach(([recordType, id]) => (idsByType[recordType] ??= []).push(id)),
      };
    } catch (error) {
      if (error instanceof MissingRecordError) {
        return null;
      }
      throw error;
    }
  }

  return { buildEdit };
}
