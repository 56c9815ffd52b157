import { blankJob } from '../../domain/jobs/jobDetailRules';
import { useToday } from '../../hooks/useToday';
import { useRecord } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import type { NewJobValues } from './newJobValues';

/** A new job is for today. A technician's goes to their own crew, and the office chooses one. */
export function useBlankJobValues(): NewJobValues {
  const today = useToday();
  const member = useRecord('member', useActor().memberId);
  const canAssign = usePermission('board.edit');
  return {
    ...blankJob,
    siteId: null,
    site: { address: '' },
    date: today,
    crewId: canAssign ? null : (member?.crewId ?? null),
  };
}
