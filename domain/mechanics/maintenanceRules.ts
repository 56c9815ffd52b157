import type { CalendarDate } from '../calendar';
import { findToday } from '../company/today';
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
  const isFuture = date > (yield* findToday(context));
  return isFuture ? { code: 'service_date_in_future' } : checkYear(date);
}

/**
 * The truck's readings only increase, because a service can be logged long after it was done.
 * An update passes only the readings that it changes, so that it cannot undo a corrected meter.
 */
function* advanceMeters(
  truckId: string,
  miles: number | null = null,
  hours: number | null = null,
): RuleSteps<RecordChange> {
  const truck = yield* requireRecord('truck', truckId);
  return putRecord('truck', {
    ...truck,
    odometerMiles: getHighestReading([truck.odometerMiles, miles]),
    engineHours: getHighestReading([truck.engineHours, hours]),
  });
}

function* validateInterval(interval: ServiceInterval, context: RuleContext): RuleSteps<void> {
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
}

const createServiceInterval: Rule<ServiceInterval> = {
  permission: 'mechanics.edit',
  *apply(interval, context) {
    yield* requireUnusedId('serviceInterval', interval.id);
    yield* validateInterval(interval, context);
    return [
      putRecord('serviceInterval', interval),
      yield* advanceMeters(interval.truckId, interval.startMiles, interval.startHours),
    ];
  },
};

const updateServiceInterval: Rule<Patch<ServiceIntervalFields>> = {
  permission: 'mechanics.edit',
  *apply(patch, context) {
    const interval = { ...(yield* requireRecord('serviceInterval', patch.id)), ...patch };
    yield* validateInterval(interval, context);
    return [
      putRecord('serviceInterval', interval),
      yield* advanceMeters(interval.truckId, patch.startMiles, patch.startHours),
    ];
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
function* validateEntry(entry: MaintenanceEntry, context: RuleContext): RuleSteps<void> {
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
}

const logMaintenance: Rule<Omit<MaintenanceEntry, 'memberId'>> = {
  permission: 'mechanics.edit',
  *apply(input, context) {
    yield* requireUnusedId('maintenanceEntry', input.id);
    const entry = { ...input, memberId: context.memberId };
    yield* validateEntry(entry, context);
    return [
      putRecord('maintenanceEntry', entry),
      yield* advanceMeters(entry.truckId, entry.odometerMiles, entry.engineHours),
    ];
  },
};

const updateMaintenanceEntry: Rule<Patch<MaintenanceFields>> = {
  permission: 'mechanics.edit',
  *apply(patch, context) {
    const entry = { ...(yield* requireRecord('maintenanceEntry', patch.id)), ...patch };
    yield* validateEntry(entry, context);
    return [
      putRecord('maintenanceEntry', entry),
      yield* advanceMeters(entry.truckId, patch.odometerMiles, patch.engineHours),
    ];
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
