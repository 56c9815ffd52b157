import { getWeekStart, toWallClock, type CalendarDate } from '@domain/calendar';
import {
  calculatePayrollTotals,
  hasOvertimeWithBonus,
  isInRange,
  type ExportLayout,
  type PeriodTime,
} from '@domain/time/payroll';
import { listShiftFlags, type ShiftFlag } from '@domain/time/shifts';
import { getWeekRange } from '@domain/time/week';
import { renderCsvFile } from '../exports/csv';
import type { Payroll } from './payrollData';

type Row = string[];

const flagLabels: Record<ShiftFlag, string> = {
  long: 'Over 16 hours',
  secondClockIn: 'Clocked in twice',
  secondClockOut: 'Clock-out times differ',
  deactivatedMember: 'Sent after deactivation',
};

function formatHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}

function formatDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}

function formatTotals(time: PeriodTime): Row {
  const { regularMinutes, overtimeMinutes, bonusCents } = calculatePayrollTotals(time);
  return [formatHours(regularMinutes), formatHours(overtimeMinutes), formatDollars(bonusCents)];
}

/** A shift that crosses a week boundary has a row in each week. */
function buildShiftRows({ members, workWeek: { timeZone } }: Payroll): Row[] {
  const now = new Date().toISOString();
  const formatInstant = (instant: string): string => {
    const { date, time } = toWallClock(instant, timeZone);
    return `${date} ${time}`;
  };
  return [
    [
      'Name',
      'Date',
      'Clock in',
      'Clock out',
      'Regular hours',
      'Overtime hours',
      'Source',
      'Approved',
      'Flags',
      'Note',
    ],
    ...members.flatMap(({ member, exported }) =>
      exported.segments.map(({ shift, date, regularMinutes, overtimeMinutes }) => [
        member.name,
        date,
        formatInstant(shift.inAt),
        shift.outAt ? formatInstant(shift.outAt) : '',
        formatHours(regularMinutes),
        formatHours(overtimeMinutes),
        shift.source,
        shift.approved ? 'Yes' : 'No',
        listShiftFlags(shift, now)
          .map(flag => flagLabels[flag])
          .join('; '),
        shift.editNote ?? '',
      ]),
    ),
  ];
}

function listWeekStarts(
  { segments, pieceEntries }: PeriodTime,
  weekStartDay: number,
): CalendarDate[] {
  return [
    ...segments.map(segment => segment.weekStart),
    ...pieceEntries.map(entry => getWeekStart(entry.date, weekStartDay)),
  ];
}

function selectWeek({ segments, pieceEntries }: PeriodTime, weekStart: CalendarDate): PeriodTime {
  const range = getWeekRange(weekStart);
  return {
    segments: segments.filter(segment => segment.weekStart === weekStart),
    pieceEntries: pieceEntries.filter(entry => isInRange(entry.date, range)),
  };
}

function buildSummaryRows({ members, workWeek: { weekStartDay } }: Payroll): Row[] {
  return [
    [
      'Name',
      'Week of',
      'Regular hours',
      'Overtime hours',
      'Piece bonus',
      'Unapproved hours left out',
      'Unapproved bonus left out',
      'Note',
    ],
    ...members.flatMap(({ member, exported, omitted }) => {
      const weekStarts = new Set(
        [exported, omitted].flatMap(time => listWeekStarts(time, weekStartDay)),
      );
      return [...weekStarts].sort().map(weekStart => {
        const week = selectWeek(exported, weekStart);
        const omittedTotals = calculatePayrollTotals(selectWeek(omitted, weekStart));
        return [
          member.name,
          weekStart,
          ...formatTotals(week),
          formatHours(omittedTotals.regularMinutes + omittedTotals.overtimeMinutes),
          formatDollars(omittedTotals.bonusCents),
          hasOvertimeWithBonus(week)
            ? 'The piece bonus raises the overtime rate (29 CFR 778.110)'
            : '',
        ];
      });
    }),
  ];
}

/** The last word is the last name, and a suffix such as "Jr." stays with it. */
function splitName(name: string): [lastName: string, firstName: string] {
  const words = name.trim().split(/\s+/);
  const hasSuffix = words.length > 2 && /^(jr|sr|ii|iii|iv)\.?$/i.test(words.at(-1) ?? '');
  const lastNameIndex = hasSuffix ? -2 : -1;
  return [words.slice(lastNameIndex).join(' '), words.slice(0, lastNameIndex).join(' ')];
}

function buildGustoRows({ members }: Payroll): Row[] {
  return [
    ['last_name', 'first_name', 'regular_hours', 'overtime_hours', 'bonus'],
    ...members
      .filter(({ exported }) => exported.segments.length + exported.pieceEntries.length > 0)
      .map(({ member, exported }) => [...splitName(member.name), ...formatTotals(exported)]),
  ];
}

const rowBuilders: Record<ExportLayout, (payroll: Payroll) => Row[]> = {
  summary: buildSummaryRows,
  shifts: buildShiftRows,
  gusto: buildGustoRows,
};

export function renderPayrollCsv(payroll: Payroll, layout: ExportLayout): Buffer {
  return renderCsvFile(rowBuilders[layout](payroll));
}
