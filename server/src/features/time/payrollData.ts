import { getWeekStart } from '@domain/calendar';
import type { Member } from '@domain/company/records';
import { requireRecord } from '@domain/rule';
import {
  getRangeBounds,
  selectPeriodTime,
  type DateRange,
  type PeriodTime,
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

export async function loadPayroll(
  scope: CompanyScope,
  range: DateRange,
  includesUnapproved: boolean,
): Promise<Payroll> {
  const workWeek = await loadWorkWeek(scope);
  const { startAt, endAt } = getRangeBounds(
    { from: getWeekStart(range.from, workWeek.weekStartDay), to: range.to },
    workWeek.timeZone,
  );
  const members = await selectRecords(scope, 'member').orderBy('name').execute();
  const shifts = await selectRecords(scope, 'shift')
    .where('outAt', '>=', startAt)
    .where('inAt', '<', endAt)
    .execute();
  const pieceEntries = await selectRecords(scope, 'pieceEntry')
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .execute();

  function selectMemberTime(member: Member, isExported: boolean): PeriodTime {
    const isSelected = (item: { memberId: string; approved: boolean }): boolean =>
      item.memberId === member.id && (item.approved || includesUnapproved) === isExported;
    const time = {
      shifts: shifts.filter(isSelected),
      pieceEntries: pieceEntries.filter(isSelected),
    };
    return selectPeriodTime(time, range, workWeek);
  }

  return {
    workWeek,
    members: members.map(member => ({
      member,
      exported: selectMemberTime(member, true),
      omitted: selectMemberTime(member, false),
    })),
  };
}
