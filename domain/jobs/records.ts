import type { CalendarDate } from '../calendar';
import type { LineFields } from '../lines';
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

export interface JobLine extends LineFields {
  id: string;
  jobId: string;
  /** Sorts the lines of one job. */
  order: number;
}

/** What a member adds to a job. Each is its own record, so additions from two phones both stay. */
export interface JobAttachment {
  id: string;
  jobId: string;
  memberId: string;
  createdAt: string;
}

export interface JobNote extends JobAttachment {
  text: string;
}

export interface JobPhoto extends JobAttachment {
  /** The file uploads apart from this record, and can arrive after it. */
  fileId: string;
}

export interface JobSignature extends JobAttachment {
  signerName: string;
  /** SVG path data in the coordinates of `signatureSize`. */
  svgPath: string;
}

export const serviceRequestStatuses = ['new', 'converted', 'closed'] as const;

export interface ServiceRequest {
  id: string;
  customerId: string;
  wellId: string | null;
  message: string;
  isNoWater: boolean;
  status: (typeof serviceRequestStatuses)[number];
  /** The job that the request became. Set exactly when `status` is `converted`. */
  jobId: string | null;
  createdAt: string;
}

export interface JobRecords {
  job: Job;
  jobLine: JobLine;
  jobNote: JobNote;
  jobPhoto: JobPhoto;
  jobSignature: JobSignature;
  serviceRequest: ServiceRequest;
}

export const jobVisibility: VisibilityTable<JobRecords> = {
  job: { permission: 'jobs.read' },
  jobLine: {
    permission: 'jobs.read',
    redact: (line, { role }) =>
      hasPermission(role, 'prices.read') ? line : { ...line, unitCents: 0 },
  },
  jobNote: { permission: 'jobs.read' },
  jobPhoto: { permission: 'jobs.read' },
  jobSignature: { permission: 'jobs.read' },
  serviceRequest: { permission: 'requests.edit' },
};
