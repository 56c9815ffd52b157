import { addDays, toWallClock } from '../../domain/calendar';
import {
  calculatePayrollTotals,
  countUnapprovedTime,
  selectPeriodTime,
} from '../../domain/time/payroll';
import { buildShift, listShiftFlags } from '../../domain/time/shifts';
import { sortFlaggedFirst } from '../../domain/time/status';
import { resolveShiftTimes, toWallTimes } from '../../domain/time/wallTimes';
import { selectRoutineTime, summarizeMemberWeek } from '../../domain/time/week';
import { splitShiftsByWeek, sumWorkedMinutes } from '../../domain/timesheet';
import { getInstant, workWeek } from '../../test/time';

const now = getInstant('12:00', '2027-01-11');
const pieceEntry = { date: '2027-01-05', qty: 200, rateCents: 25, approved: false };

function buildWorkShift(date, start, end) {
  const times = resolveShiftTimes({ date, start, end }, workWeek.timeZone);
  return buildShift({ id: `${date} ${start}`, memberId: 'tech', source: 'phone', ...times });
}

function buildNineHourDays(firstDate) {
  return [0, 1, 2, 3, 4].map(index => buildWorkShift(addDays(firstDate, index), '07:00', '16:00'));
}

function summarizeWeek(shifts, pieceEntries = [], weekStart = '2027-01-04') {
  return summarizeMemberWeek('tech', { shifts, pieceEntries }, weekStart, workWeek);
}

describe('splitting shifts by week', () => {
  test.each([
    ['2027-01-05', '23:55', '00:05', 10],
    ['2026-10-31', '22:00', '06:00', 9 * 60],
    ['2027-03-13', '22:00', '06:00', 7 * 60],
  ])('a shift on %s from %s to %s lasts %i minutes', (date, start, end, expectedMinutes) => {
    const segments = splitShiftsByWeek([buildWorkShift(date, start, end)], workWeek);

    expect(segments).toMatchObject([{ regularMinutes: expectedMinutes, overtimeMinutes: 0 }]);
  });

  test('five 9-hour days across New Year are one week with 5 hours of overtime', () => {
    const segments = splitShiftsByWeek(buildNineHourDays('2026-12-28'), workWeek);

    expect(sumWorkedMinutes(segments)).toEqual({ regularMinutes: 2400, overtimeMinutes: 300 });
  });

  test('the first day of the week decides which hours are overtime', () => {
    const wednesdayWeek = { ...workWeek, weekStartDay: 3 };

    const segments = splitShiftsByWeek(buildNineHourDays('2026-12-28'), wednesdayWeek);

    expect(sumWorkedMinutes(segments)).toEqual({ regularMinutes: 2700, overtimeMinutes: 0 });
  });

  test('minutes are split at the week boundary, also on the night of a clock change', () => {
    const shift = { inAt: '2026-11-01T03:00:00Z', outAt: '2026-11-01T12:00:00Z' };

    expect(splitShiftsByWeek([shift], { ...workWeek, weekStartDay: 0 })).toMatchObject([
      { weekStart: '2026-10-25', regularMinutes: 120, overtimeMinutes: 0 },
      { weekStart: '2026-11-01', regularMinutes: 420, overtimeMinutes: 0 },
    ]);
  });

  test('a shift that ends on the week boundary adds no second week', () => {
    const shift = buildWorkShift('2027-01-10', '21:00', '00:00');

    expect(splitShiftsByWeek([shift], workWeek)).toHaveLength(1);
  });

  test('overtime falls on the last shift of the week, whatever the order of the input', () => {
    const segments = splitShiftsByWeek(buildNineHourDays('2027-01-04').reverse(), workWeek);

    expect(segments.at(-1)).toMatchObject({ date: '2027-01-08', overtimeMinutes: 300 });
  });

  test('an open shift is not counted', () => {
    expect(splitShiftsByWeek([buildWorkShift('2027-01-05', '07:00', null)], workWeek)).toEqual([]);
  });
});

describe('clock changes', () => {
  test.each([
    ['CDT', '2026-11-01T06:05:00.000Z', 355],
    ['CST', '2026-11-01T07:05:00.000Z', 295],
  ])('a start at 01:05 %s is unchanged when the end is edited to 06:00', (_zone, inAt, minutes) => {
    const original = { inAt, outAt: '2026-11-01T14:00:00.000Z' };
    const typedTimes = { ...toWallTimes(original, workWeek.timeZone), end: '06:00' };

    const times = resolveShiftTimes(typedTimes, workWeek.timeZone, original);

    expect(times.inAt).toBe(inAt);
    expect(splitShiftsByWeek([times], workWeek)[0].regularMinutes).toBe(minutes);
  });

  test('an end in the repeated hour takes the occurrence that follows the start', () => {
    const original = { inAt: '2026-11-01T07:10:00.000Z', outAt: null };
    const typedTimes = { ...toWallTimes(original, workWeek.timeZone), end: '01:50' };

    const times = resolveShiftTimes(typedTimes, workWeek.timeZone, original);

    expect(times.outAt).toBe('2026-11-01T07:50:00.000Z');
  });

  test('an unchanged end moves to the next day when the start is moved past it', () => {
    const original = { inAt: getInstant('05:55'), outAt: getInstant('06:00') };
    const typedTimes = { ...toWallTimes(original, workWeek.timeZone), start: '22:00' };

    const times = resolveShiftTimes(typedTimes, workWeek.timeZone, original);

    expect(times.outAt).toBe(getInstant('06:00', '2027-01-05'));
  });

  test.each([
    ['2026-11-01T06:59:30Z', 'America/Chicago', '2026-11-01', '01:59'],
    ['2026-11-01T07:00:00Z', 'America/Chicago', '2026-11-01', '01:00'],
    ['2027-01-05T06:05:00Z', 'America/Chicago', '2027-01-05', '00:05'],
    ['2027-01-05T02:00:00Z', 'America/St_Johns', '2027-01-04', '22:30'],
  ])('at %s the clocks in %s show %s %s', (instant, timeZone, date, time) => {
    expect(toWallClock(instant, timeZone)).toEqual({ date, time });
  });

  test('a time that the spring change skips moves forward', () => {
    expect(getInstant('02:30', '2027-03-14')).toBe('2027-03-14T08:30:00.000Z');
  });
});

describe('the week of a member', () => {
  test('a night shift counts on its start day', () => {
    const { days } = summarizeWeek([buildWorkShift('2027-01-05', '22:00', '06:00')]);

    expect(days.map(day => day.minutes)).toEqual([0, 480, 0, 0, 0, 0, 0]);
  });

  test.each([
    ['23:00', []],
    ['23:01', ['long']],
  ])('a shift from 07:00 to %s has the flags %j', (end, expectedFlags) => {
    expect(listShiftFlags(buildWorkShift('2027-01-05', '07:00', end), now)).toEqual(expectedFlags);
  });

  test('the 16-hour flag applies to an open shift', () => {
    expect(listShiftFlags(buildWorkShift('2027-01-10', '07:00', null), now)).toEqual(['long']);
  });

  test('a week with overtime and a piece bonus is flagged and listed first', () => {
    const plainWeek = summarizeWeek(buildNineHourDays('2027-01-04'));
    const bonusWeek = summarizeWeek(buildNineHourDays('2027-01-04'), [pieceEntry]);

    const weeks = sortFlaggedFirst([plainWeek, bonusWeek], now);

    expect(weeks.map(week => week.hasOvertimeWithBonus)).toEqual([true, false]);
  });

  test('approving all leaves out open and flagged shifts', () => {
    const routineShift = buildWorkShift('2027-01-04', '07:00', '15:00');
    const week = summarizeWeek([
      routineShift,
      buildWorkShift('2027-01-05', '07:00', '23:30'),
      buildWorkShift('2027-01-06', '07:00', null),
    ]);

    expect(selectRoutineTime([week], getInstant('09:00', '2027-01-06')).shifts).toEqual([
      routineShift,
    ]);
  });
});

describe('a pay period', () => {
  const range = { from: '2027-01-08', to: '2027-01-15' };

  test('that starts midweek counts the earlier days toward overtime', () => {
    const time = { shifts: buildNineHourDays('2027-01-04'), pieceEntries: [pieceEntry] };

    expect(calculatePayrollTotals(selectPeriodTime(time, range, workWeek))).toEqual({
      regularMinutes: 240,
      overtimeMinutes: 300,
      bonusCents: 0,
    });
  });

  test('counts its open and unapproved shifts as left out', () => {
    const shifts = [
      ...buildNineHourDays('2027-01-04'),
      buildWorkShift('2027-01-11', '07:00', null),
    ];

    expect(countUnapprovedTime({ shifts, pieceEntries: [] }, range, workWeek).shiftCount).toBe(2);
  });
});
