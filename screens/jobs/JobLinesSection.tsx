import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCents } from '../../domain/format';
import { canEditJobLines } from '../../domain/jobs/jobLineRules';
import type { Job, JobLine } from '../../domain/jobs/records';
import { blankLine, buildLineFromPriceItem, type LineFields } from '../../domain/lines';
import { calculateTotals } from '../../domain/money';
import type { Mutation } from '../../domain/mutations';
import { pickChangedFields } from '../../hooks/useRecordEditor';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { LineRow } from '../lines/LineRow';
import { LineSheet } from '../lines/LineSheet';
import { PriceItemPickerSheet } from '../setup/PriceItemPickerSheet';

export function useJobLines(jobId: string): JobLine[] {
  return [...useRecordsBy('jobLine', 'jobId', jobId)].sort(
    (first, second) => first.order - second.order,
  );
}

export function SubtotalRow({ lines }: { lines: JobLine[] }): ReactElement {
  const { t } = useTranslation();
  const { subtotal } = calculateTotals(lines, 0);
  return (
    <ListRow
      title={t('jobs.lines.subtotal')}
      trailing={<AppText variant="metric">{formatCents(subtotal)}</AppText>}
    />
  );
}

export function JobLinesSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submit = useSubmitMutations();
  const { generateId } = usePlatform();
  const canEdit = usePermission('jobs.edit') && canEditJobLines(job);
  const canReadPrices = usePermission('prices.read');
  const lines = useJobLines(job.id);
  const pricePicker = useToggle();
  const lineSheet = useToggle();
  const [editedLine, setEditedLine] = useState<LineFields & { id?: string }>(blankLine);
  const editedId = editedLine.id;

  function openLine(line: LineFields): void {
    setEditedLine(line);
    lineSheet.open();
  }

  function handleSave(fields: LineFields): void {
    const mutation: Mutation = editedId
      ? { type: 'updateJobLine', input: { ...pickChangedFields(editedLine, fields), id: editedId } }
      : { type: 'addJobLine', input: { ...fields, id: generateId(), jobId: job.id } };
    dispatch(submitMutations([mutation]));
  }

  return (
    <Section
      title={t('jobs.lines.title')}
      note={canEdit ? t('jobs.lines.add') : undefined}
      onNotePress={pricePicker.open}
    >
      {lines.length === 0 ? (
        <EmptySectionText text={t('jobs.lines.empty')} />
      ) : (
        <RowGroup>
          {lines.map(line => (
            <LineRow
              key={line.id}
              line={line}
              onPress={canEdit ? () => openLine(line) : undefined}
            />
          ))}
          {canReadPrices && <SubtotalRow lines={lines} />}
        </RowGroup>
      )}
      <PriceItemPickerSheet
        isOpen={pricePicker.isOpen}
        onClose={pricePicker.close}
        onSelect={item => openLine(item ? buildLineFromPriceItem(item) : blankLine)}
      />
      <LineSheet
        line={editedLine}
        isOpen={lineSheet.isOpen}
        onClose={lineSheet.close}
        onSave={handleSave}
        onRemove={
          editedId ? () => submit({ type: 'deleteJobLine', input: { id: editedId } }) : undefined
        }
      />
    </Section>
  );
}
