import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { IconAction } from '../../components/IconAction';
import { ScreenLayout } from '../../components/ScreenLayout';
import { addDays, type CalendarDate } from '../../domain/calendar';
import {
  listCalendarWeeks,
  listPeriodDates,
  shiftPeriod,
  type BoardView,
} from '../../domain/crews/boardPeriod';
import type { Job } from '../../domain/jobs/records';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { useRecord } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import { spacing } from '../../styles/tokens';
import { formatError } from '../../utils/errorText';
import { formatDate, formatDateHeading, formatDateRange } from '../../utils/format';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import { BoardCalendar } from './BoardCalendar';
import type { BoardColumn } from './boardColumns';
import { moveJobTo } from './boardJobs';
import { ColumnChips } from './ColumnChips';
import { ColumnScroller } from './ColumnScroller';
import { DraggedCard } from './DraggedCard';
import { resolveDestination, type DropTarget } from './dropTarget';
import { MoveJobSheet } from './MoveJobSheet';
import { PeriodBar } from './PeriodBar';
import { useBoardColumns } from './useBoardColumns';
import { useBoardDrag } from './useBoardDrag';
import { useCardContext } from './useCardContext';
import { useColumnPager } from './useColumnPager';

/** In a lower window the month grid, or even the week strip, would leave the columns no room. */
const minWindowHeights = { monthGrid: 780, weekStrip: 480 };

function formatPeriod(view: BoardView, date: CalendarDate): string {
  if (view === 'month') {
    return formatDateHeading(date, 'monthYear');
  }
  if (view === 'day') {
    return formatDateHeading(date, 'shortWeekdayDate');
  }
  const [start = date] = listPeriodDates(view, date);
  return formatDateRange(start, addDays(start, 6));
}

/** The member's own crew, or else the first column that has jobs. */
function findInitialIndex(columns: BoardColumn[], ownCrewId: string | null | undefined): number {
  const ownIndex = columns.findIndex(column => column.key === ownCrewId);
  return ownIndex >= 0
    ? ownIndex
    : Math.max(
        0,
        columns.findIndex(column => column.kind !== 'undated' && column.jobCount > 0),
      );
}

export function Board(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const dispatch = useAppDispatch();
  const { height: windowHeight } = useWindowDimensions();
  const { isLargeText } = useWindowLayout();
  const hasCalendar = windowHeight >= minWindowHeights.weekStrip;
  const hasMonthGrid = windowHeight >= minWindowHeights.monthGrid && !isLargeText;
  const canEdit = usePermission('board.edit');
  const canAddJob = usePermission('jobs.edit');
  const member = useRecord('member', useActor().memberId);
  const today = useToday();
  const [view, setView] = useState<BoardView>('day');
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const date = chosenDate ?? today;
  // The calendar already offers each day of the week.
  const shiftedPeriod = view === 'day' && hasCalendar ? 'week' : view;
  const columns = useBoardColumns(view, date);
  const drag = useBoardDrag();
  const pager = useColumnPager(columns.length, findInitialIndex(columns, member?.crewId), drag);
  const cardContext = useCardContext(pager.columnWidth);
  const dateSheet = useToggle();
  const [moveSheet, setMoveSheet] = useState<{ jobId: string; isOpen: boolean } | null>(null);
  const jobToMove = useRecord('job', moveSheet?.jobId);
  const openMoveSheet = useCallback(
    (job: Job) => setMoveSheet({ jobId: job.id, isOpen: true }),
    [],
  );
  const selectDate = (day: CalendarDate): void => setChosenDate(day === today ? null : day);

  function handleDrop(job: Job, target: DropTarget): void {
    const destination = resolveDestination(job, target, columns, date);
    try {
      if (destination) {
        dispatch(moveJobTo(job, destination));
      }
    } catch (error) {
      showErrorToast(formatError(error));
      return;
    }
    if (target.kind !== 'day') {
      pager.showColumn(columns.findIndex(column => column.key === target.key));
    } else if (destination) {
      showSuccessToast(t('board.move.moved', { destination: formatDate(target.key, today) }));
    }
  }

  function handleNewCall(): void {
    const crew = pager.visibleIndex === null ? null : columns[pager.visibleIndex]?.crew;
    navigate('NewCall', { date, crewId: crew && !crew.archived ? crew.id : undefined });
  }

  return (
    <ScreenLayout
      icon="albums-outline"
      title={t('board.title')}
      subtitle={formatPeriod(view, date)}
      body="fixed"
      actions={
        <>
          {canEdit && (
            <IconAction
              icon="people-outline"
              label={t('crews.title')}
              onPress={() => navigate('Crews')}
            />
          )}
          {date === today ? (
            <IconAction
              icon="calendar-outline"
              label={t('board.goToDate')}
              onPress={dateSheet.open}
            />
          ) : (
            <IconAction
              icon="arrow-undo-outline"
              label={t('board.goToToday')}
              onPress={() => selectDate(today)}
            />
          )}
          {canAddJob && (
            <IconAction icon="add" label={t('board.newCall')} onPress={handleNewCall} />
          )}
        </>
      }
    >
      <View style={styles.board}>
        <PeriodBar
          view={view}
          shiftedPeriod={shiftedPeriod}
          onViewChange={setView}
          onShift={direction => selectDate(shiftPeriod(shiftedPeriod, date, direction))}
        />
        {hasCalendar && (
          <BoardCalendar
            weeks={listCalendarWeeks(hasMonthGrid ? view : 'week', date)}
            selectedDate={date}
            today={today}
            drag={drag}
            onSelect={selectDate}
          />
        )}
        {pager.visibleIndex !== null && (
          <ColumnChips
            columns={columns}
            selectedIndex={pager.visibleIndex}
            drag={drag}
            onSelect={pager.showColumn}
          />
        )}
        <ColumnScroller
          columns={columns}
          pager={pager}
          cardContext={cardContext}
          selectedDate={date}
          drag={drag}
          onDrop={handleDrop}
          onMove={openMoveSheet}
        />
        <DraggedCard drag={drag} context={cardContext} onMove={openMoveSheet} />
      </View>
      <DateTimeSheet
        title={t('board.goToDate')}
        mode="date"
        value={date}
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        onSelect={selectDate}
      />
      {moveSheet && jobToMove && (
        <MoveJobSheet
          job={jobToMove}
          isOpen={moveSheet.isOpen}
          onClose={() => setMoveSheet({ ...moveSheet, isOpen: false })}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ board: { flex: 1, gap: spacing.tiny + 2 } });
