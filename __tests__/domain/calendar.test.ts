import { toCalendarDate } from '../../domain/calendar';

test('at 01:30 UTC on January 16 it is still January 15 in Chicago', () => {
  expect(toCalendarDate('2027-01-16T01:30:00Z', 'America/Chicago')).toBe('2027-01-15');
});
