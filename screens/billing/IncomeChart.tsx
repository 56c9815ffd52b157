import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { MonthlyIncome } from '../../domain/billing/summary';
import type { CalendarDate } from '../../domain/calendar';
import { formatCents, joinDetails } from '../../domain/format';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { maxFontScales, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatDateHeading } from '../../utils/format';

const maxBarHeight = 52;
const minBarHeight = 3;

interface IncomeChartProps {
  months: MonthlyIncome[];
  selectedMonth: CalendarDate;
  onSelect(monthStart: CalendarDate): void;
}

export function IncomeChart({ months, selectedMonth, onSelect }: IncomeChartProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const maxCents = Math.max(1, ...months.map(month => month.cents));
  return (
    <View role="radiogroup" style={styles.chart}>
      {months.map(({ monthStart, cents }) => (
        <Pressable
          key={monthStart}
          role="radio"
          aria-checked={monthStart === selectedMonth}
          aria-label={joinDetails(formatDateHeading(monthStart, 'month'), formatCents(cents))}
          onPress={() => onSelect(monthStart)}
          style={({ pressed }) => [styles.month, pressed && layout.pressed]}
        >
          <View
            style={[
              styles.bar,
              monthStart === selectedMonth && styles.selectedBar,
              { height: Math.max(minBarHeight, (maxBarHeight * cents) / maxCents) },
            ]}
          />
          <AppText
            variant="secondary"
            style={layout.centeredText}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {formatDateHeading(monthStart, 'shortMonth')}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', marginHorizontal: -spacing.tiny },
    month: {
      flex: 1,
      minHeight: 44,
      justifyContent: 'flex-end',
      gap: spacing.tiny,
      paddingHorizontal: spacing.tiny,
    },
    bar: { borderRadius: 5, backgroundColor: palette.primaryTint },
    selectedBar: { backgroundColor: palette.primary },
  });
