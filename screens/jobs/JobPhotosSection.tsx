import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ImageSourceSheet } from '../../components/ImageSourceSheet';
import { ErrorNotice } from '../../components/Notice';
import { PhotoViewer } from '../../components/PhotoViewer';
import { Section } from '../../components/Section';
import { canDeleteAttachment } from '../../domain/jobs/attachmentRules';
import type { JobPhoto } from '../../domain/jobs/records';
import { useRequest } from '../../hooks/useRequest';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecordsBy } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import { discardUpload, queueUpload } from '../../store/uploads/actions';
import { spacing } from '../../styles/tokens';
import { sortNewestFirst } from '../../utils/sorting';
import { PhotoTile } from './PhotoTile';

export function JobPhotosSection({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submit = useSubmitMutations();
  const { generateId } = usePlatform();
  const actor = useActor();
  const canEdit = usePermission('jobs.edit');
  const photos = sortNewestFirst(
    useRecordsBy('jobPhoto', 'jobId', jobId),
    photo => photo.createdAt,
  );
  const sourceSheet = useToggle();
  const viewer = useToggle();
  const [openedIndex, setOpenedIndex] = useState(0);
  const [photoToRemove, setPhotoToRemove] = useState<JobPhoto>();

  const addPhoto = useRequest(async (uri: string) => {
    const input = { id: generateId(), jobId, fileId: await dispatch(queueUpload(uri)) };
    dispatch(submitMutations([{ type: 'addJobPhoto', input }]));
  });

  function openPhoto(index: number): void {
    setOpenedIndex(index);
    viewer.open();
  }

  function removePhoto({ id, fileId }: JobPhoto): void {
    if (submit({ type: 'deleteJobPhoto', input: { id } })) {
      dispatch(discardUpload(fileId));
    }
  }

  return (
    <Section
      title={t('jobs.photos.title')}
      note={canEdit ? t('jobs.photos.add') : undefined}
      onNotePress={sourceSheet.open}
    >
      <ErrorNotice text={addPhoto.errorText} />
      {photos.length === 0 ? (
        <EmptySectionText text={t('jobs.photos.empty')} />
      ) : (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              fileId={photo.fileId}
              label={t('jobs.photos.position', { position: index + 1, count: photos.length })}
              onPress={() => openPhoto(index)}
            />
          ))}
        </View>
      )}
      <ImageSourceSheet
        title={t('jobs.photos.add')}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        onPicked={addPhoto.run}
      />
      <PhotoViewer
        fileIds={photos.map(photo => photo.fileId)}
        removableFileIds={photos
          .filter(photo => canDeleteAttachment(photo, actor))
          .map(photo => photo.fileId)}
        initialIndex={openedIndex}
        isOpen={viewer.isOpen}
        onClose={viewer.close}
        onRemove={fileId => setPhotoToRemove(photos.find(photo => photo.fileId === fileId))}
      />
      <ConfirmSheet
        title={t('jobs.photos.removeTitle')}
        message={t('jobs.removeMessage')}
        confirmTitle={t('common.remove')}
        isDestructive
        isOpen={photoToRemove !== undefined}
        onClose={() => setPhotoToRemove(undefined)}
        onConfirm={() => photoToRemove && removePhoto(photoToRemove)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
