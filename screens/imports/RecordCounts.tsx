import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Hairline } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { Section } from '../../components/Section';
import { formatCents, formatNumber } from '../../domain/format';
import type { ImportedType } from '../../domain/imports/fields';
import { layout } from '../../styles/layout';
import type { ImportSummary } from './importApi';

function TotalRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.totalRow}>
      <AppText color="muted">{label}</AppText>
      <AppText variant="amount">{value}</AppText>
    </View>
  );
}

export function RecordCounts({
  title,
  summary,
}: {
  title: string;
  summary: ImportSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { recordCounts, openingBalanceCents } = summary.report;
  const mainTypes: ImportedType[] =
    summary.kind === 'customers' ? ['customer', 'site', 'well'] : ['priceItem'];

  return (
    <Section title={title}>
      <Card>
        <MetricRow>
          {mainTypes.map(type => (
            <MetricTile
              key={type}
              label={t(`imports.recordTypes.${type}`)}
              value={formatNumber(recordCounts[type])}
            />
          ))}
        </MetricRow>
        {recordCounts.equipment + recordCounts.invoice > 0 && <Hairline />}
        {recordCounts.equipment > 0 && (
          <TotalRow
            label={t('imports.recordTypes.equipment')}
            value={formatNumber(recordCounts.equipment)}
          />
        )}
        {recordCounts.invoice > 0 && (
          <TotalRow
            label={t('imports.recordTypes.invoice')}
            value={formatCents(openingBalanceCents)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ totalRow: { ...layout.spreadRow, flexWrap: 'wrap' } });
