import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { CalendarDate } from '../../domain/calendar';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { radii, sizes } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatLongDate, formatWeekdayInitial } from '../../utils/format';
import { selectJobsOnDate } from './boardJobs';
import { DropZone } from './DropZone';
import type { BoardDrag } from './useBoardDrag';

const maxDotCount = 4;

interface CalendarProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  drag: BoardDrag;
  onSelect(date: CalendarDate): void;
}

function DayCell(props: CalendarProps & { date: CalendarDate; isInGrid: boolean }): ReactElement {
  const { date, isInGrid, selectedDate, today, drag, onSelect } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const jobCount = useAppSelector(state => selectJobsOnDate(state, date).length);
  const isSelected = date === selectedDate;
  const isOtherMonth = isInGrid && date.slice(0, 7) !== selectedDate.slice(0, 7);
  const numberColor = isOtherMonth ? 'muted' : 'text';
  return (
    <DropZone drag={drag} kind="day" targetKey={date} radius={radii.control} style={layout.fill}>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('board.dayLabel', { date: formatLongDate(date), count: jobCount })}
        onPress={() => onSelect(date)}
        style={({ pressed }) => [
          styles.cell,
          date === today && styles.todayCell,
          isSelected && styles.selectedCell,
          pressed && layout.pressed,
        ]}
      >
        {!isInGrid && (
          <AppText
            variant="secondary"
            color={isSelected ? 'onPrimary' : 'muted'}
            maxFontSizeMultiplier={1.4}
          >
            {formatWeekdayInitial(date)}
          </AppText>
        )}
        <AppText
          variant={isOtherMonth ? 'body' : 'pushedTitle'}
          color={isSelected ? 'onPrimary' : numberColor}
          maxFontSizeMultiplier={1.4}
        >
          {dayjs(date).date()}
        </AppText>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(jobCount, maxDotCount) }, (_item, index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </View>
      </Pressable>
    </DropZone>
  );
}

/** One week as a strip, or a month as a grid. Each day accepts a dragged job. */
export function BoardCalendar({
  weeks,
  ...cellProps
}: CalendarProps & { weeks: CalendarDate[][] }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isGrid = weeks.length > 1;
  return (
    <View role="radiogroup" style={styles.calendar}>
      {isGrid && (
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(date => (
            <AppText key={date} variant="secondary" style={[layout.fill, layout.centeredText]}>
              {formatWeekdayInitial(date)}
            </AppText>
          ))}
        </View>
      )}
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <DayCell key={date} date={date} isInGrid={isGrid} {...cellProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // On a narrow phone it extends into the page margins, so that each day stays a full target.
    calendar: { width: '100%', minWidth: 7 * sizes.touchTarget, alignSelf: 'center' },
    week: { flexDirection: 'row' },
    cell: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: 6,
      borderRadius: radii.control,
    },
    todayCell: { backgroundColor: palette.primaryTint },
    selectedCell: { backgroundColor: palette.primary },
    dots: { flexDirection: 'row', gap: 2, height: 5 },
    dot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: palette.muted },
    selectedDot: { backgroundColor: palette.onPrimary },
  });
