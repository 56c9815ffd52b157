import { applyMutation } from '../domain/mutations';
import { getRecord, listRecords, runRuleSteps } from '../store/records/queries';
import { addConfirmedChanges } from '../store/records/tables';

/** Runs domain rules on records in memory. `changes` are the records that exist at the start. */
export function createRuleRunner(changes = []) {
  let tables = addConfirmedChanges({}, changes);
  const defaultContext = {
    companyId: 'company',
    memberId: 'member',
    role: 'owner',
    occurredAt: '2027-01-11T15:00:00.000Z',
  };

  function apply(type, input, context = {}) {
    const result = runRuleSteps(
      tables,
      applyMutation({ type, input }, { ...defaultContext, ...context }),
    );
    tables = addConfirmedChanges(tables, result);
    return result;
  }

  return {
    apply,
    /** The error that the mutation throws, or `null` when it applies. */
    getRefusal(type, input, context = {}) {
      try {
        apply(type, input, context);
        return null;
      } catch (error) {
        return error;
      }
    },
    get: (type, id) => getRecord(tables, type, id),
    list: type => listRecords(tables, type),
  };
}
