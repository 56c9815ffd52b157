import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ExpandableRows } from '../../components/ExpandableRows';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppSelector } from '../../store/hooks';
import { MutationDetails } from './MutationDetails';

interface QueuedRow {
  id: string;
  title: string;
  details: ReactNode;
  instant: string;
}

export function QueuedChanges(): ReactElement {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const { items: uploads, active } = useAppSelector(state => state.uploads);
  const outbox = useAppSelector(state => state.replica.outbox);

  const mutationRows = outbox
    .filter(entry => entry.status === 'queued')
    .map((entry): QueuedRow => ({
      id: entry.id,
      title: t(`sync.mutations.${entry.type}`),
      details: <MutationDetails mutation={entry} />,
      instant: entry.occurredAt,
    }));
  const uploadRows = uploads
    .filter(upload => upload.status === 'queued')
    .map(({ fileId, updatedAt }): QueuedRow => ({
      id: fileId,
      title: t('sync.photo'),
      details: active?.fileId === fileId && (
        <AppText variant="secondary">
          {t('sync.uploading', { percent: Math.round(active.progress * 100) })}
        </AppText>
      ),
      instant: updatedAt,
    }));
  const rows = [...mutationRows, ...uploadRows];

  return (
    <Section title={t('sync.waiting')} note={String(rows.length)}>
      <ExpandableRows
        items={rows}
        renderRow={({ id, title, details, instant }) => (
          <ListRow
            key={id}
            title={title}
            leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
            trailing={<AppText variant="secondary">{formatDayOfInstant(instant)}</AppText>}
          >
            {details}
          </ListRow>
        )}
      />
    </Section>
  );
}
