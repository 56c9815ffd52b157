import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendar';
import type { Job } from '../../domain/jobs/records';
import { isJobOpen } from '../../domain/jobs/status';
import { sortNewestFirst } from '../../utils/sorting';
import { createIncrementalSelector, diffRecords, updateSubset } from '../records/incremental';
import { filterRecords } from '../records/queries';
import type { RootState } from '../types';

function createJobsSelector(isIncluded: (job: Job) => boolean): (state: RootState) => Job[] {
  return createIncrementalSelector({
    types: ['job'],
    build: tables => filterRecords(tables, 'job', isIncluded),
    update: (jobs, previousTables, tables) =>
      updateSubset(jobs, diffRecords(previousTables, tables, 'job'), isIncluded),
  });
}

/** In no particular order. */
export const selectOpenJobs = createJobsSelector(isJobOpen);

const getDueJobsSelector = lruMemoize((today: CalendarDate) =>
  createJobsSelector(
    job =>
      isJobOpen(job) && (job.date === null || job.date <= today || job.status === 'in_progress'),
  ),
);

/** The open jobs, without those that are booked after `today` and not started. */
export function selectDueJobs(state: RootState, today: CalendarDate): Job[] {
  return getDueJobsSelector(today)(state);
}

/** The jobs that are done and not invoiced, most recently completed first. */
export const selectUninvoicedJobs = createSelector(
  [createJobsSelector(job => job.status === 'done')],
  jobs => sortNewestFirst(jobs, ({ completedAt, createdAt }) => completedAt ?? createdAt),
);
