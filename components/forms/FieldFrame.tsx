import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useErrorScrollTarget } from './Form';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorText?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorText, children }: FieldFrameProps): ReactElement {
  useAnnouncement(errorText);
  const frameRef = useErrorScrollTarget(Boolean(errorText));
  return (
    <View ref={frameRef} style={styles.frame}>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
      {children}
      {errorText ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={17} color="error" />
          <AppText variant="secondary" color="error" style={layout.fill}>
            {errorText}
          </AppText>
        </View>
      ) : null}
      {hint && !errorText ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

/** Fields of equal width on one line, or one above the other with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <View style={isLargeText ? layout.stack : styles.row}>
      {Children.map(
        children,
        child => child && <View style={!isLargeText && layout.fill}>{child}</View>,
      )}
    </View>
  );
}

/** The filled box that text fields and select fields share. */
export const createFieldBoxStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.tiny,
      paddingHorizontal: 10,
      borderWidth: 2,
      borderColor: palette.inputFill,
      borderRadius: radii.control,
      backgroundColor: palette.inputFill,
    },
    focused: { borderColor: palette.primary },
    invalid: { borderColor: palette.error },
  });

const styles = StyleSheet.create({
  frame: { gap: spacing.tiny },
  error: { flexDirection: 'row', gap: spacing.tiny },
  row: { flexDirection: 'row', gap: 10 },
});
