import type { CalendarDate } from '../calendar';
import { hasPermission } from '../permissions';
import type { VisibilityTable } from '../visibility';

/** `null` is a meter that the truck does not have, or that was not read. */
export interface MeterReadings {
  odometerMiles: number | null;
  engineHours: number | null;
}

export interface TruckFields extends MeterReadings {
  unitNumber: string;
  description: string;
  /** The crew whose load lists default to this truck. */
  crewId: string | null;
}

export interface Truck extends TruckFields {
  id: string;
  archived: boolean;
}

/** A recurring service, due at whichever of its periods elapses first. */
export interface ServiceIntervalFields {
  name: string;
  everyMiles: number | null;
  everyHours: number | null;
  everyMonths: number | null;
  /** The baseline from which the periods count until a later service is logged. */
  startDate: CalendarDate;
  startMiles: number | null;
  startHours: number | null;
}

export interface ServiceInterval extends ServiceIntervalFields {
  id: string;
  truckId: string;
}

export interface MaintenanceFields extends MeterReadings {
  /** The interval that this service restarts. `null` is a one-off repair. */
  intervalId: string | null;
  date: CalendarDate;
  description: string;
  costCents: number | null;
}

export interface MaintenanceEntry extends MaintenanceFields {
  id: string;
  truckId: string;
  memberId: string;
}

export const truckProblemStatuses = ['open', 'fixed'] as const;

export interface TruckProblem {
  id: string;
  truckId: string;
  description: string;
  status: (typeof truckProblemStatuses)[number];
  memberId: string;
  createdAt: string;
}

export const toolStatuses = ['present', 'missing'] as const;

export interface TruckToolFields {
  name: string;
  status: (typeof toolStatuses)[number];
}

export interface TruckTool extends TruckToolFields {
  id: string;
  truckId: string;
  /** The instant of the latest tool check that included this tool. */
  checkedAt: string | null;
}

/** Its `id` is the ID of its job, so two offline phones cannot give one job two lists. */
export interface LoadList {
  id: string;
  truckId: string | null;
}

export interface LoadItemFields {
  desc: string;
  qty: number;
  unit: string;
}

/** An item copied from a job line has that line's ID, so a line is never copied twice. */
export interface LoadItem extends LoadItemFields {
  id: string;
  jobId: string;
  /** Sorts the items of one list. */
  order: number;
  /** The member who loaded the item, or `null` while it is not loaded. */
  loadedByMemberId: string | null;
}

export const shopOrderStatuses = ['requested', 'ordered', 'received', 'cancelled'] as const;
export type ShopOrderStatus = (typeof shopOrderStatuses)[number];

export interface ShopOrderItem {
  desc: string;
  qty: number;
}

export interface ShopOrderFields {
  /** May be empty except while the status is `ordered`. */
  supplier: string;
  items: ShopOrderItem[];
  truckId: string | null;
  jobId: string | null;
  note: string;
}

export interface ShopOrder extends ShopOrderFields {
  id: string;
  status: ShopOrderStatus;
  memberId: string;
  createdAt: string;
  orderedAt: string | null;
  receivedAt: string | null;
}

export interface MechanicRecords {
  truck: Truck;
  serviceInterval: ServiceInterval;
  maintenanceEntry: MaintenanceEntry;
  truckProblem: TruckProblem;
  truckTool: TruckTool;
  loadList: LoadList;
  loadItem: LoadItem;
  shopOrder: ShopOrder;
}

export const mechanicVisibility: VisibilityTable<MechanicRecords> = {
  truck: { permission: 'mechanics.use' },
  serviceInterval: { permission: 'mechanics.use' },
  maintenanceEntry: {
    permission: 'mechanics.use',
    redact: (entry, { role }) =>
      hasPermission(role, 'mechanics.edit') ? entry : { ...entry, costCents: null },
  },
  truckProblem: { permission: 'mechanics.use' },
  truckTool: { permission: 'mechanics.use' },
  loadList: { permission: 'mechanics.use' },
  loadItem: { permission: 'mechanics.use' },
  shopOrder: { permission: 'mechanics.use' },
};
