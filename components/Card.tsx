import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { radii, spacing } from '../styles/tokens';
import type { Palette } from '../theme';

export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

export function Hairline(): ReactElement {
  return <View style={useThemedStyles(createStyles).hairline} />;
}

/** Rows with hairlines between them. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** A short group of rows in a card. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={useThemedStyles(createStyles).card}>
      <RowList>{children}</RowList>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: 14,
      backgroundColor: palette.surface,
      borderColor: palette.border,
      borderWidth: 1,
      borderRadius: radii.card,
    },
    padded: { paddingVertical: 14, gap: spacing.medium },
    hairline: { height: 1, backgroundColor: palette.border },
  });
