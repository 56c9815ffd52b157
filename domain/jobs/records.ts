import type { CalendarDate } from '../calendar';
import { hasPermission } from '../permissions';
import type { VisibilityTable } from '../visibility';

export const jobStatuses = [
  'requested',
  'scheduled',
  'in_progress',
  'done',
  'invoiced',
  'cancelled',
] as const;
export type JobStatus = (typeof jobStatuses)[number];

export interface JobFields {
  title: string;
  description: string;
  isEmergency: boolean;
  wellId: string | null;
  /** `HH:MM` in the company's time zone. */
  arrivalStart: string | null;
  arrivalEnd: string | null;
}

/** A job's position on the Board. */
export interface JobSchedule {
  crewId: string | null;
  date: CalendarDate | null;
  /** Sorts the jobs of one crew and day. It can be fractional, so that a move writes one job. */
  order: number;
}

export interface Job extends JobFields, JobSchedule {
  id: string;
  customerId: string;
  siteId: string;
  status: JobStatus;
  createdAt: string;
  startedAt: string | null;
  completedAt: string | null;
}

export interface JobLine {
  id: string;
  jobId: string;
  desc: string;
  qty: number;
  unit: string;
  unitCents: number;
  taxable: boolean;
  /** Sorts the lines of one job. */
  order: number;
}

export interface JobRecords {
  job: Job;
  jobLine: JobLine;
}

export const jobVisibility: VisibilityTable<JobRecords> = {
  job: { permission: 'jobs.read' },
  jobLine: {
    permission: 'jobs.read',
    redact: (line, { role }) =>
      hasPermission(role, 'prices.read') ? line : { ...line, unitCents: 0 },
  },
};
