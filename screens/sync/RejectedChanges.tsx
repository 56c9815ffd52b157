import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section } from '../../components/Section';
import { StoredImage } from '../../components/StoredImage';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardRejectedEntry, retryRejectedEntry } from '../../store/outbox/actions';
import type { OutboxEntry } from '../../store/outbox/entries';
import { discardUpload, retryUpload } from '../../store/uploads/actions';
import { radii } from '../../styles/tokens';
import { findCorrection } from './corrections';
import { findSubjectJob } from './describeSubject';
import { MutationDetails } from './MutationDetails';
import { RejectedCard } from './RejectedCard';

function RejectedMutation({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const openEditor = findCorrection(entry.type);
  const job = useAppSelector(state => findSubjectJob(state.replica.tables, entry));
  return (
    <RejectedCard
      title={t(`sync.mutations.${entry.type}`)}
      error={entry.error}
      fixTitle={t(openEditor ? 'sync.fix' : 'common.retry')}
      onFix={() =>
        openEditor
          ? openEditor(navigation, entry.input, entry.id)
          : dispatch(retryRejectedEntry(entry))
      }
      onDiscard={() => dispatch(discardRejectedEntry(entry.id))}
      onOpenJob={job && (() => navigation.navigate('JobDetail', { jobId: job.id }))}
    >
      <MutationDetails mutation={entry} />
    </RejectedCard>
  );
}

export function RejectedChanges(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(state => state.replica.outbox).filter(
    entry => entry.status === 'rejected',
  );
  const uploads = useAppSelector(state => state.uploads.items).filter(
    upload => upload.status === 'rejected',
  );
  return (
    <Section title={t('sync.notSaved')}>
      {entries.map(entry => (
        <RejectedMutation key={entry.id} entry={entry} />
      ))}
      {uploads.map(({ fileId, error }) => (
        <RejectedCard
          key={fileId}
          title={t('sync.photo')}
          error={error}
          fixTitle={t('common.retry')}
          onFix={() => dispatch(retryUpload(fileId))}
          onDiscard={() => dispatch(discardUpload(fileId))}
        >
          <StoredImage fileId={fileId} label={t('sync.photo')} style={styles.photo} />
        </RejectedCard>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 96, borderRadius: radii.control },
});
