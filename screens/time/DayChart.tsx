import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { joinDetails } from '../../domain/format';
import type { DayTotal } from '../../domain/time/week';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { maxFontScales, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatWeekdayInitial } from '../../utils/format';
import { formatDuration, formatWorkDay } from './timeText';

const maxBarHeight = 88;
const minBarHeight = 3;
/** Keeps a short day short when it is the only one. */
const minScaleMinutes = 10 * 60;

export function DayChart({ days }: { days: DayTotal[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const scaleMinutes = Math.max(minScaleMinutes, ...days.map(day => day.minutes));
  return (
    <View style={styles.chart}>
      {days.map(({ date, minutes }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={joinDetails(
            formatWorkDay(date),
            t('time.hours', { duration: formatDuration(minutes) }),
          )}
          style={styles.day}
        >
          {minutes > 0 && (
            <AppText
              maxFontSizeMultiplier={maxFontScales.compact}
              variant="secondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={layout.centeredText}
            >
              {formatDuration(minutes)}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              minutes === 0 && styles.emptyBar,
              { height: Math.max(minBarHeight, (maxBarHeight * minutes) / scaleMinutes) },
            ]}
          />
          <AppText variant="secondary" style={layout.centeredText}>
            {formatWeekdayInitial(date)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', marginHorizontal: -spacing.tiny },
    day: { flex: 1, justifyContent: 'flex-end', gap: 2 },
    bar: { marginHorizontal: spacing.tiny, borderRadius: 5, backgroundColor: palette.primary },
    emptyBar: { backgroundColor: palette.inputFill },
  });
