import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../components/FilterChips';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { Form } from '../../components/forms/Form';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { checkExportRange, type ExportRange } from '../../domain/accounting/books';
import {
  exportPeriods,
  getPeriodRange,
  type ExportPeriod,
} from '../../domain/accounting/exportPeriods';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppSelector } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { layout } from '../../styles/layout';
import { formatFieldError } from '../../utils/errorText';
import { ExportFiles } from './ExportFiles';

function RangeResult({ range }: { range: ExportRange }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const violation = checkExportRange(range);
  if (violation) {
    return <ErrorNotice text={formatFieldError(violation)} />;
  }
  if (isOffline) {
    return (
      <Notice tone="warning" icon="cloud-offline-outline" text={t('accounting.export.offline')} />
    );
  }
  return <ExportFiles key={range.from + range.to} range={range} />;
}

export function AccountingExport(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { isLargeText } = useWindowLayout();
  const canExport = usePermission('accounting.manage');
  const form = useForm<ExportRange>({ defaultValues: getPeriodRange('thisMonth', today) });
  const range = form.watch();
  const selectedPeriod = exportPeriods.find(period => {
    const { from, to } = getPeriodRange(period, today);
    return from === range.from && to === range.to;
  });

  if (!canExport) {
    return <UnavailableScreen title={t('accounting.export.title')} reason="forbidden" />;
  }
  return (
    <Form form={form}>
      <ScreenLayout isSingleColumn title={t('accounting.export.title')}>
        <FilterChips<ExportPeriod | undefined>
          options={exportPeriods.map(value => ({
            value,
            label: t(`accounting.export.periods.${value}`),
          }))}
          value={selectedPeriod}
          onChange={period => period && form.reset(getPeriodRange(period, today))}
        />
        {/* Unlike `FieldRow`, this also wraps on a small phone, where two dates with years do not fit. */}
        <View style={isLargeText ? layout.stack : layout.wrappingRow}>
          {(['from', 'to'] as const).map(name => (
            <View key={name} style={!isLargeText && styles.dateField}>
              <DateTimeField name={name} label={t(`accounting.export.${name}`)} mode="date" />
            </View>
          ))}
        </View>
        <RangeResult range={range} />
        <Notice tone="neutral" text={t('accounting.export.fullExport')} />
      </ScreenLayout>
    </Form>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexBasis: 160 },
});
