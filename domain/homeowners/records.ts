import type { CalendarDate } from '../calendar';
import type { VisibilityTable } from '../visibility';

export const contactMethods = ['email', 'text'] as const;

export interface HomeownerContact {
  method: (typeof contactMethods)[number];
  /** Stored as a lowercase email address or an E.164 number. */
  recipient: string;
}

/** A homeowner's account. Whoever receives a code at `recipient` can sign in as the customer. */
export interface HomeownerLink extends HomeownerContact {
  id: string;
  customerId: string;
  invitedAt: string;
  /** The first sign-in. */
  linkedAt: string | null;
}

export interface RequestPhoto {
  id: string;
  requestId: string;
  fileId: string;
  order: number;
}

export interface WellCareFields {
  intervalMonths: number;
  /** Out of date once the checkup's job is finished. Read it through `getNextCheckup`. */
  dueDate: CalendarDate;
}

/** At most one per well, with the well's ID. */
export interface WellCare extends WellCareFields {
  id: string;
  customerId: string;
  /** The job that was created for the checkup of `dueDate`. */
  jobId: string | null;
}

/** One per company, with the company's ID. It is missing until its first change. */
export interface WellCareSettings {
  id: string;
  hasReminders: boolean;
}

export interface HomeownerRecords {
  homeownerLink: HomeownerLink;
  requestPhoto: RequestPhoto;
  wellCare: WellCare;
  wellCareSettings: WellCareSettings;
}

export const homeownerVisibility: VisibilityTable<HomeownerRecords> = {
  homeownerLink: { permission: 'homeowners.edit' },
  requestPhoto: { permission: 'requests.edit' },
  wellCare: { permission: 'customers.read' },
  wellCareSettings: { permission: 'homeowners.edit' },
};
