import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingRows } from '../../components/LoadingRows';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { RetryNotice } from '../../components/RetryNotice';
import { Section } from '../../components/Section';
import type { ExportRange } from '../../domain/accounting/books';
import { formatCents } from '../../domain/format';
import { useRequest } from '../../hooks/useRequest';
import { useShareDownload } from '../../hooks/useShareDownload';
import type { ApiSchemas } from '../../services/apiClient';
import { useApi } from '../../store/hooks';

type Summary = ApiSchemas['AccountingExportSummary'];

const reports = [
  { name: 'invoices', icon: 'receipt-outline' },
  { name: 'payments', icon: 'cash-outline' },
  { name: 'salesTax', icon: 'calculator-outline' },
  { name: 'quickBooks', icon: 'book-outline' },
] as const;

interface ReportRowProps {
  report: (typeof reports)[number];
  range: ExportRange;
  summary: Summary;
}

function ReportRow({ report: { name, icon }, range, summary }: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { share, isPending } = useShareDownload();
  const title = t(`accounting.export.reports.${name}.title`);
  const isZip = name === 'quickBooks' && summary.quickBooksFileCount > 1;
  const message = isZip
    ? t('accounting.export.quickBooksFiles', { count: summary.quickBooksFileCount })
    : t(`accounting.export.reports.${name}.message`);

  function shareReport(): Promise<void> {
    const baseName = t('accounting.export.fileName', { title, ...range });
    const file = isZip
      ? { fileName: `${baseName}.zip`, mimeType: 'application/zip' }
      : { fileName: `${baseName}.csv`, mimeType: 'text/csv' };
    return share(file, () =>
      api.download('/accounting/export', {
        query: { ...range, report: isZip ? 'quickBooksZip' : name },
      }),
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={isPending ? t('accounting.export.preparing') : message}
      leading={<IconTile icon={icon} />}
      trailing={<Icon name={isPending ? 'hourglass-outline' : 'share-outline'} />}
      hasChevron={false}
      onPress={isPending ? undefined : shareReport}
    />
  );
}

/** Loads once, so give it a `key` that changes with `range`. */
export function ExportFiles({ range }: { range: ExportRange }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [summary, setSummary] = useState<Summary | null>(null);
  const request = useRequest(async () =>
    setSummary(await api.get('/accounting/export-summary', { query: range })),
  );
  const loadSummary = useEffectEvent(() => request.run());
  useEffect(() => {
    loadSummary();
  }, []);

  if (request.errorText !== null) {
    return <RetryNotice text={request.errorText} onRetry={request.run} />;
  }
  if (!summary) {
    return <LoadingRows />;
  }
  return (
    <>
      <Card>
        <MetricRow>
          <MetricTile
            label={t('accounting.export.invoiced')}
            value={formatCents(summary.invoicedCents)}
          />
          <MetricTile
            label={t('accounting.export.received')}
            value={formatCents(summary.receivedCents)}
          />
          <MetricTile label={t('accounting.export.tax')} value={formatCents(summary.taxCents)} />
        </MetricRow>
      </Card>
      <Section title={t('accounting.export.files')}>
        <RowGroup>
          {reports.map(report => (
            <ReportRow key={report.name} report={report} range={range} summary={summary} />
          ))}
        </RowGroup>
        <AppText variant="secondary">{t('accounting.export.quickBooksTax')}</AppText>
      </Section>
    </>
  );
}
