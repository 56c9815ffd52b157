import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  /** By default a row that can be pressed has a chevron. */
  hasChevron?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, titleColor, subtitle, leading, trailing, children, onPress } = props;
  const { hasChevron = onPress !== undefined } = props;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && layout.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1, gap: 1 },
});
