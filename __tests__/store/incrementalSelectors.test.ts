import { deleteRecord, putRecord } from '../../domain/records';
import { selectJobsOnDate } from '../../screens/board/boardJobs';
import { selectSortedDocuments } from '../../store/billing/documentList';
import { selectMonthlyIncome, selectReceivables } from '../../store/billing/summary';
import { selectDirectory } from '../../store/customers/directory';
import { selectSerialMatches } from '../../store/equipment/selectors';
import {
  selectDueJobs,
  selectOpenJobs,
  selectUninvoicedJobs,
} from '../../store/jobs/statusSelectors';
import { filterRecords, getRecord, listRecords } from '../../store/records/queries';
import {
  addConfirmedChanges,
  addPendingChanges,
  buildTables,
  clearPendingChanges,
} from '../../store/records/tables';

const today = '2027-01-11';
const company = putRecord('company', { id: 'company', timeZone: 'America/Chicago' });
const ids = [...'abcdefgh'];
const dates = ['2026-03-02', '2026-12-30', today, '2027-01-12'];

/** A seeded Lehmer generator, so that a failure repeats. */
function createPicker() {
  let state = 1;
  return options => {
    state = (state * 48_271) % 2_147_483_647;
    return options[state % options.length];
  };
}

const fieldBuildersByType = {
  customer: pick => ({
    name: pick(['Ames', 'Bell', 'Cruz']),
    phone: '',
    archived: pick([false, false, true]),
  }),
  // Each customer has at most one site, because the order of several is not defined.
  site: (pick, id) => ({
    customerId: id,
    address: pick(['1 Elm St', '2 Oak St']),
    archived: pick([false, false, true]),
  }),
  well: pick => ({ siteId: pick(ids), archived: pick([false, false, true]) }),
  job: (pick, id) => ({
    date: pick([null, today, '2027-01-12']),
    status: pick(['requested', 'scheduled', 'done', 'cancelled']),
    order: pick([1, 2, 3]),
    createdAt: id,
  }),
  invoice: pick => ({
    createdAt: pick(dates),
    dueDate: pick(dates),
    status: pick(['draft', 'sent', 'partial']),
    total: pick([500, 900]),
    paidCents: pick([0, 200]),
    pendingCents: 0,
    voidedAt: null,
  }),
  payment: pick => ({
    date: pick(dates),
    status: pick(['succeeded', 'failed']),
    method: 'cash',
    cents: pick([500, 900]),
    refunds: pick([[], [{ occurredAt: '2027-01-05T15:00:00.000Z', cents: 100 }]]),
  }),
  equipment: pick => ({ serialKey: pick(['', 'AB100', 'XAB1000', 'CD200', 'EF300']) }),
};
const types = Object.keys(fieldBuildersByType);

/** The tables after each of 300 steps of edits, deletions, pulls and rejections. */
function generateHistory() {
  const pick = createPicker();
  const buildPut = (type, id) => putRecord(type, { id, ...fieldBuildersByType[type](pick, id) });
  const buildChanges = () =>
    types.map(type =>
      pick([true, true, false]) ? buildPut(type, pick(ids)) : deleteRecord(type, pick(ids)),
    );
  const steps = [
    tables => addPendingChanges(tables, buildChanges()),
    tables => addPendingChanges(tables, [pick(buildChanges())]),
    tables => addConfirmedChanges(tables, buildChanges()),
    clearPendingChanges,
  ];
  let tables = buildTables([
    [company, ...types.flatMap(type => ids.slice(3).map(id => buildPut(type, id)))],
  ]);
  return Array.from({ length: 300 }, () => (tables = pick(steps)(tables)));
}

/** The same records in new snapshots, from which every selector builds its result afresh. */
function rebuildTables(tables) {
  const records = types.flatMap(type =>
    ids.flatMap(id => getRecord(tables, type, id) ?? []).map(record => putRecord(type, record)),
  );
  return buildTables([[company, ...records]]);
}

function buildState(tables) {
  return { replica: { tables }, session: { account: { membership: { companyId: 'company' } } } };
}

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

test.each([
  ['the active customers', state => selectDirectory(state).active.items],
  ['the archived customers', state => selectDirectory(state).archived.items],
  ['the well count', state => selectDirectory(state).activeWellCount],
  ['the open jobs', state => sortById(selectOpenJobs(state))],
  ['the due jobs', state => sortById(selectDueJobs(state, today))],
  ['the uninvoiced jobs', selectUninvoicedJobs],
  ["a day's jobs", state => selectJobsOnDate(state, today)],
  ['the undated jobs', state => selectJobsOnDate(state, null)],
  ['the invoices', state => selectSortedDocuments(state, 'invoice')],
  ['the receivables', state => selectReceivables(state, today)],
  ['the monthly income', state => selectMonthlyIncome(state, today)],
  ['the serial matches', state => sortById(selectSerialMatches(state, 'cd2'))],
  ['a whole table', state => sortById(listRecords(state.replica.tables, 'job'))],
  [
    'a filtered table',
    state => sortById(filterRecords(state.replica.tables, 'job', job => job.order === 1)),
  ],
])('reading %s after changes equals reading rebuilt tables', (_name, select) => {
  const history = generateHistory();

  const results = history.map(tables => select(buildState(tables)));

  expect(results).toEqual(history.map(tables => select(buildState(rebuildTables(tables)))));
});

test("a change to one day's job keeps the list of another day", () => {
  const buildJob = (id, date) => putRecord('job', { id, date, status: 'scheduled' });
  const tables = buildTables([[buildJob('a', today), buildJob('b', '2027-01-12')]]);
  const jobs = selectJobsOnDate(buildState(tables), today);

  const changedTables = addPendingChanges(tables, [buildJob('b', '2027-01-13')]);

  expect(selectJobsOnDate(buildState(changedTables), today)).toBe(jobs);
});

test('the directory follows a replaced snapshot of sites', () => {
  const buildSite = address => putRecord('site', { id: 'site', customerId: 'a', address });
  const customer = putRecord('customer', { id: 'a', name: 'Ames', phone: '' });
  const tables = buildTables([[customer, buildSite('1 Elm St')]]);
  selectDirectory(buildState(tables));

  const { site } = buildTables([[buildSite('2 Oak St')]]);

  expect(selectDirectory(buildState({ ...tables, site })).active.items[0].address).toBe('2 Oak St');
});

test('the receivables follow the date', () => {
  const fields = { status: 'sent', total: 500, paidCents: 0, pendingCents: 0, voidedAt: null };
  const state = buildState(
    buildTables([[putRecord('invoice', { id: 'a', dueDate: today, ...fields })]]),
  );

  const results = [today, '2027-01-12'].map(date => selectReceivables(state, date).overdueCents);

  expect(results).toEqual([0, 500]);
});

test('a job booked for a later day is due only once it is started', () => {
  const buildJob = status => putRecord('job', { id: status, date: '2027-01-12', status });
  const tables = buildTables([[buildJob('scheduled'), buildJob('in_progress')]]);

  expect(selectDueJobs(buildState(tables), today).map(job => job.id)).toEqual(['in_progress']);
});
