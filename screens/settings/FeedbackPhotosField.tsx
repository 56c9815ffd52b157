import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { IconAction } from '../../components/IconAction';
import { ImageSourceSheet } from '../../components/ImageSourceSheet';
import { StoredImage } from '../../components/StoredImage';
import { maxFeedbackPhotoCount } from '../../domain/profile/rules';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch } from '../../store/hooks';
import { discardUpload, queueUpload } from '../../store/uploads/actions';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';

export function FeedbackPhotosField(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { field, fieldState } = useController({ name: 'photoFileIds' });
  const fileIds: string[] = field.value;
  const sourceSheet = useToggle();
  const addRequest = useRequest(async (uri: string) =>
    field.onChange([...fileIds, await dispatch(queueUpload(uri))]),
  );
  const removeRequest = useRequest((fileId: string) => {
    field.onChange(fileIds.filter(id => id !== fileId));
    dispatch(discardUpload(fileId));
  });

  return (
    <FieldFrame
      label={t('settings.feedback.photos')}
      hint={t('settings.feedback.photosHint', { count: maxFeedbackPhotoCount })}
      errorText={addRequest.errorText ?? removeRequest.errorText ?? fieldState.error?.message}
    >
      <View style={[layout.wrappingRow, fileIds.length > 0 && styles.photos]}>
        {fileIds.map((fileId, index) => (
          <View key={fileId}>
            <StoredImage
              fileId={fileId}
              label={t('settings.feedback.photo', { number: index + 1 })}
              style={styles.photo}
            />
            <View style={styles.removeButton}>
              <IconAction
                icon="close"
                label={t('settings.feedback.removePhoto', { number: index + 1 })}
                onPress={() => removeRequest.run(fileId)}
              />
            </View>
          </View>
        ))}
      </View>
      {fileIds.length < maxFeedbackPhotoCount && (
        <ActionButton
          title={t('settings.feedback.addPhoto')}
          icon="camera-outline"
          variant="secondary"
          isLoading={addRequest.isPending}
          onPress={sourceSheet.open}
        />
      )}
      <ImageSourceSheet
        title={t('settings.feedback.addPhoto')}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        onPicked={addRequest.run}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  photos: { marginBottom: spacing.small },
  photo: { width: 136, height: 136, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: spacing.tiny, right: spacing.tiny },
});
