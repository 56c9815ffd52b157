import { addDays } from '../../domain/calendar';
import {
  computeInitialOrder,
  computeOrderAtIndex,
  findDefaultIndex,
} from '../../domain/crews/boardOrder';
import { putRecord } from '../../domain/records';
import { buildColumns, formatColumnName } from '../../screens/board/boardColumns';
import { selectJobsOnDate } from '../../screens/board/boardJobs';
import { resolveDestination } from '../../screens/board/dropTarget';
import { buildTables } from '../../store/records/tables';

const [monday, tuesday] = ['2027-05-10', '2027-05-11'];
const job = { id: 'job', crewId: 'first', date: monday, order: 1 };
const crews = [
  { id: 'first', name: 'Crew 1', archived: false },
  { id: 'second', name: 'Crew 2', archived: false },
];

function buildTwoDayColumns(columnCrews = crews) {
  return buildColumns({
    dates: [monday, tuesday],
    datedJobs: [job],
    undatedJobs: [],
    crews: columnCrews,
  });
}

function resolveDrop(target, droppedJob = job) {
  return resolveDestination(droppedJob, target, buildTwoDayColumns(), monday);
}

test("a drop under a day's header takes that day and the column's crew", () => {
  const destination = resolveDrop({ kind: 'column', key: 'second', rowIndex: 2 });

  expect(destination).toEqual({ crewId: 'second', date: tuesday, previousJobId: null });
});

test.each([1, 2])('a drop at row %i, beside the job itself, moves nothing', rowIndex => {
  expect(resolveDrop({ kind: 'column', key: 'first', rowIndex })).toBeNull();
});

test("an undated job dropped on a crew's chip takes the selected date", () => {
  const destination = resolveDrop({ kind: 'chip', key: 'second' }, { ...job, date: null });

  expect(destination).toEqual({ crewId: 'second', date: monday });
});

test('an archived crew has a column only where it has jobs', () => {
  const columns = buildTwoDayColumns(crews.map(crew => ({ ...crew, archived: true })));

  expect(columns.map(formatColumnName)).toEqual(['Unassigned', 'Crew 1', 'No date']);
});

test.each([0, 1, 2])('the order computed for index %i sorts the job at that index', index => {
  const siblings = [{ order: 10 }, { order: 11 }];

  const order = computeOrderAtIndex(job, siblings, index);

  expect(siblings.filter(sibling => sibling.order < order)).toHaveLength(index);
});

test.each([
  [true, 1],
  [false, 2],
])('a job with isEmergency %s joins another day at index %i', (isEmergency, expectedIndex) => {
  const siblings = [{ isEmergency: true }, { isEmergency: false }];

  expect(findDefaultIndex({ ...job, isEmergency }, siblings)).toBe(expectedIndex);
});

test('a job moved behind an emergency stays behind the next emergency', () => {
  const [firstOrder, nextOrder] = ['2027-05-10T13:00:00Z', '2027-05-10T14:00:00Z'].map(createdAt =>
    computeInitialOrder({ createdAt, isEmergency: true }),
  );

  const order = computeOrderAtIndex(job, [{ order: firstOrder }], 1);

  expect(order).toBeGreaterThan(nextOrder);
});

test("reading a day of 20,000 indexed jobs touches only that day's jobs", () => {
  const readIds = new Set();
  const changes = Array.from({ length: 20_000 }, (_item, index) => {
    const record = { id: `job-${index}`, date: addDays(monday, index % 2000), order: index };
    const get = (fields, field) => {
      readIds.add(fields.id);
      return fields[field];
    };
    return putRecord('job', new Proxy(record, { get }));
  });
  const state = { replica: { tables: buildTables([changes]) } };
  selectJobsOnDate(state, monday);
  readIds.clear();

  const jobs = selectJobsOnDate(state, tuesday);

  expect([jobs.length, readIds.size]).toEqual([10, 10]);
});
