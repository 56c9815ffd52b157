import { createSelector } from '@reduxjs/toolkit';
import type { Job } from '../../domain/jobs/records';
import { openJobStatuses } from '../../domain/jobs/status';
import { sortNewestFirst } from '../../utils/sorting';
import { listRecordsBy } from '../records/queries';
import { getTable, type RecordTable } from '../records/tables';
import type { RootState } from '../types';

/** The lists below can hold thousands of jobs, so they are rebuilt only when this table changes. */
function selectJobTable(state: RootState): RecordTable<Job> {
  return getTable(state.replica.tables, 'job');
}

export const selectOpenJobs = createSelector([selectJobTable], job =>
  openJobStatuses.flatMap(status => listRecordsBy({ job }, 'job', 'status', status)),
);

/** The jobs that are done and not invoiced, most recently completed first. */
export const selectUninvoicedJobs = createSelector([selectJobTable], job =>
  sortNewestFirst(
    listRecordsBy({ job }, 'job', 'status', 'done'),
    ({ completedAt, createdAt }) => completedAt ?? createdAt,
  ),
);
