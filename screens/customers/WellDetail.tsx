import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { summarizePump } from '../../domain/equipment/wellContents';
import { joinDetails } from '../../domain/format';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecordsBy } from '../../store/records/hooks';
import { VisitTimeline } from '../equipment/VisitTimeline';
import { InstalledSection, PulledSection } from '../equipment/WellEquipmentSections';
import { WellCareSection } from '../homeowners/WellCareSection';
import { WellSizingSection } from '../sizing/WellSizingSection';
import { WellReadingsSection } from '../wellTests/WellReadingsSection';
import { ArchivedNotice, RecordMenu } from './RecordActions';
import { useWellWithParents } from './useCustomerRecords';
import { WellActions } from './WellActions';
import { WellCard } from './WellCard';
import { WellLocationSection } from './WellLocationSection';

export function WellDetail({ route }: ScreenProps<'WellDetail'>): ReactElement {
  const { wellId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isTwoPane } = useWindowLayout();
  const { well, site, customer } = useWellWithParents(wellId);
  const { settingDepthFt } = summarizePump(useRecordsBy('equipment', 'wellId', wellId));

  if (!well || !site) {
    return <UnavailableScreen title={t('customers.well')} reason="missing" />;
  }
  // These come last on a phone, and fill the shorter pane on a tablet.
  const secondarySections = (
    <>
      <WellSizingSection wellId={wellId} />
      <WellCareSection wellId={wellId} />
      <WellLocationSection site={site} />
    </>
  );
  return (
    <ScreenLayout
      title={well.name}
      subtitle={joinDetails(customer?.name, site.address)}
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
            <WellCard well={well} pumpSetFt={settingDepthFt} />
            <WellActions well={well} customerId={site.customerId} />
            {isTwoPane && secondarySections}
          </>
        }
        second={
          <>
            <InstalledSection wellId={wellId} />
            <PulledSection wellId={wellId} />
            <VisitTimeline wellId={wellId} />
            <WellReadingsSection wellId={wellId} />
            {!isTwoPane && secondarySections}
          </>
        }
      />
    </ScreenLayout>
  );
}
