import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';
import { joinDetails } from '../../utils/format';
import { WellSizingSection } from '../sizing/WellSizingSection';
import { ArchivedNotice, RecordMenu } from './RecordActions';
import { useWellWithParents } from './useCustomerRecords';
import { WellCard } from './WellCard';

export function WellDetail({ route }: ScreenProps<'WellDetail'>): ReactElement {
  const { wellId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSize = usePermission('sizing.edit');
  const { well, site, customer } = useWellWithParents(wellId);

  if (!well) {
    return <UnavailableScreen title={t('customers.well')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={well.name}
      subtitle={joinDetails(customer?.name, site?.address)}
      actions={
        <RecordMenu
          type="well"
          record={well}
          name={well.name}
          onEdit={() => navigation.navigate('WellEditor', { wellId })}
        />
      }
      body="refresh"
    >
      <ArchivedNotice type="well" record={well} />
      <TwoPane
        first={
          <>
            <WellCard well={well} />
            <ButtonRow>
              {canSize && (
                <ActionButton
                  title={t('sizing.sizePump')}
                  icon="speedometer-outline"
                  variant="secondary"
                  isCompact
                  onPress={() => navigation.navigate('Sizing', { wellId })}
                />
              )}
            </ButtonRow>
          </>
        }
        second={<WellSizingSection wellId={wellId} />}
      />
    </ScreenLayout>
  );
}
