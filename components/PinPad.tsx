import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isValidPin, maxPinLength, minPinLength } from '../domain/pin';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { fonts, radii, spacing } from '../styles/tokens';
import type { Palette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const minRegularWindowHeight = 760;

interface PinKeyProps {
  label: string;
  variant?: 'digitKey' | 'plainKey' | 'submitKey';
  isDisabled?: boolean;
  onPress(): void;
  children: ReactNode;
}

function PinKey(props: PinKeyProps): ReactElement {
  const { label, variant = 'digitKey', isDisabled, onPress, children } = props;
  const styles = useThemedStyles(createStyles);
  const isCompact = useWindowDimensions().height < minRegularWindowHeight;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.key,
        isCompact && styles.compactKey,
        styles[variant],
        isDisabled && styles.disabledKey,
        pressed && layout.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={t('appLock.pinPad.digitCount', { count: digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: Math.max(digitCount, minPinLength) }, (_value, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

interface PinPadProps {
  title: string;
  hint?: string;
  /** Replaces `hint` until the next digit is typed. */
  errorText?: string | null;
  /** Blocks another submit while a PIN is being checked. */
  isBusy?: boolean;
  /** Receives 4 to 6 digits. The pad is empty again afterwards. */
  onSubmit(pin: string): void;
}

export function PinPad({ title, hint, errorText, isBusy, onSubmit }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [pin, setPin] = useState('');
  const shownError = pin === '' && !isBusy ? errorText : null;
  const progressText = pin === '' ? title : t('appLock.pinPad.digitCount', { count: pin.length });
  useAnnouncement(shownError ?? progressText);

  function handleSubmit(): void {
    setPin('');
    onSubmit(pin);
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <PinKey
        key={digit}
        label={digit}
        onPress={() => setPin(current => (current + digit).slice(0, maxPinLength))}
      >
        <AppText style={styles.digit} maxFontSizeMultiplier={1.3}>
          {digit}
        </AppText>
      </PinKey>
    );
  }

  return (
    <View style={styles.pad}>
      <AppText role="heading" variant="pushedTitle" style={layout.centeredText}>
        {title}
      </AppText>
      <PinDots digitCount={pin.length} />
      <AppText
        role={shownError ? 'alert' : undefined}
        variant="secondary"
        color={shownError ? 'error' : 'muted'}
        style={styles.message}
      >
        {shownError ?? hint}
      </AppText>
      {digitRows.map(digits => (
        <View key={digits[0]} style={styles.keyRow}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.keyRow}>
        <PinKey
          label={t('appLock.pinPad.deleteDigit')}
          variant="plainKey"
          onPress={() => setPin(current => current.slice(0, -1))}
        >
          <Icon name="backspace-outline" size={28} color="text" />
        </PinKey>
        {renderDigitKey('0')}
        <PinKey
          label={t('appLock.pinPad.submit')}
          variant="submitKey"
          isDisabled={isBusy || !isValidPin(pin)}
          onPress={handleSubmit}
        >
          <Icon name="arrow-forward" size={28} color="onPrimary" />
        </PinKey>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    pad: { alignItems: 'center', gap: spacing.medium },
    dots: { flexDirection: 'row', gap: spacing.page },
    dot: {
      width: 16,
      height: 16,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: palette.primary,
    },
    filledDot: { backgroundColor: palette.primary },
    // The minimum height keeps the keys in position when an error appears.
    message: { minHeight: 18, textAlign: 'center' },
    keyRow: { flexDirection: 'row', gap: spacing.large },
    key: {
      width: 80,
      height: 80,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    compactKey: { width: 72, height: 56 },
    digitKey: { backgroundColor: palette.inputFill },
    plainKey: { backgroundColor: 'transparent' },
    submitKey: { backgroundColor: palette.primary },
    disabledKey: { opacity: 0.45 },
    digit: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 36 },
  });
