import type { CalendarDate } from '../../domain/calendar';
import type { Crew } from '../../domain/crews/records';
import type { Job } from '../../domain/jobs/records';
import { i18n } from '../../i18n';

/** A job's card, or without `job` the header of a day. */
export interface BoardRow {
  date: CalendarDate | null;
  job: Job | null;
}

export interface BoardColumn {
  key: string;
  kind: 'crew' | 'unassigned' | 'undated';
  crew: Crew | null;
  rows: BoardRow[];
  jobCount: number;
}

export interface BoardContent {
  dates: CalendarDate[];
  /** Sorted in Board order. */
  datedJobs: Job[];
  undatedJobs: Job[];
  crews: Crew[];
}

function listDatedRows({ dates, datedJobs }: BoardContent, crewId: string | null): BoardRow[] {
  const crewJobs = datedJobs.filter(job => job.crewId === crewId);
  return dates.flatMap(date => [
    ...(dates.length > 1 ? [{ date, job: null }] : []),
    ...crewJobs.filter(job => job.date === date).map(job => ({ date, job })),
  ]);
}

function buildColumn(heading: Pick<BoardColumn, 'kind' | 'crew'>, rows: BoardRow[]): BoardColumn {
  const jobCount = rows.filter(row => row.job).length;
  return { ...heading, key: heading.crew?.id ?? heading.kind, rows, jobCount };
}

/** Unassigned, each crew, and the jobs that have no date. */
export function buildColumns(content: BoardContent): BoardColumn[] {
  const { datedJobs, undatedJobs, crews } = content;
  // An archived crew keeps its column in the periods in which it has jobs.
  const shownCrews = crews.filter(
    crew => !crew.archived || datedJobs.some(job => job.crewId === crew.id),
  );
  return [
    buildColumn({ kind: 'unassigned', crew: null }, listDatedRows(content, null)),
    ...shownCrews.map(crew => buildColumn({ kind: 'crew', crew }, listDatedRows(content, crew.id))),
    buildColumn(
      { kind: 'undated', crew: null },
      undatedJobs.map(job => ({ date: null, job })),
    ),
  ];
}

export function formatColumnName({ kind, crew }: Pick<BoardColumn, 'kind' | 'crew'>): string {
  return crew?.name ?? i18n.t(kind === 'undated' ? 'board.noDate' : 'board.unassigned');
}
