import type { CalendarDate } from '../../domain/calendar';
import type { Job, JobSchedule } from '../../domain/jobs/records';
import type { BoardColumn } from './boardColumns';

export interface DropTarget {
  kind: 'day' | 'chip' | 'column';
  /** The date of a day, or the key of a column. */
  key: string;
  /** In a column, the index of the row before which the job is inserted. */
  rowIndex?: number;
}

export interface Destination extends Pick<JobSchedule, 'crewId' | 'date'> {
  /** The job after which it is inserted. `null` makes it first, and `undefined` is the default. */
  previousJobId?: string | null;
}

export function resolveDestination(
  job: Job,
  target: DropTarget,
  columns: BoardColumn[],
  selectedDate: CalendarDate,
): Destination | null {
  if (target.kind === 'day') {
    return target.key === job.date ? null : { crewId: job.crewId, date: target.key };
  }
  const column = columns.find(({ key }) => key === target.key);
  if (!column) {
    return null;
  }
  const isUndated = column.kind === 'undated';
  const crewId = isUndated ? job.crewId : (column.crew?.id ?? null);
  if (target.rowIndex === undefined) {
    const date = isUndated ? null : (job.date ?? selectedDate);
    return crewId === job.crewId && date === job.date ? null : { crewId, date };
  }
  const previousRow = column.rows[target.rowIndex - 1];
  if (previousRow?.job?.id === job.id || column.rows[target.rowIndex]?.job?.id === job.id) {
    return null;
  }
  return {
    crewId,
    date: isUndated ? null : (previousRow?.date ?? selectedDate),
    previousJobId: previousRow?.job?.id ?? null,
  };
}
