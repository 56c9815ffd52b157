import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { Section } from '../../components/Section';
import { formatCents, formatNumber } from '../../domain/format';
import type { ImportedType } from '../../domain/imports/fields';
import type { ImportSummary } from './importApi';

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
  const renderCount = (type: ImportedType): ReactElement => (
    <MetricTile
      key={type}
      label={t(`imports.recordTypes.${type}`)}
      value={formatNumber(recordCounts[type])}
    />
  );
  return (
    <Section title={title}>
      <Card>
        <MetricRow>{mainTypes.map(renderCount)}</MetricRow>
        {recordCounts.equipment + recordCounts.invoice > 0 && (
          <MetricRow>
            {recordCounts.equipment > 0 && renderCount('equipment')}
            {recordCounts.invoice > 0 && (
              <MetricTile
                label={t('imports.recordTypes.invoice')}
                value={formatCents(openingBalanceCents)}
              />
            )}
          </MetricRow>
        )}
      </Card>
    </Section>
  );
}
