import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';
import { formatLongDate } from '../../utils/format';
import { SetupChecklist } from '../setup/SetupChecklist';
import { useGuidedSetup } from '../setup/useGuidedSetup';

export function Today(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSize = usePermission('sizing.edit');
  const today = useToday();
  useGuidedSetup();
  return (
    <ScreenLayout
      icon="today-outline"
      title={t('today.title')}
      subtitle={formatLongDate(today)}
      actions={
        canSize && (
          <IconAction
            icon="speedometer-outline"
            label={t('sizing.title')}
            onPress={() => navigation.navigate('Sizing', {})}
          />
        )
      }
      body="refresh"
    >
      <SetupChecklist />
    </ScreenLayout>
  );
}
