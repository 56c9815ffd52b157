import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { ImageSourceSheet } from '../../components/ImageSourceSheet';
import { StoredImage } from '../../components/StoredImage';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch } from '../../store/hooks';
import { queueUpload } from '../../store/uploads/actions';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';

export function LogoField(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { field } = useController({ name: 'logoFileId' });
  const sourceSheet = useToggle();
  const keepImage = useRequest(async (uri: string) =>
    field.onChange(await dispatch(queueUpload(uri))),
  );
  const label = t('setup.details.logo');

  return (
    <FieldFrame label={label} errorText={keepImage.errorText ?? undefined}>
      {field.value ? (
        <View style={layout.wrappingRow}>
          <StoredImage
            fileId={field.value}
            label={label}
            contentFit="contain"
            style={styles.logo}
          />
          <ActionButton
            title={t('setup.details.changeLogo')}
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
          title={t('setup.details.addLogo')}
          icon="image-outline"
          variant="secondary"
          onPress={sourceSheet.open}
        />
      )}
      <ImageSourceSheet
        title={label}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        onPicked={keepImage.run}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  logo: { width: 120, height: 72, borderRadius: radii.control },
});
