import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatCents, formatNumber } from '../../domain/format';
import type { Totals } from '../../domain/money';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function ValueRow({ label, value, isEmphasized }: ValueRowProps): ReactElement {
  return (
    <View style={layout.spreadRow}>
      <AppText variant={isEmphasized ? 'rowTitle' : 'body'} color={isEmphasized ? 'text' : 'muted'}>
        {label}
      </AppText>
      <AppText variant={isEmphasized ? 'metric' : 'body'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function TotalsPanel({
  totals,
  taxRate,
}: {
  totals: Totals;
  taxRate: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <ValueRow label={t('billing.totals.subtotal')} value={formatCents(totals.subtotal)} />
      <ValueRow
        label={t('billing.totals.tax', { rate: formatNumber(taxRate) })}
        value={formatCents(totals.tax)}
      />
      <ValueRow label={t('billing.totals.total')} value={formatCents(totals.total)} isEmphasized />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.tiny, paddingVertical: spacing.medium },
  value: { flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
