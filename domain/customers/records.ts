import type { VisibilityTable } from '../visibility';

export interface CustomerFields {
  name: string;
  phone: string;
  email: string;
  notes: string;
}

export interface Customer extends CustomerFields {
  id: string;
  archived: boolean;
  createdAt: string;
}

export interface SiteFields {
  address: string;
  lat: number | null;
  lng: number | null;
  accessNotes: string;
}

export interface Site extends SiteFields {
  id: string;
  customerId: string;
  archived: boolean;
}

/** Levels are feet below the ground. `null` means unknown. */
export interface WellFields {
  name: string;
  depthFt: number | null;
  staticLevelFt: number | null;
  pumpingLevelFt: number | null;
  casingIn: number | null;
  yieldGpm: number | null;
  drilledYear: number | null;
  notes: string;
}

export interface Well extends WellFields {
  id: string;
  siteId: string;
  archived: boolean;
}

export interface CustomerRecords {
  customer: Customer;
  site: Site;
  well: Well;
}

export const customerVisibility: VisibilityTable<CustomerRecords> = {
  customer: { permission: 'customers.read' },
  site: { permission: 'customers.read' },
  well: { permission: 'customers.read' },
};
