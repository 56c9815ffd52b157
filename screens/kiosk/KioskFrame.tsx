import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { toCalendarDate } from '../../domain/calendar';
import { useNow } from '../../hooks/useNow';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatLongDate } from '../../utils/format';
import { formatClock } from './formatClock';

const tickIntervalMs = 1000;
const minRegularWindowHeight = 760;

function WallClock({ timeZone }: { timeZone: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isCompact = useWindowDimensions().height < minRegularWindowHeight;
  const now = useNow(tickIntervalMs);
  const [digits, dayPeriod] = formatClock(now, timeZone).time.split(' ');
  return (
    <View accessible style={styles.clock}>
      <AppText variant="headline" maxFontSizeMultiplier={1.3} style={!isCompact && styles.time}>
        {digits}
        <AppText variant="metric" color="muted">{` ${dayPeriod}`}</AppText>
      </AppText>
      <AppText color="muted">{formatLongDate(toCalendarDate(now, timeZone))}</AppText>
    </View>
  );
}

interface KioskFrameProps {
  /** The button opposite the company's name. */
  action: ReactNode;
  children: ReactNode;
}

export function KioskFrame({ action, children }: KioskFrameProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const roster = useAppSelector(state => state.kiosk.roster);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={layout.fill}>
        <View style={[layout.spreadRow, styles.top]}>
          <AppText variant="secondary" numberOfLines={1} style={layout.fill}>
            {roster?.companyName}
          </AppText>
          {action}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {roster && <WallClock timeZone={roster.timeZone} />}
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    top: { minHeight: sizes.mainButton, paddingLeft: spacing.page, paddingRight: spacing.small },
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: sizes.portraitContentWidth,
      alignSelf: 'center',
      gap: spacing.medium,
      paddingHorizontal: spacing.page,
      paddingBottom: spacing.page,
    },
    clock: { alignItems: 'center', paddingBottom: spacing.small },
    time: { fontSize: 60, lineHeight: 76, marginTop: spacing.page },
  });
