import { getWeekStart } from '@domain/calendar';
import type { Member } from '@domain/company/records';
import { requireRecord } from '@domain/rule';
import {
  getRangeBounds,
  selectPeriodTime,
  type DateRange,
  type PeriodTime,
  type TimeEntries,
} from '@domain/time/payroll';
import { defaultWeekStartDay } from '@domain/time/records';
import type { WorkWeek } from '@domain/timesheet';
import { runRuleSteps } from '../../records/companyWrite';
import { loadRecords, selectRecords, type CompanyScope } from '../../records/recordQueries';

export interface MemberPayroll {
  member: Member;
  exported: PeriodTime;
  /** The unapproved time that `exported` leaves out. */
  omitted: PeriodTime;
}

export interface Payroll {
  workWeek: WorkWeek;
  /** In name order. */
  members: MemberPayroll[];
}

async function loadWorkWeek(scope: CompanyScope): Promise<WorkWeek> {
  const { timeZone } = await runRuleSteps(scope, requireRecord('company', scope.companyId));
  const [settings] = await loadRecords(scope, 'timeSettings', 'id', scope.companyId);
  return { timeZone, weekStartDay: settings?.weekStartDay ?? defaultWeekStartDay };
}

/** The shifts reach back to the start of the range's first week, which decides its overtime. */
async function loadTimeEntries(
  scope: CompanyScope,
  memberId: string,
  range: DateRange,
  workWeek: WorkWeek,
): Promise<TimeEntries> {
  const { startAt, endAt } = getRangeBounds(
    { from: getWeekStart(range.from, workWeek.weekStartDay), to: range.to },
    workWeek.timeZone,
  );
  return {
    shifts: await selectRecords(scope, 'shift')
      .where('memberId', '=', memberId)
      .where('outAt', '>=', startAt)
      .where('inAt', '<', endAt)
      .execute(),
    pieceEntries: await selectRecords(scope, 'pieceEntry')
      .where('memberId', '=', memberId)
      .where('date', '>=', range.from)
      .where('date', '<=', range.to)
      .execute(),
  };
}

/** Reads one member at a time, so that a year of a large team does not block the event loop. */
export async function loadPayroll(
  scope: CompanyScope,
  range: DateRange,
  includesUnapproved: boolean,
): Promise<Payroll> {
  const workWeek = await loadWorkWeek(scope);

  function selectTime({ shifts, pieceEntries }: TimeEntries, isExported: boolean): PeriodTime {
    const isSelected = (item: { approved: boolean }): boolean =>
      (item.approved || includesUnapproved) === isExported;
    const time = {
      shifts: shifts.filter(isSelected),
      pieceEntries: pieceEntries.filter(isSelected),
    };
    return selectPeriodTime(time, range, workWeek);
  }

  const members: MemberPayroll[] = [];
  for (const member of await selectRecords(scope, 'member').orderBy('name').execute()) {
    const entries = await loadTimeEntries(scope, member.id, range, workWeek);
    members.push({
      member,
      exported: selectTime(entries, true),
      omitted: selectTime(entries, false),
    });
  }
  return { workWeek, members };
}
