import type { CalendarDate } from '../calendar';

/** Tells a member that their crew was given a job, or that the job has a new date. */
export interface PushMessage {
  jobId: string;
  jobTitle: string;
  date: CalendarDate | null;
  isEmergency: boolean;
}
