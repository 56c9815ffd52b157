import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppSelector } from '../../store/hooks';
import { describeInput } from './describeInput';

const maxShownCount = 50;

export function QueuedChanges(): ReactElement {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const { items: uploads, active } = useAppSelector(state => state.uploads);
  const outbox = useAppSelector(state => state.replica.outbox);

  const mutationRows = outbox
    .filter(entry => entry.status === 'queued')
    .map(entry => ({
      id: entry.id,
      title: t(`sync.mutations.${entry.type}`),
      detail: describeInput(entry),
      instant: entry.occurredAt,
    }));
  const uploadRows = uploads
    .filter(upload => upload.status === 'queued')
    .map(({ fileId, updatedAt }) => ({
      id: fileId,
      title: t('sync.photo'),
      detail:
        active?.fileId === fileId
          ? t('sync.uploading', { percent: Math.round(active.progress * 100) })
          : '',
      instant: updatedAt,
    }));
  const rows = [...mutationRows, ...uploadRows];

  return (
    <Section title={t('sync.waiting')} note={String(rows.length)}>
      <RowGroup>
        {rows.slice(0, maxShownCount).map(({ id, title, detail, instant }) => (
          <ListRow
            key={id}
            title={title}
            leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
            trailing={<AppText variant="secondary">{formatDayOfInstant(instant)}</AppText>}
          >
            {detail !== '' && (
              <AppText variant="secondary" numberOfLines={2}>
                {detail}
              </AppText>
            )}
          </ListRow>
        ))}
        {rows.length > maxShownCount && (
          <ListRow title={t('sync.moreQueued', { count: rows.length - maxShownCount })} />
        )}
      </RowGroup>
    </Section>
  );
}
