import type { VisibilityTable } from '../visibility';

/** The colors that the app offers. Each has a contrast of 3:1 on the light and the dark page. */
export const crewColors = {
  blue: '#1583B0',
  orange: '#C2640F',
  green: '#2E8B57',
  purple: '#8E63CE',
  red: '#D2453A',
  pink: '#C64D92',
  olive: '#85801C',
  slate: '#6B7C8A',
};

export interface CrewFields {
  name: string;
  /** `#RRGGBB`. */
  color: string;
}

export interface Crew extends CrewFields {
  id: string;
  archived: boolean;
}

export interface CrewRecords {
  crew: Crew;
}

export const crewVisibility: VisibilityTable<CrewRecords> = {
  crew: { permission: 'jobs.read' },
};
