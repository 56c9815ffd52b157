import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before the back button, the back gesture or a tab press removes a screen with changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmTitle={t('common.discard')}
      cancelTitle={t('common.unsavedChanges.keepEditing')}
      isDestructive
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
