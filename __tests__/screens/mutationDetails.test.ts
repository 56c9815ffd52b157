import { describeInput } from '../../screens/sync/describeInput';
import { describeSubject } from '../../screens/sync/describeSubject';
import { addConfirmedChanges } from '../../store/records/tables';

const records = {
  customer: { id: 'customer', name: 'Dana Whitfield' },
  site: { id: 'site', customerId: 'customer' },
  well: { id: 'well', siteId: 'site', name: 'House well' },
  job: { id: 'job', customerId: 'customer', title: 'No water' },
  equipment: { id: 'pump', wellId: 'well' },
};
const tables = addConfirmedChanges(
  {},
  Object.entries(records).map(([type, record]) => ({ type, id: record.id, record })),
);

test.each([
  ['completeJob', { id: 'job' }, 'No water · Dana Whitfield'],
  ['addJobNote', { id: 'note', jobId: 'job' }, 'No water · Dana Whitfield'],
  ['updateEquipment', { id: 'pump' }, 'House well · Dana Whitfield'],
  ['createJob', { id: 'job', title: 'No water' }, 'Dana Whitfield'],
  ['deleteJobNote', { id: 'note' }, ''],
])('the subject of %s with %j is "%s"', (type, input, expected) => {
  expect(describeSubject(tables, { type, input })).toBe(expected);
});

test.each([
  ['moveJob', { id: 'job', date: '2027-05-11', order: 3 }, 'May 11, 2027'],
  ['updateJob', { id: 'job', arrivalStart: '13:30' }, '1:30 PM'],
  ['updateWell', { id: 'well', depthFt: 1200, drilledYear: 1998 }, '1,200 · 1998'],
  ['updateCrew', { id: 'crew', name: 'North', color: '#1583B0' }, 'North'],
])('the input of %s with %j reads "%s"', (type, input, expected) => {
  expect(describeInput({ type, input })).toBe(expected);
});
