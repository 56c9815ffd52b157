import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { toCalendarDate } from '../../domain/calendar';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { formatLongDate } from '../../utils/format';
import { formatClock } from './formatClock';

const tickIntervalMs = 1000;
const minRegularWindowHeight = 760;

interface WallClockProps {
  timeZone: string;
  /** For a clock that has a pane to itself. */
  isLarge?: boolean;
}

export function WallClock({ timeZone, isLarge }: WallClockProps): ReactElement {
  const isCompact = useWindowDimensions().height < minRegularWindowHeight;
  const now = useNow(tickIntervalMs);
  const [digits, dayPeriod] = formatClock(now, timeZone).time.split(' ');
  const timeStyle = isLarge ? styles.largeTime : !isCompact && styles.time;
  return (
    <View accessible style={styles.clock}>
      <AppText variant="headline" style={timeStyle}>
        {digits}
        <AppText variant="metric" color="muted">{` ${dayPeriod}`}</AppText>
      </AppText>
      <AppText variant={isLarge ? 'metric' : 'body'} color="muted">
        {formatLongDate(toCalendarDate(now, timeZone))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', paddingBottom: spacing.small },
  time: { fontSize: 60, lineHeight: 76, marginTop: spacing.page },
  largeTime: { fontSize: 84, lineHeight: 106 },
});
