import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldFrame, FieldRow } from '../../components/forms/FieldFrame';
import { Form } from '../../components/forms/Form';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SwitchRow } from '../../components/forms/SwitchField';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  countUnapprovedTime,
  exportLayouts,
  validateDateRange,
  type DateRange,
  type ExportLayout,
} from '../../domain/time/payroll';
import { timeRules } from '../../domain/time/rules';
import { getWeekRange } from '../../domain/time/week';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useShareDownload } from '../../hooks/useShareDownload';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, useAppSelector } from '../../store/hooks';
import { useRecords } from '../../store/records/hooks';
import type { RootState } from '../../store/types';
import { formatTimeCount } from './timeText';
import { useWorkWeek } from './useWorkWeek';

function selectHasUnsentTime(state: RootState): boolean {
  return state.replica.outbox.some(entry => entry.status === 'queued' && entry.type in timeRules);
}

function ApprovalNotice({
  from,
  to,
  includesUnapproved,
}: DateRange & { includesUnapproved: boolean }): ReactElement {
  const { t } = useTranslation();
  const workWeek = useWorkWeek();
  const shifts = useRecords('shift');
  const pieceEntries = useRecords('pieceEntry');
  const { shiftCount, pieceEntryCount } = useMemo(
    () => countUnapprovedTime({ shifts, pieceEntries }, { from, to }, workWeek),
    [shifts, pieceEntries, from, to, workWeek],
  );
  if (shiftCount + pieceEntryCount === 0) {
    return <Notice tone="success" text={t('time.export.allApproved')} />;
  }
  const time = formatTimeCount(shiftCount, pieceEntryCount);
  return (
    <Notice
      tone="warning"
      text={t(includesUnapproved ? 'time.export.included' : 'time.export.leftOut', { time })}
    />
  );
}

export function TimeExport({ route }: ScreenProps<'TimeExport'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { share } = useShareDownload();
  const hasUnsentTime = useAppSelector(selectHasUnsentTime);
  const [layout, setLayout] = useState<ExportLayout>('summary');
  const [includesUnapproved, setIncludesUnapproved] = useState(false);
  const form = useForm<DateRange>({ defaultValues: getWeekRange(route.params.weekStart) });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });

  const handleShare = useFormSubmit(form, async range => {
    validateDateRange(range);
    // The server builds the file, so an approval that is still in the outbox would be missing.
    if (hasUnsentTime) {
      form.setError('root', { message: t('time.export.unsent') });
      return;
    }
    await share(
      { fileName: `time-${layout}-${range.from}-to-${range.to}.csv`, mimeType: 'text/csv' },
      () =>
        api.download('/time/export', {
          query: { ...range, layout, include: includesUnapproved ? 'all' : 'approved' },
        }),
    );
  });

  return (
    <Form form={form}>
      <ScreenLayout
        isSingleColumn
        title={t('time.export.title')}
        footer={<SubmitButton title={t('time.export.share')} onPress={handleShare} />}
      >
        <FieldRow>
          <DateTimeField name="from" label={t('time.export.from')} mode="date" />
          <DateTimeField name="to" label={t('time.export.to')} mode="date" />
        </FieldRow>
        <FieldFrame label={t('time.export.layout')} hint={t(`time.export.layoutHints.${layout}`)}>
          <SegmentedControl
            options={exportLayouts.map(value => ({
              value,
              label: t(`time.export.layouts.${value}`),
            }))}
            value={layout}
            onChange={setLayout}
          />
        </FieldFrame>
        <SwitchRow
          label={t('time.export.includeUnapproved')}
          hint={t('time.export.includeUnapprovedHint')}
          value={includesUnapproved}
          onChange={setIncludesUnapproved}
        />
        <ApprovalNotice from={from} to={to} includesUnapproved={includesUnapproved} />
      </ScreenLayout>
    </Form>
  );
}
