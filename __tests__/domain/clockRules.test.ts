import { toWallTime } from '../../domain/calendar';
import { recordClockIn } from '../../domain/time/clockSteps';
import { listShiftFlags, sortShifts } from '../../domain/time/shifts';
import { runRuleSteps } from '../../store/records/queries';
import { createTimeRunner, getInstant, technician, workWeek } from '../../test/time';

let rules;

beforeEach(() => {
  rules = createTimeRunner();
});

const clockIn = (id, time) => rules.apply('clockIn', { id, at: getInstant(time) }, technician);
const clockOut = (id, time) => rules.apply('clockOut', { id, at: getInstant(time) }, technician);

/** Each shift as `start-end`, followed by its flags. */
function describeShifts() {
  const formatTime = instant => (instant ? toWallTime(instant, workWeek.timeZone) : 'open');
  return sortShifts(rules.list('shift')).map(shift =>
    [
      `${formatTime(shift.inAt)}-${formatTime(shift.outAt)}`,
      ...listShiftFlags(shift, getInstant('18:00')),
    ].join(' '),
  );
}

test('events keep the time of the device, and a break is a clock-out and a clock-in', () => {
  clockIn('morning', '07:00');
  clockOut('morning', '12:00');
  clockIn('afternoon', '12:30');

  expect(describeShifts()).toEqual(['07:00-12:00', '12:30-open']);
});

test('repeating the events of a shift changes nothing', () => {
  clockIn('phone', '07:00');
  clockOut('phone', '15:00');

  expect([...clockIn('phone', '07:00'), ...clockOut('phone', '15:00')]).toEqual([]);
});

describe.each([
  ['before', '07:00', '07:10'],
  ['after', '07:10', '07:00'],
])('an offline clock-in %s the clock-in at the kiosk', (_order, phoneTime, kioskTime) => {
  beforeEach(() => {
    clockIn('kiosk', kioskTime);
    clockIn('phone', phoneTime);
  });

  test('leaves one open shift, keeps both times and raises a flag', () => {
    expect(describeShifts()).toEqual(['07:00-07:10 secondClockIn', '07:10-open']);
  });

  test.each(['kiosk', 'phone'])('is closed by a clock-out that names the %s shift', id => {
    clockOut(id, '15:00');

    expect(describeShifts()).toEqual(['07:00-07:10 secondClockIn', '07:10-15:00']);
  });
});

test('an offline morning shift does not close the afternoon shift of the kiosk', () => {
  clockIn('kiosk', '13:00');

  clockIn('phone', '07:00');
  clockOut('phone', '12:00');

  expect(describeShifts()).toEqual(['07:00-12:00', '13:00-open']);
});

test('a day that both devices recorded is counted once, from the first time to the last', () => {
  clockIn('kiosk', '07:00');
  clockOut('kiosk', '16:55');

  clockIn('phone', '07:10');
  clockOut('phone', '17:00');

  expect(describeShifts()).toEqual(['07:00-07:10 secondClockIn', '07:10-17:00 secondClockOut']);
});

test('an earlier second clock-out is kept and does not shorten the shift', () => {
  clockIn('phone', '07:00');
  clockOut('phone', '17:00');

  clockOut('phone', '15:00');

  expect(rules.get('shift', 'phone')).toMatchObject({
    outAt: getInstant('17:00'),
    otherOutAt: getInstant('15:00'),
  });
});

test('a late clock-out does not replace the end that the office set', () => {
  clockIn('phone', '07:00');
  rules.apply('editShift', {
    id: 'phone',
    editId: 'edit',
    outAt: getInstant('15:00'),
    note: 'Left',
  });

  clockOut('phone', '17:00');

  expect(describeShifts()).toEqual(['07:00-15:00 secondClockOut']);
});

test('a cancelled shift does not take the clock-out of the open shift around it', () => {
  clockIn('phone', '07:00');
  const at = getInstant('09:00');
  rules.apply('addShift', {
    id: 'cancelled',
    memberId: 'tech',
    inAt: at,
    outAt: at,
    note: 'Mistake',
  });

  clockOut('phone', '15:00');

  expect(describeShifts()).toEqual(['07:00-15:00', '09:00-09:00']);
});

test('a clock-out from a slow clock closes the shift and raises a flag', () => {
  clockIn('kiosk', '07:00');

  clockOut('kiosk', '06:58');

  expect(describeShifts()).toEqual(['07:00-07:00 secondClockOut']);
});

test("a member cannot end another member's shift", () => {
  clockIn('phone', '07:00');

  expect(rules.getRefusal('clockOut', { id: 'phone', at: getInstant('15:00') }).code).toBe(
    'not_found',
  );
});

test('an event that a deactivated member hands in is flagged', () => {
  const event = { memberId: 'tech', shiftId: 'late', at: getInstant('07:00'), source: 'phone' };

  const [{ record }] = runRuleSteps({}, recordClockIn({ ...event, isFromDeactivatedMember: true }));

  expect(listShiftFlags(record, event.at)).toEqual(['deactivatedMember']);
});

test('the location of a clock event cannot be replaced', () => {
  clockIn('phone', '07:00');
  const location = { id: 'phone', direction: 'in', lat: 30, lng: -98 };
  rules.apply('attachClockLocation', location, technician);

  rules.apply('attachClockLocation', { ...location, lat: 31 }, technician);

  expect(rules.get('shift', 'phone').inLat).toBe(30);
});
