import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { ListPlaceholder } from './ListPlaceholder';
import { ScreenLayout } from './ScreenLayout';

interface UnavailableScreenProps {
  title: string;
  reason: 'missing' | 'forbidden';
}

/** Replaces a screen whose record is gone, or which the member's role may not open. */
export function UnavailableScreen({ title, reason }: UnavailableScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMissing = reason === 'missing';
  return (
    <ScreenLayout title={title}>
      <ListPlaceholder
        icon={isMissing ? 'help-circle-outline' : 'lock-closed-outline'}
        title={t(isMissing ? 'common.missingRecord.title' : 'common.forbidden.title')}
        message={t(isMissing ? 'common.missingRecord.message' : 'errors.forbidden')}
      >
        <ActionButton title={t('common.goBack')} variant="secondary" onPress={navigation.goBack} />
      </ListPlaceholder>
    </ScreenLayout>
  );
}
