import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToggle } from '../hooks/useToggle';
import type { ImageSource } from '../platform/imagePicker';
import { usePlatform } from '../store/hooks';
import { showErrorToast } from '../utils/toasts';
import { MenuSheet } from './MenuSheet';
import type { SheetProps } from './ModalSheet';
import { SettingsPrompt } from './SettingsPrompt';

interface ImageSourceSheetProps extends SheetProps {
  title: string;
  /** Receives a temporary file. Pass it to `queueUpload` to keep it. */
  onPicked(uri: string): void;
}

/** Offers the camera and the photo library, and Settings when a permission is denied. */
export function ImageSourceSheet({
  title,
  onPicked,
  ...sheet
}: ImageSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { imagePicker } = usePlatform();
  const settingsPrompt = useToggle();

  async function pickImage(source: ImageSource): Promise<void> {
    const image = await imagePicker.pickImage(source);
    if (image.outcome === 'picked') {
      onPicked(image.uri);
    } else if (image.outcome === 'denied') {
      settingsPrompt.open();
    } else if (image.outcome === 'unavailable') {
      showErrorToast(t('common.photos.unavailable'));
    }
  }

  return (
    <>
      <MenuSheet
        {...sheet}
        title={title}
        items={[
          {
            title: t('common.photos.takePhoto'),
            icon: 'camera-outline',
            onPress: () => pickImage('camera'),
          },
          {
            title: t('common.photos.chooseFromLibrary'),
            icon: 'images-outline',
            onPress: () => pickImage('library'),
          },
        ]}
      />
      <SettingsPrompt
        message={t('common.photos.deniedMessage')}
        isOpen={settingsPrompt.isOpen}
        onClose={settingsPrompt.close}
      />
    </>
  );
}
