import type { CalendarDate } from '../../domain/calendar';
import {
  buildDayPlan,
  listUnfinishedJobs,
  listUnscheduledJobs,
  type DayPlan,
} from '../../domain/jobs/dayPlan';
import type { Job } from '../../domain/jobs/records';
import { useAppSelector } from '../../store/hooks';
import { selectDueJobs } from '../../store/jobs/statusSelectors';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useActor } from '../../store/session/hooks';
import { sortNewestFirst } from '../../utils/sorting';

interface TodayJobs {
  crewId: string | null;
  plan: DayPlan;
  unfinishedJobs: Job[];
  unscheduledJobs: Job[];
}

export function useTodayJobs(today: CalendarDate): TodayJobs {
  const { memberId, role } = useActor();
  const crewId = useRecord('member', memberId)?.crewId ?? null;
  const viewer = { crewId, role };
  const dueJobs = useAppSelector(state => selectDueJobs(state, today));
  return {
    crewId,
    plan: buildDayPlan(useRecordsBy('job', 'date', today), viewer),
    unfinishedJobs: sortNewestFirst(
      listUnfinishedJobs(dueJobs, viewer, today),
      job => job.date ?? job.createdAt,
    ),
    unscheduledJobs: sortNewestFirst(
      listUnscheduledJobs(dueJobs, viewer, today),
      job => job.createdAt,
    ),
  };
}
