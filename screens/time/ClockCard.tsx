import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { getRangeBounds } from '../../domain/time/payroll';
import type { Shift } from '../../domain/time/records';
import { countShiftMinutes, listShiftFlags } from '../../domain/time/shifts';
import { useNow } from '../../hooks/useNow';
import { useThemedStyles, useThemeMode } from '../../hooks/useThemedStyles';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useRecordsBy } from '../../store/records/hooks';
import { useActor, useCompany } from '../../store/session/hooks';
import { radii, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatClockTime, formatDuration, formatRunningTime } from './timeText';
import { useClock } from './useClock';

/** In a narrower window, a running time with two hour digits does not fit beside the button. */
const minRegularWindowWidth = 360;

interface ClockFaceProps {
  label: string;
  figure: ReactNode;
  isFilled?: boolean;
  /** Puts the button under the figure. */
  isStacked?: boolean;
  button: ReactNode;
}

function ClockFace({ label, figure, isFilled, isStacked, button }: ClockFaceProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { isLargeText } = useWindowLayout();
  const rowStyle = (isStacked || isLargeText) && styles.fullRow;
  return (
    <View style={[styles.card, isFilled && styles.filled]}>
      <View style={[styles.text, rowStyle]}>
        <AppText variant="secondary" color={isFilled ? 'onPrimary' : 'muted'}>
          {label}
        </AppText>
        <AppText role="timer" variant="headline" color={isFilled ? 'onPrimary' : 'text'}>
          {figure}
        </AppText>
      </View>
      <View style={[styles.button, rowStyle]}>{button}</View>
    </View>
  );
}

function RunningClock({ shift, onClockOut }: { shift: Shift; onClockOut(): void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const now = useNow(1000);
  const isNarrow = useWindowDimensions().width < minRegularWindowWidth;
  const unbrokenTime = formatClockTime(shift.inAt, now, timeZone).replace(/ /g, '\u00a0');
  // In the dark theme the primary color is light, and a card of it would glare at night.
  const isFilled = useThemeMode() === 'light';
  return (
    <>
      <ClockFace
        label={t('time.clock.since', { time: unbrokenTime })}
        figure={formatRunningTime(shift.inAt, now)}
        isFilled={isFilled}
        isStacked={isNarrow && countShiftMinutes(shift, now) >= 10 * 60}
        button={
          <ActionButton
            title={t('time.clock.clockOut')}
            icon="stop-circle-outline"
            variant={isFilled ? 'secondary' : 'primary'}
            isCompact
            onPress={onClockOut}
          />
        }
      />
      {listShiftFlags(shift, now).includes('long') && (
        <Notice tone="warning" text={t('time.clock.longShift')} />
      )}
    </>
  );
}

function StoppedClock({ shifts, onClockIn }: { shifts: Shift[]; onClockIn(): void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const minutes = useMemo(() => {
    const { startAt, endAt } = getRangeBounds({ from: today, to: today }, timeZone);
    return shifts
      .filter(shift => shift.inAt >= startAt && shift.inAt < endAt)
      .reduce((sum, shift) => sum + countShiftMinutes(shift, endAt), 0);
  }, [shifts, today, timeZone]);
  return (
    <ClockFace
      label={t('time.clock.offTheClock')}
      figure={
        <>
          {formatDuration(minutes)}
          <AppText variant="label" color="muted">{` ${t('time.clock.today')}`}</AppText>
        </>
      }
      button={
        <ActionButton
          title={t('time.clock.clockIn')}
          icon="play-circle-outline"
          isCompact
          onPress={onClockIn}
        />
      }
    />
  );
}

/** The clock in and out button on Today, with the running time. */
export function ClockCard(): ReactElement {
  const shifts = useRecordsBy('shift', 'memberId', useActor().memberId);
  const openShift = shifts.find(shift => shift.outAt === null);
  const { clockIn, clockOut } = useClock();
  return openShift ? (
    <RunningClock shift={openShift} onClockOut={() => clockOut(openShift)} />
  ) : (
    <StoppedClock shifts={shifts} onClockIn={clockIn} />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.small,
      padding: 14,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    filled: { borderColor: palette.primary, backgroundColor: palette.primary },
    text: { flexGrow: 1, flexBasis: 136 },
    button: { minWidth: 112 },
    fullRow: { flexBasis: '100%' },
  });
