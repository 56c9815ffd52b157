import { getServiceStatus } from '../../domain/mechanics/serviceStatus';
import { oilChange, serviceEntry, truckFields } from '../../test/mechanics';

const today = '2027-01-11';

test.each([
  [84_499, 'ok', 501],
  [84_500, 'due', 500],
  [85_000, 'due', 0],
  [85_001, 'overdue', -1],
])('at %d miles a service for 85,000 miles is %s', (odometerMiles, state, remaining) => {
  const status = getServiceStatus(oilChange, { ...truckFields, odometerMiles }, [], today);

  expect(status).toMatchObject({ state, remaining, unit: 'miles' });
});

test('engine hours are exact at the due point', () => {
  const interval = { ...oilChange, everyMiles: null, everyHours: 250, startHours: 1000.4 };

  const status = getServiceStatus(interval, { ...truckFields, engineHours: 1250.4 }, [], today);

  expect(status).toMatchObject({ state: 'due', unit: 'hours' });
});

test.each([
  ['2027-08-31', 'ok'],
  ['2027-09-01', 'due'],
  ['2027-10-02', 'overdue'],
])('on %s a yearly service for October 1 is %s', (date, state) => {
  const interval = { ...oilChange, everyMiles: null, everyMonths: 12 };

  expect(getServiceStatus(interval, truckFields, [], date).state).toBe(state);
});

test('the period that elapses first decides', () => {
  const status = getServiceStatus({ ...oilChange, everyMonths: 3 }, truckFields, [], today);

  expect(status).toMatchObject({ state: 'overdue', unit: 'days', remaining: -10 });
});

test.each([
  ['oil', 4500],
  [null, 0],
])('an entry for the interval %s leaves %d miles', (intervalId, remaining) => {
  const truck = { ...truckFields, odometerMiles: 85_000 };

  const status = getServiceStatus(oilChange, truck, [{ ...serviceEntry, intervalId }], today);

  expect(status.remaining).toBe(remaining);
});
