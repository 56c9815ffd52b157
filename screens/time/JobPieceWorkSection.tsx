import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Section } from '../../components/Section';
import type { Job } from '../../domain/jobs/records';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords, useRecordsBy } from '../../store/records/hooks';
import { sortNewestFirst } from '../../utils/sorting';
import { PieceEntryRow } from './PieceEntryRow';

/** The piece work logged on a job. A company that pays no piece rates does not see it. */
export function JobPieceWorkSection({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasKinds = useRecords('pieceKind').some(kind => !kind.archived);
  const entries = sortNewestFirst(useRecordsBy('pieceEntry', 'jobId', job.id), entry => entry.date);
  if (!hasKinds && entries.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('time.pieceWork')}
      note={hasKinds ? t('time.piece.log') : undefined}
      onNotePress={() => navigation.navigate('NewPieceEntry', { jobId: job.id })}
    >
      {entries.length === 0 ? (
        <EmptySectionText text={t('time.piece.empty')} />
      ) : (
        <RowGroup>
          {entries.map(entry => (
            <PieceEntryRow key={entry.id} entry={entry} shows="member" />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
