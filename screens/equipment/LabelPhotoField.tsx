import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ImageSourceSheet } from '../../components/ImageSourceSheet';
import { ErrorNotice } from '../../components/Notice';
import { StoredImage } from '../../components/StoredImage';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch } from '../../store/hooks';
import { queueUpload } from '../../store/uploads/actions';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import type { ItemValues } from './itemValues';

export function LabelPhotoField(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { field } = useController<ItemValues, 'photoFileId'>({ name: 'photoFileId' });
  const sourceSheet = useToggle();
  const keepPhoto = useRequest(async (uri: string) =>
    field.onChange(await dispatch(queueUpload(uri))),
  );
  const label = t('equipment.photo.label');
  return (
    <View style={layout.tightStack}>
      {field.value ? (
        <View style={layout.wrappingRow}>
          <StoredImage fileId={field.value} label={label} style={styles.thumbnail} />
          <ActionButton
            title={t('equipment.photo.change')}
            variant="plain"
            onPress={sourceSheet.open}
          />
          <ActionButton
            title={t('common.remove')}
            variant="plain"
            onPress={() => field.onChange(null)}
          />
        </View>
      ) : (
        <ActionButton
          title={t('equipment.photo.add')}
          icon="camera-outline"
          variant="secondary"
          isLoading={keepPhoto.isPending}
          onPress={sourceSheet.open}
        />
      )}
      <ErrorNotice text={keepPhoto.errorText} />
      <ImageSourceSheet
        title={label}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        onPicked={keepPhoto.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 72, borderRadius: radii.control },
});
