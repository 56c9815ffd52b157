import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../../../test/members';
import { startTestServer } from '../../../test/testServer';
import { addShift, buildApproval, logPieceWork } from '../../../test/time';

const server = await startTestServer();
const week = { from: '2026-03-02', to: '2026-03-08' };
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function requestExport(query) {
  return owner.api.get('/time/export').query({ ...week, ...query });
}

async function exportRows(query) {
  return parse((await requestExport(query).expect(200)).text, { bom: true, columns: true });
}

/** Five 9-hour days and a bonus of $50, all approved. */
async function addApprovedWeek() {
  const shifts = [];
  for (const day of [2, 3, 4, 5, 6]) {
    shifts.push(
      await addShift(owner, {
        inAt: `2026-03-0${day}T13:00:00Z`,
        outAt: `2026-03-0${day}T22:00:00Z`,
      }),
    );
  }
  await owner.api
    .post('/time/approvals')
    .send(buildApproval(shifts, [await logPieceWork(owner)]))
    .expect(204);
}

test('the summary has decimal hours and the bonus, and flags overtime with a bonus', async () => {
  await addApprovedWeek();

  expect(await exportRows({ layout: 'summary' })).toMatchObject([
    {
      Name: 'Sam Tester',
      'Week of': '2026-03-02',
      'Regular hours': '40.00',
      'Overtime hours': '5.00',
      'Piece bonus': '50.00',
      Note: expect.stringContaining('29 CFR 778.110'),
    },
  ]);
});

test('the Gusto file has one row per member, a byte order mark and CRLF line ends', async () => {
  await addApprovedWeek();

  expect((await requestExport({ layout: 'gusto' })).text).toBe(
    '\uFEFFlast_name,first_name,regular_hours,overtime_hours,bonus\r\nTester,Sam,40.00,5.00,50.00\r\n',
  );
});

test('a range that starts midweek counts the earlier days toward overtime', async () => {
  await addApprovedWeek();

  expect(await exportRows({ layout: 'gusto', from: '2026-03-06' })).toMatchObject([
    { regular_hours: '4.00', overtime_hours: '5.00', bonus: '0.00' },
  ]);
});

test("the company's first day of the week applies", async () => {
  await addApprovedWeek();
  await owner.api.put('/time/settings').send({ weekStartDay: 3 }).expect(200);

  const rows = await exportRows({ layout: 'summary' });

  expect(rows.map(row => [row['Week of'], row['Regular hours']])).toEqual([
    ['2026-02-25', '18.00'],
    ['2026-03-04', '27.00'],
  ]);
});

test('the summary says how much unapproved time it leaves out', async () => {
  await addShift(owner);

  expect(await exportRows({ layout: 'summary' })).toMatchObject([
    { 'Regular hours': '0.00', 'Unapproved hours left out': '8.00' },
  ]);
});

test("unapproved shifts are included on request, in the company's time zone", async () => {
  await addShift(owner);

  expect(await exportRows({ layout: 'shifts', include: 'all' })).toMatchObject([
    { 'Clock in': '2026-03-02 07:00', 'Clock out': '2026-03-02 15:00', Approved: 'No' },
  ]);
});

test.each([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['Said "late",\nthen left', 'Said "late",\nthen left'],
])('the note %j stays text', async (note, expectedText) => {
  await addShift(owner, { note });

  expect(await exportRows({ layout: 'shifts', include: 'all' })).toMatchObject([
    { Note: expectedText },
  ]);
});

test.each([
  ['2026-03-01', 'before_range_start'],
  ['2027-03-03', 'range_too_long'],
])('a range that ends on %s is refused', async (to, code) => {
  const response = await requestExport({ layout: 'summary', to });

  expect(response.body.fieldErrors).toMatchObject([{ field: 'to', code }]);
});
