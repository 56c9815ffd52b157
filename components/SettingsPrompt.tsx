import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetProps } from './ModalSheet';

/** Offers the phone's Settings after a permission was denied. `message` says what it is for. */
export function SettingsPrompt({
  message,
  ...sheet
}: SheetProps & { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      title={t('common.permissionDenied')}
      message={message}
      confirmTitle={t('common.openSettings')}
      onConfirm={() => Linking.openSettings()}
    />
  );
}
