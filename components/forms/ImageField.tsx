import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch } from '../../store/hooks';
import { queueUpload } from '../../store/uploads/actions';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import { ActionButton } from '../ActionButton';
import { ImageSourceSheet } from '../ImageSourceSheet';
import { StoredImage } from '../StoredImage';
import { FieldFrame } from './FieldFrame';

interface ImageFieldProps {
  /** The path of a file ID, or `null`, in the form's values. */
  name: string;
  label: string;
  addTitle: string;
  changeTitle: string;
}

/** One optional image from the camera or the photo library. */
export function ImageField({ name, label, addTitle, changeTitle }: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { field } = useController({ name });
  const sourceSheet = useToggle();
  const upload = useRequest(async (uri: string) =>
    field.onChange(await dispatch(queueUpload(uri))),
  );

  return (
    <FieldFrame label={label} errorText={upload.errorText ?? undefined}>
      {field.value ? (
        <View style={layout.wrappingRow}>
          <StoredImage
            fileId={field.value}
            label={label}
            contentFit="contain"
            style={styles.image}
          />
          <ActionButton title={changeTitle} variant="plain" onPress={sourceSheet.open} />
          <ActionButton
            title={t('common.remove')}
            variant="plain"
            onPress={() => field.onChange(null)}
          />
        </View>
      ) : (
        <ActionButton
          title={addTitle}
          icon="camera-outline"
          variant="secondary"
          isLoading={upload.isPending}
          onPress={sourceSheet.open}
        />
      )}
      <ImageSourceSheet
        title={label}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        onPicked={upload.run}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  image: { width: 120, height: 72, borderRadius: radii.control },
});
