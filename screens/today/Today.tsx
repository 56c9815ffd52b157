import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import type { CalendarDate } from '../../domain/calendar';
import { joinDetails } from '../../domain/format';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useActor, useCompany, usePermission } from '../../store/session/hooks';
import { formatLongDate } from '../../utils/format';
import { useActiveCrews } from '../crews/useCrews';
import { AddOnNotice } from '../mechanics/AddOnNotice';
import { ShopOverview } from '../mechanics/ShopOverview';
import { SetupChecklist } from '../setup/SetupChecklist';
import { useGuidedSetup } from '../setup/useGuidedSetup';
import { ClockCard } from '../time/ClockCard';
import { CrewDay, DispatchDay } from './DaySections';
import { EmptyDay } from './EmptyDay';
import { JobListSection } from './JobListSection';
import { ServiceRequestsSection, UninvoicedJobsSection } from './OfficeSections';
import { useTodayJobs } from './useTodayJobs';

function TodayActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSize = usePermission('sizing.edit');
  const canBook = usePermission('jobs.edit');
  return (
    <>
      {canSize && (
        <IconAction
          icon="speedometer-outline"
          label={t('sizing.title')}
          onPress={() => navigation.navigate('Sizing', {})}
        />
      )}
      {canBook && (
        <IconAction
          icon="add"
          label={t('jobs.newCall.title')}
          onPress={() => navigation.navigate('NewCall', {})}
        />
      )}
    </>
  );
}

function JobOverview({ today }: { today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const isOffice = usePermission('board.edit');
  const canReadRequests = usePermission('requests.edit');
  const { crewId, plan, unfinishedJobs, unscheduledJobs } = useTodayJobs(today);
  const hasCrews = useActiveCrews().length > 0;
  const isMissingCrew = hasCrews && crewId === null;
  const Day = isOffice && isMissingCrew ? DispatchDay : CrewDay;
  return (
    <TwoPane
      first={
        plan.jobs.length === 0 ? <EmptyDay isMissingCrew={isMissingCrew} /> : <Day plan={plan} />
      }
      second={
        <>
          {canReadRequests && <ServiceRequestsSection />}
          <JobListSection title={t('today.unfinished')} jobs={unfinishedJobs} />
          {isOffice ? (
            <>
              <JobListSection title={t('today.unscheduled')} jobs={unscheduledJobs} />
              <UninvoicedJobsSection />
            </>
          ) : (
            <JobListSection title={t('today.finished')} jobs={plan.finishedJobs} />
          )}
          <SetupChecklist />
        </>
      }
    />
  );
}

export function Today(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { memberId, role } = useActor();
  const crew = useRecord('crew', useRecord('member', memberId)?.crewId);
  const isShopDay = useCompany().plan.mechanics && role === 'mechanic';
  useGuidedSetup();

  return (
    <ScreenLayout
      icon="today-outline"
      title={t('today.title')}
      subtitle={joinDetails(formatLongDate(today), crew?.name)}
      actions={<TodayActions />}
      body="refresh"
    >
      <ClockCard />
      {isShopDay ? <ShopOverview /> : role === 'mechanic' && <AddOnNotice />}
      {(!isShopDay || crew) && <JobOverview today={today} />}
    </ScreenLayout>
  );
}
