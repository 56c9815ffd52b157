import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Card';
import type { CalendarDate } from '../../domain/calendar';
import type { Job } from '../../domain/jobs/records';
import { usePalette, useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatDateHeading } from '../../utils/format';
import { formatColumnName, type BoardColumn } from './boardColumns';
import type { CardContext } from './cardLayout';
import type { DropTarget } from './dropTarget';
import { JobCard } from './JobCard';
import type { BoardDrag } from './useBoardDrag';
import { useColumnDrag } from './useColumnDrag';
import { usePositionedRows, type PositionedRow } from './usePositionedRows';

/** FlatList keeps its initial rows mounted, also when it has scrolled to a later date. */
const initialRowCount = 4;

export interface ColumnActions {
  onDrop(job: Job, target: DropTarget): void;
  onMove(job: Job): void;
}

interface ColumnViewProps extends ColumnActions {
  column: BoardColumn;
  cardContext: CardContext;
  selectedDate: CalendarDate;
  hasHeading: boolean;
  /** A column that is out of view renders only the rows that would show when it scrolls in. */
  isInView: boolean;
  drag: BoardDrag;
}

export function ColumnView(props: ColumnViewProps): ReactElement {
  const { column, cardContext, selectedDate, hasHeading, isInView, drag, onDrop, onMove } = props;
  const { columnWidth: width, canEdit } = cardContext;
  const rows = usePositionedRows(column.rows, cardContext);
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const [hasLayout, setHasLayout] = useState(false);
  const { gesture, viewportRef, listRef, onScroll, insertionLineStyle } = useColumnDrag(
    column.key,
    rows,
    drag,
    onDrop,
  );

  const scrollToSelectedDate = useEffectEvent(() => {
    const offset = rows.find(row => row.date === selectedDate)?.offset ?? 0;
    listRef.current?.scrollToOffset({ offset, animated: false });
  });
  const firstDate = rows[0]?.job === null ? rows[0].date : null;
  useEffect(() => scrollToSelectedDate(), [selectedDate, firstDate, hasLayout]);

  function renderRow({ item: { job, date, height } }: { item: PositionedRow }): ReactElement {
    if (job) {
      return (
        <JobCard
          job={job}
          context={cardContext}
          isLifted={job.id === drag.draggedJob?.id}
          onMove={onMove}
        />
      );
    }
    return (
      <View style={[styles.dayHeader, { height }]}>
        <AppText role="heading" variant="label" color={date === selectedDate ? 'primary' : 'muted'}>
          {date && formatDateHeading(date, 'shortWeekdayDate')}
        </AppText>
        <View style={layout.fill}>
          <Hairline />
        </View>
      </View>
    );
  }

  return (
    <View role="group" aria-label={formatColumnName(column)} style={[styles.column, { width }]}>
      <View style={[styles.colorBar, { backgroundColor: column.crew?.color ?? palette.muted }]} />
      {hasHeading && (
        <View style={[layout.spreadRow, styles.heading]}>
          <AppText role="heading" variant="sectionTitle" style={layout.fill}>
            {formatColumnName(column)}
          </AppText>
          <AppText variant="secondary">{t('board.jobCount', { count: column.jobCount })}</AppText>
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <Animated.View ref={viewportRef} collapsable={false} style={styles.viewport}>
          <Animated.FlatList
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            keyExtractor={row => row.job?.id ?? String(row.date)}
            getItemLayout={(_rows, index) => ({
              index,
              offset: rows[index]?.offset ?? 0,
              length: rows[index]?.height ?? 0,
            })}
            initialNumToRender={initialRowCount}
            windowSize={isInView ? 5 : 1}
            onScroll={onScroll}
            onLayout={() => setHasLayout(true)}
            contentContainerStyle={styles.content}
            ListEmptyComponent={
              <View style={styles.empty}>
                <AppText variant="rowTitle" color="muted" style={layout.centeredText}>
                  {t(column.kind === 'undated' ? 'board.emptyUndated' : 'board.emptyDay')}
                </AppText>
                {canEdit && (
                  <AppText variant="secondary" style={layout.centeredText}>
                    {t('board.emptyHint')}
                  </AppText>
                )}
              </View>
            }
          />
          <Animated.View style={[styles.insertionLine, insertionLineStyle]} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    column: {
      overflow: 'hidden',
      userSelect: 'none',
      borderRadius: radii.card,
      backgroundColor: palette.inputFill,
    },
    colorBar: { height: 4 },
    heading: { paddingHorizontal: spacing.medium, paddingTop: spacing.small },
    viewport: { flex: 1, overflow: 'hidden' },
    content: { paddingBottom: spacing.small },
    dayHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.small,
      paddingTop: spacing.small,
      paddingHorizontal: spacing.medium,
    },
    empty: { gap: spacing.tiny, padding: spacing.large },
    insertionLine: {
      position: 'absolute',
      top: 2,
      left: spacing.small,
      right: spacing.small,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: palette.link,
      pointerEvents: 'none',
    },
  });
