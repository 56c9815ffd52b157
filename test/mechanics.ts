import { putRecord } from '../domain/records';
import { createRuleRunner } from './rules';

export const truckFields = {
  unitNumber: '12',
  description: '',
  crewId: null,
  odometerMiles: 84_000,
  engineHours: 3100,
};

export const oilChange = {
  id: 'oil',
  truckId: 'truck',
  name: 'Oil and filter',
  everyMiles: 5000,
  everyHours: null,
  everyMonths: null,
  startDate: '2026-10-01',
  startMiles: 80_000,
  startHours: null,
};

export const serviceEntry = {
  id: 'entry',
  truckId: 'truck',
  intervalId: null,
  date: '2027-01-11',
  description: 'Oil and filter',
  odometerMiles: 84_500,
  engineHours: null,
  costCents: null,
};

/** A company with the add-on, one truck, and one job with one line. */
export function createShopRunner() {
  const shop = createRuleRunner([
    putRecord('company', { id: 'company', timeZone: 'America/Chicago', plan: { mechanics: true } }),
    putRecord('job', { id: 'job' }),
    putRecord('jobLine', {
      id: 'line',
      jobId: 'job',
      desc: 'Drop pipe',
      qty: 200,
      unit: 'ft',
      order: 1,
    }),
  ]);
  shop.apply('createTruck', { id: 'truck', ...truckFields });
  return shop;
}
