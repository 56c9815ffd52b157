import type { VisibilityTable } from '../visibility';

export interface Crew {
  id: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  archived: boolean;
}

export interface CrewRecords {
  crew: Crew;
}

export const crewVisibility: VisibilityTable<CrewRecords> = {
  crew: { permission: 'jobs.read' },
};
