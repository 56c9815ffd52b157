import { findNearestVisit } from '../../domain/customers/nearestVisit';

const today = '2027-05-11';

test('the first upcoming job comes before any finished one', () => {
  const jobs = [
    { status: 'done', date: '2027-05-10' },
    { status: 'scheduled', date: '2027-06-01' },
    { status: 'scheduled', date: '2027-05-14' },
  ];

  expect(findNearestVisit(jobs, today)).toEqual({ date: '2027-05-14', isUpcoming: true });
});

test('with no upcoming job, the latest finished one is the visit', () => {
  const jobs = [
    { status: 'invoiced', date: '2026-10-02' },
    { status: 'done', date: '2025-03-01' },
  ];

  expect(findNearestVisit(jobs, today)).toEqual({ date: '2026-10-02', isUpcoming: false });
});

test('a cancelled, undated or missed job is no visit', () => {
  const jobs = [
    { status: 'cancelled', date: '2027-05-14' },
    { status: 'requested', date: null },
    { status: 'scheduled', date: '2027-05-10' },
  ];

  expect(findNearestVisit(jobs, today)).toBeNull();
});
