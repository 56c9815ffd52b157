import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../styles/tokens';
import type { ColorName } from '../theme';
import { AppText } from './AppText';

interface MetricTileProps {
  label: string;
  /** `null` is shown as a dash. */
  value: string | null;
  unit?: string;
  color?: ColorName;
}

export function MetricTile({ label, value, unit, color }: MetricTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.tile}>
      <AppText variant="secondary">{label}</AppText>
      {value === null ? (
        <AppText variant="metric" color="muted" role="img" aria-label={t('common.unknown')}>
          –
        </AppText>
      ) : (
        <AppText variant="metric" color={color}>
          {value}
          {unit ? <AppText variant="label" color="muted">{` ${unit}`}</AppText> : null}
        </AppText>
      )}
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small, columnGap: spacing.medium },
  tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
