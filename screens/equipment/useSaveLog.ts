import type { Mutation } from '../../domain/mutations';
import { useToday } from '../../hooks/useToday';
import { customerText } from '../../i18n/customerText';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { selectActor } from '../../store/session/selectors';
import { buildLogMutation, newRecordId, type LogValues } from './logValues';

interface SaveOptions {
  /** The ID for a new item. The default is a fresh one. */
  itemId?: string;
  rejectedId?: string;
}

/** Queues the in/out form, after the well and the job that it has to create. Throws a refusal. */
export function useSaveLog(siteId: string): (values: LogValues, options?: SaveOptions) => void {
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const today = useToday();
  const member = useRecord(
    'member',
    useAppSelector(state => selectActor(state).memberId),
  );

  return (values, { itemId = generateId(), rejectedId } = {}) => {
    const mutations: Mutation[] = [];
    let { wellId, jobId } = values;
    if (wellId === newRecordId) {
      wellId = generateId();
      const name = customerText.defaultWellName;
      mutations.push({ type: 'createWell', input: { id: wellId, siteId, name } });
    }
    if (jobId === newRecordId) {
      jobId = generateId();
      const title = customerText.jobTitles.equipment(values.type);
      mutations.push({
        type: 'createJob',
        input: { id: jobId, siteId, wellId, title, date: today, crewId: member?.crewId ?? null },
      });
    }
    mutations.push(buildLogMutation({ ...values, wellId, jobId }, itemId));
    dispatch(submitMutations(mutations, rejectedId));
  };
}
