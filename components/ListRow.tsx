import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';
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
  /** A row with `onPress` is one element to a screen reader, so it must hold no other control. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  /** By default a row that can be pressed has a chevron. */
  hasChevron?: boolean;
  /** Tells a screen reader that this row is the current choice. */
  isSelected?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, titleColor, subtitle, leading, trailing, children, onPress } = props;
  const { hasChevron = onPress !== undefined, isSelected } = props;
  const { isLargeText } = useWindowLayout();
  const content = (
    <>
      {leading}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={[styles.text, isLargeText && styles.wideText]}>
          <AppText variant="rowTitle" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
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
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.tiny,
  },
  wrappingBody: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  // An icon or a switch still fits beside the text. A badge or an amount moves under it.
  wideText: { flexBasis: '75%' },
});
