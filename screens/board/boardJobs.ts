import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendar';
import {
  computeOrderAtIndex,
  findDefaultIndex,
  sortByBoardOrder,
} from '../../domain/crews/boardOrder';
import { canMoveJob } from '../../domain/crews/rules';
import type { Job } from '../../domain/jobs/records';
import { submitMutations } from '../../store/outbox/actions';
import {
  createIncrementalSelector,
  diffRecords,
  updateSubset,
} from '../../store/records/incremental';
import { listRecordsBy } from '../../store/records/queries';
import type { AppThunk, RootState } from '../../store/types';
import type { Destination } from './dropTarget';

const getDateSelector = weakMapMemoize((date: CalendarDate | null) => {
  const isShown = (job: Job): boolean =>
    job.date === date && (date === null ? canMoveJob(job) : job.status !== 'cancelled');
  const selectUnsortedJobs = createIncrementalSelector({
    types: ['job'],
    build: tables => listRecordsBy(tables, 'job', 'date', date).filter(isShown),
    update: (jobs, previousTables, tables) =>
      updateSubset(jobs, diffRecords(previousTables, tables, 'job'), isShown),
  });
  return createSelector([selectUnsortedJobs], sortByBoardOrder);
});

/** In Board order. `null` selects the open jobs that have no date. */
export function selectJobsOnDate(state: RootState, date: CalendarDate | null): Job[] {
  return getDateSelector(date)(state);
}

/** The jobs at `destination`, in Board order. Undated jobs share one list, whatever their crew. */
export function selectJobsAt(state: RootState, { crewId, date }: Destination): Job[] {
  return selectJobsOnDate(state, date).filter(job => date === null || job.crewId === crewId);
}

/** Throws the rule's refusal. */
export function moveJobTo(job: Job, destination: Destination): AppThunk {
  return (dispatch, getState) => {
    const { crewId, date, previousJobId } = destination;
    const siblings = selectJobsAt(getState(), destination).filter(({ id }) => id !== job.id);
    const index =
      previousJobId === undefined
        ? findDefaultIndex(job, siblings)
        : siblings.findIndex(({ id }) => id === previousJobId) + 1;
    const order = computeOrderAtIndex(job, siblings, index);
    dispatch(submitMutations([{ type: 'moveJob', input: { id: job.id, crewId, date, order } }]));
  };
}
