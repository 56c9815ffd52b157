import { toCalendarDate, type CalendarDate } from '../calendar';
import { deleteRecord, putRecord, type RecordChange } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleContext,
  type RuleSteps,
} from '../rule';
import { checkYear } from '../time/shifts';
import { assertValid, checkNumber, checkText, maxLengths, type Violation } from '../validation';
import type {
  MaintenanceEntry,
  MaintenanceFields,
  ServiceInterval,
  ServiceIntervalFields,
} from './records';
import { getHighestReading } from './serviceStatus';
import { checkDescription, hoursConstraints, milesConstraints } from './validation';

const monthsConstraints = { min: 1, max: 120, decimalPlaces: 0 };
const costDollarsConstraints = { min: 0, max: 1_000_000, decimalPlaces: 2 };

/** Checks in dollars, the unit in which the user reads the limit. */
function checkCostCents(costCents: number | null): Violation | null {
  return checkNumber(costCents === null ? null : costCents / 100, costDollarsConstraints);
}

function* checkServiceDate(date: CalendarDate, context: RuleContext): RuleSteps<Violation | null> {
  const { timeZone } = yield* requireRecord('company', context.companyId);
  const isFuture = date > toCalendarDate(context.occurredAt, timeZone);
  return isFuture ? { code: 'service_date_in_future' } : checkYear(date);
}

/** The truck's readings only increase, because a service can be logged long after it was done. */
function* advanceMeters(
  truckId: string,
  miles: number | null,
  hours: number | null,
): RuleSteps<RecordChange> {
  const truck = yield* requireRecord('truck', truckId);
  return putRecord('truck', {
    ...truck,
    odometerMiles: getHighestReading([truck.odometerMiles, miles]),
    engineHours: getHighestReading([truck.engineHours, hours]),
  });
}

function* saveInterval(interval: ServiceInterval, context: RuleContext): RuleSteps<RecordChange[]> {
  const { everyMiles, everyHours, everyMonths, startMiles, startHours } = interval;
  const hasPeriod = [everyMiles, everyHours, everyMonths].some(period => period !== null);
  assertValid({
    name: checkText(interval.name, { required: true, maxLength: maxLengths.name }),
    everyMiles: hasPeriod
      ? checkNumber(everyMiles, { ...milesConstraints, min: 1 })
      : { code: 'interval_required' },
    everyHours: checkNumber(everyHours, { ...hoursConstraints, min: 1 }),
    everyMonths: checkNumber(everyMonths, monthsConstraints),
    startDate: yield* checkServiceDate(interval.startDate, context),
    startMiles: checkNumber(startMiles, { ...milesConstraints, required: everyMiles !== null }),
    startHours: checkNumber(startHours, { ...hoursConstraints, required: everyHours !== null }),
  });
  return [
    putRecord('serviceInterval', interval),
    yield* advanceMeters(interval.truckId, startMiles, startHours),
  ];
}

const createServiceInterval: Rule<ServiceInterval> = {
  permission: 'mechanics.edit',
  *apply(interval, context) {
    yield* requireUnusedId('serviceInterval', interval.id);
    return yield* saveInterval(interval, context);
  },
};

const updateServiceInterval: Rule<Patch<ServiceIntervalFields>> = {
  permission: 'mechanics.edit',
  *apply(patch, context) {
    const interval = yield* requireRecord('serviceInterval', patch.id);
    return yield* saveInterval({ ...interval, ...patch }, context);
  },
};

/** The interval's entries stay in the maintenance log. */
const deleteServiceInterval: Rule<{ id: string }> = {
  permission: 'mechanics.edit',
  *apply({ id }) {
    yield* requireRecord('serviceInterval', id);
    const entries = yield* findRecords('maintenanceEntry', 'intervalId', id);
    return [
      ...entries.map(entry => putRecord('maintenanceEntry', { ...entry, intervalId: null })),
      deleteRecord('serviceInterval', id),
    ];
  },
};

/** An entry needs each reading that its interval counts, or that period could not restart. */
function* saveEntry(entry: MaintenanceEntry, context: RuleContext): RuleSteps<RecordChange[]> {
  const { truckId, intervalId, odometerMiles, engineHours } = entry;
  const interval = intervalId === null ? null : yield* requireRecord('serviceInterval', intervalId);
  assertValid({
    intervalId:
      interval && interval.truckId !== truckId ? { code: 'interval_of_other_truck' } : null,
    description: checkDescription(entry.description),
    date: yield* checkServiceDate(entry.date, context),
    odometerMiles: checkNumber(odometerMiles, {
      ...milesConstraints,
      required: Boolean(interval?.everyMiles),
    }),
    engineHours: checkNumber(engineHours, {
      ...hoursConstraints,
      required: Boolean(interval?.everyHours),
    }),
    costCents: checkCostCents(entry.costCents),
  });
  return [
    putRecord('maintenanceEntry', entry),
    yield* advanceMeters(truckId, odometerMiles, engineHours),
  ];
}

const logMaintenance: Rule<Omit<MaintenanceEntry, 'memberId'>> = {
  permission: 'mechanics.edit',
  *apply(input, context) {
    yield* requireUnusedId('maintenanceEntry', input.id);
    return yield* saveEntry({ ...input, memberId: context.memberId }, context);
  },
};

const updateMaintenanceEntry: Rule<Patch<MaintenanceFields>> = {
  permission: 'mechanics.edit',
  *apply(patch, context) {
    const entry = yield* requireRecord('maintenanceEntry', patch.id);
    return yield* saveEntry({ ...entry, ...patch }, context);
  },
};

const deleteMaintenanceEntry: Rule<{ id: string }> = {
  permission: 'mechanics.edit',
  *apply({ id }) {
    yield* requireRecord('maintenanceEntry', id);
    return [deleteRecord('maintenanceEntry', id)];
  },
};

export function sumCostCents(entries: readonly MaintenanceEntry[]): number {
  return entries.reduce((total, { costCents }) => total + (costCents ?? 0), 0);
}

export const maintenanceRules = {
  createServiceInterval,
  updateServiceInterval,
  deleteServiceInterval,
  logMaintenance,
  updateMaintenanceEntry,
  deleteMaintenanceEntry,
};
