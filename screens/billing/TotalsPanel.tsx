import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCents, formatNumber } from '../../domain/format';
import type { Totals } from '../../domain/money';
import { spacing } from '../../styles/tokens';
import { ValueRow } from './ValueRow';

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
});
