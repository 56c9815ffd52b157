import { buildApproval } from '../../domain/time/week';
import { createTimeRunner, getInstant, technician } from '../../test/time';

const shift = {
  id: 'shift',
  memberId: 'tech',
  inAt: getInstant('07:00'),
  outAt: getInstant('15:00'),
  note: 'Dead phone',
};
const edit = { id: 'shift', editId: 'edit', outAt: getInstant('16:00'), note: 'Worked late' };
const entry = { id: 'entry', jobId: 'job', kindId: 'kind', date: '2027-01-05', qty: 200 };
const entryEdit = { id: 'entry', editId: 'edit', qty: 220, note: 'Miscounted' };
let rules;

const buildFullApproval = () =>
  buildApproval({ shifts: rules.list('shift'), pieceEntries: rules.list('pieceEntry') });

beforeEach(() => {
  rules = createTimeRunner();
});

describe('shifts', () => {
  beforeEach(() => {
    rules.apply('addShift', shift);
  });

  test.each([
    [{ note: ' ' }, { field: 'note', code: 'required' }],
    [{ outAt: getInstant('06:00') }, { field: 'outAt', code: 'before_clock_in' }],
    [{ outAt: getInstant('06:00', '2027-02-01') }, { field: 'outAt', code: 'time_in_future' }],
  ])('an edit with %j is refused', (fields, expectedError) => {
    expect(rules.getRefusal('editShift', { ...edit, ...fields }).fieldErrors).toEqual([
      expectedError,
    ]);
  });

  test('an edit is kept with its author, its note and the previous times', () => {
    rules.apply('editShift', edit);

    expect(rules.get('shiftEdit', 'edit')).toMatchObject({
      authorId: 'member',
      note: 'Worked late',
      previousOutAt: shift.outAt,
      outAt: edit.outAt,
    });
  });

  test('an edit clears the approval', () => {
    rules.apply('approveTime', buildFullApproval());

    rules.apply('editShift', edit);

    expect(rules.get('shift', 'shift').approved).toBe(false);
  });

  test('a shift that overlaps another is refused', () => {
    const overlappingShift = { ...shift, id: 'second', inAt: getInstant('14:00') };

    expect(rules.getRefusal('addShift', overlappingShift).code).toBe('shift_overlap');
  });

  test('an approval of times that have since changed is refused', () => {
    const approval = buildFullApproval();
    rules.apply('editShift', edit);

    expect(rules.getRefusal('approveTime', approval).code).toBe('time_changed');
  });

  test('an open shift cannot be approved', () => {
    rules.apply('clockIn', { id: 'open', at: getInstant('16:00') }, technician);

    expect(rules.getRefusal('approveTime', buildFullApproval()).code).toBe('shift_open');
  });
});

describe('piece work', () => {
  beforeEach(() => {
    const kind = { id: 'kind', name: 'Pipe set', unit: 'ft', rateCents: 25 };
    rules.apply('createPieceKind', kind, { occurredAt: getInstant('08:00') });
  });

  test.each([
    ['2027-01-01', 25],
    ['2027-01-10', 25],
    ['2027-01-11', 30],
  ])('after a raise on January 11, work dated %s is paid %i cents', (date, expectedCents) => {
    rules.apply('updatePieceKind', { id: 'kind', rateCents: 30 });

    rules.apply('logPieceWork', { ...entry, date }, technician);

    expect(rules.get('pieceEntry', 'entry').rateCents).toBe(expectedCents);
  });

  test('the limit of a rate is reported in dollars', () => {
    const error = rules.getRefusal('updatePieceKind', { id: 'kind', rateCents: 2_000_000 });

    expect(error.fieldErrors).toEqual([
      { field: 'rateCents', code: 'above_maximum', limit: 10_000 },
    ]);
  });

  test('a logged entry keeps its rate through a raise and a correction', () => {
    rules.apply('logPieceWork', { ...entry, date: '2027-01-11' }, technician);

    rules.apply('updatePieceKind', { id: 'kind', rateCents: 30 });
    rules.apply('editPieceEntry', entryEdit, technician);

    expect(rules.get('pieceEntry', 'entry')).toMatchObject({ qty: 220, rateCents: 25 });
  });

  test.each([
    [{ qty: 0 }, 'not_above'],
    [{ date: '2027-01-12' }, 'work_date_in_future'],
  ])('an entry with %j is refused', (fields, code) => {
    expect(rules.getRefusal('logPieceWork', { ...entry, ...fields }).fieldErrors).toMatchObject([
      { code },
    ]);
  });

  test('a technician cannot log for another member', () => {
    expect(
      rules.getRefusal('logPieceWork', { ...entry, memberId: 'member' }, technician).code,
    ).toBe('forbidden');
  });

  test('a technician cannot change an approved entry', () => {
    rules.apply('logPieceWork', entry, technician);
    rules.apply('approveTime', buildFullApproval());

    expect(rules.getRefusal('editPieceEntry', entryEdit, technician).code).toBe(
      'piece_entry_approved',
    );
  });

  test('a kind that is not in use cannot be logged', () => {
    rules.apply('updatePieceKind', { id: 'kind', archived: true });

    expect(rules.getRefusal('logPieceWork', entry).code).toBe('piece_kind_archived');
  });
});
