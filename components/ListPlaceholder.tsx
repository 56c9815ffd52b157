import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { radii, spacing } from '../styles/tokens';
import type { Palette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListPlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Stands in for content that is empty, missing or forbidden. */
export function ListPlaceholder({
  icon,
  title,
  message,
  children,
}: ListPlaceholderProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.placeholder}>
      <View style={styles.circle}>
        <Icon name={icon} size={42} />
      </View>
      <AppText role="heading" variant="metric" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color="muted" style={layout.centeredText}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    placeholder: {
      flexGrow: 1,
      width: '100%',
      maxWidth: 400,
      alignSelf: 'center',
      justifyContent: 'center',
      gap: spacing.small,
      paddingHorizontal: spacing.page,
      paddingVertical: spacing.large,
    },
    circle: {
      width: 88,
      height: 88,
      marginBottom: spacing.small,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.primaryTint,
    },
    actions: { gap: spacing.small, marginTop: spacing.small },
  });
