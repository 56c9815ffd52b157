import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { sortShifts } from '../../domain/time/shifts';
import { sortFlaggedFirst } from '../../domain/time/status';
import { listFlaggedShifts, sumWeeks } from '../../domain/time/week';
import { useNow } from '../../hooks/useNow';
import { useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { ApproveAllButton } from './ApproveAllButton';
import { LastWeekNotice } from './LastWeekNotice';
import { MemberWeekRow, OpenShiftRow } from './MemberRows';
import { ShiftRow } from './ShiftRow';
import { TimesheetActions } from './TimesheetActions';
import { formatWeek } from './timeText';
import { useCompanyWeek } from './useCompanyWeek';
import { useWeekSelection } from './useWorkWeek';
import { WeekCard } from './WeekCard';

function OnTheClockSection({ now }: { now: string }): ReactElement {
  const { t } = useTranslation();
  const openShifts = sortShifts(useRecordsBy('shift', 'outAt', null));
  return (
    <Section title={t('time.timesheets.onTheClock')}>
      {openShifts.length === 0 ? (
        <EmptySectionText text={t('time.timesheets.nobodyOnTheClock')} />
      ) : (
        <RowGroup>
          {openShifts.map(shift => (
            <OpenShiftRow key={shift.id} shift={shift} now={now} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function Timesheets(): ReactElement {
  const { t } = useTranslation();
  const canManage = usePermission('time.manage');
  const now = useNow();
  const selection = useWeekSelection();
  const { weekStart } = selection;
  const isCurrentWeek = weekStart === selection.currentWeekStart;
  const weeks = sortFlaggedFirst(useCompanyWeek(weekStart), now);
  const flaggedShifts = weeks.flatMap(week => listFlaggedShifts(week, now));
  const title = t('time.timesheets.title');
  if (!canManage) {
    return <UnavailableScreen title={title} reason="forbidden" />;
  }
  return (
    <ScreenLayout
      title={title}
      subtitle={formatWeek(weekStart)}
      body="refresh"
      actions={<TimesheetActions weekStart={weekStart} />}
    >
      <TwoPane
        first={
          <>
            {isCurrentWeek && <LastWeekNotice {...selection} />}
            <WeekCard selection={selection} totals={sumWeeks(weeks)}>
              <ApproveAllButton weeks={weeks} now={now} />
            </WeekCard>
            {flaggedShifts.length > 0 && (
              <Section title={t('time.timesheets.needsReview')}>
                <RowGroup>
                  {flaggedShifts.map(shift => (
                    <ShiftRow key={shift.id} shift={shift} now={now} showsMember />
                  ))}
                </RowGroup>
              </Section>
            )}
            {isCurrentWeek && <OnTheClockSection now={now} />}
          </>
        }
        second={
          <Section title={t('time.timesheets.byPerson')}>
            <RowGroup>
              {weeks.map(week => (
                <MemberWeekRow key={week.memberId} week={week} weekStart={weekStart} now={now} />
              ))}
            </RowGroup>
          </Section>
        }
      />
    </ScreenLayout>
  );
}
