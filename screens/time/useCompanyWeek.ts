import { useMemo } from 'react';
import { createSelector } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendar';
import { summarizeMemberWeek, type MemberWeek } from '../../domain/time/week';
import { useAppSelector } from '../../store/hooks';
import { listRecords, listRecordsBy } from '../../store/records/queries';
import { getTable } from '../../store/records/tables';
import type { RootState } from '../../store/types';
import { sortByText } from '../../utils/sorting';
import { useWorkWeek } from './useWorkWeek';

const selectTimeByMember = createSelector(
  [
    (state: RootState) => listRecords(state.replica.tables, 'member'),
    (state: RootState) => getTable(state.replica.tables, 'shift'),
    (state: RootState) => getTable(state.replica.tables, 'pieceEntry'),
  ],
  (members, shift, pieceEntry) =>
    sortByText(members, member => member.name).map(member => ({
      member,
      shifts: listRecordsBy({ shift }, 'shift', 'memberId', member.id),
      pieceEntries: listRecordsBy({ pieceEntry }, 'pieceEntry', 'memberId', member.id),
    })),
);

/** The week of each active member, and of each former member who has time in it, by name. */
export function useCompanyWeek(weekStart: CalendarDate): MemberWeek[] {
  const workWeek = useWorkWeek();
  const timeByMember = useAppSelector(selectTimeByMember);
  return useMemo(
    () =>
      timeByMember.flatMap(({ member, ...time }) => {
        const week = summarizeMemberWeek(member.id, time, weekStart, workWeek);
        return member.active || week.shifts.length + week.pieceEntries.length > 0 ? [week] : [];
      }),
    [timeByMember, weekStart, workWeek],
  );
}
