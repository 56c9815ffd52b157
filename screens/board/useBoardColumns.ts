import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { CalendarDate } from '../../domain/calendar';
import { listPeriodDates, type BoardView } from '../../domain/crews/boardPeriod';
import { useAppSelector } from '../../store/hooks';
import { useCrews } from '../crews/useCrews';
import { buildColumns, type BoardColumn } from './boardColumns';
import { selectJobsOnDate } from './boardJobs';

export function useBoardColumns(view: BoardView, date: CalendarDate): BoardColumn[] {
  const crews = useCrews();
  const dates = useMemo(() => listPeriodDates(view, date), [view, date]);
  const datedJobs = useAppSelector(
    state => dates.flatMap(day => selectJobsOnDate(state, day)),
    shallowEqual,
  );
  const undatedJobs = useAppSelector(state => selectJobsOnDate(state, null));
  return useMemo(
    () => buildColumns({ dates, datedJobs, undatedJobs, crews }),
    [dates, datedJobs, undatedJobs, crews],
  );
}
