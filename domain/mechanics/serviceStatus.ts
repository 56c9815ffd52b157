import { addMonths, countDaysBetween, type CalendarDate } from '../calendar';
import type { MaintenanceEntry, MeterReadings, ServiceInterval } from './records';

export type ServiceState = 'ok' | 'due' | 'overdue';
type ServiceUnit = 'miles' | 'hours' | 'days';

export interface ServiceStatus {
  interval: ServiceInterval;
  state: ServiceState;
  /** The unit of the period that decides `state`. */
  unit: ServiceUnit;
  /** In `unit`. Negative when overdue. */
  remaining: number;
  /** 0 directly after a service, 1 at the due point, and above 1 when overdue. */
  elapsedFraction: number;
}

/** A service is due in the last tenth of a period, and at most 30 days ahead of its date. */
const dueFraction = 0.1;
const maxDueDayCount = 30;

const urgencyByState: Record<ServiceState, number> = { ok: 0, due: 1, overdue: 2 };

export function getHighestReading(readings: readonly (number | null)[]): number | null {
  const values = readings.filter(reading => reading !== null);
  return values.length === 0 ? null : Math.max(...values);
}

export function sortByUrgency(statuses: readonly ServiceStatus[]): ServiceStatus[] {
  return [...statuses].sort(
    (first, second) =>
      urgencyByState[second.state] - urgencyByState[first.state] ||
      second.elapsedFraction - first.elapsedFraction,
  );
}

function measurePeriod(
  interval: ServiceInterval,
  unit: ServiceUnit,
  period: number,
  elapsed: number,
): ServiceStatus {
  // Engine hours have one decimal, so rounding removes the floating-point error of the subtraction.
  const remaining = Math.round((period - elapsed) * 10) / 10;
  const dueMargin = Math.min(period * dueFraction, unit === 'days' ? maxDueDayCount : Infinity);
  const stateBeforeDuePoint = remaining <= dueMargin ? 'due' : 'ok';
  const state = remaining < 0 ? 'overdue' : stateBeforeDuePoint;
  return { interval, state, unit, remaining, elapsedFraction: elapsed / period };
}

function measureMeter(current: number | null, serviceReadings: (number | null)[]): number {
  return Math.max(0, (current ?? 0) - (getHighestReading(serviceReadings) ?? 0));
}

/** The most urgent period of `interval`. `truckEntries` is the maintenance log of its truck. */
export function getServiceStatus(
  interval: ServiceInterval,
  truck: MeterReadings,
  truckEntries: readonly MaintenanceEntry[],
  today: CalendarDate,
): ServiceStatus {
  const { everyMiles, everyHours, everyMonths, startMiles, startHours, startDate } = interval;
  const entries = truckEntries.filter(entry => entry.intervalId === interval.id);
  const statuses: ServiceStatus[] = [];
  if (everyMiles !== null) {
    const readings = [startMiles, ...entries.map(entry => entry.odometerMiles)];
    const miles = measureMeter(truck.odometerMiles, readings);
    statuses.push(measurePeriod(interval, 'miles', everyMiles, miles));
  }
  if (everyHours !== null) {
    const readings = [startHours, ...entries.map(entry => entry.engineHours)];
    const hours = measureMeter(truck.engineHours, readings);
    statuses.push(measurePeriod(interval, 'hours', everyHours, hours));
  }
  if (everyMonths !== null) {
    const lastDate = entries.reduce((last, { date }) => (date > last ? date : last), startDate);
    const periodDays = countDaysBetween(lastDate, addMonths(lastDate, everyMonths));
    statuses.push(measurePeriod(interval, 'days', periodDays, countDaysBetween(lastDate, today)));
  }
  const [status] = sortByUrgency(statuses);
  if (!status) {
    throw new Error(`Service interval ${interval.id} has no period`);
  }
  return status;
}
