import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/calendar';
import { formatCents, joinDetails } from '../../domain/format';
import type { Shift } from '../../domain/time/records';
import { countShiftMinutes, needsReview } from '../../domain/time/shifts';
import { getWeekStatus } from '../../domain/time/status';
import type { MemberWeek } from '../../domain/time/week';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { FigureWithStatus } from './TimeStatus';
import { formatClockTime, formatDuration } from './timeText';

export function OpenShiftRow({ shift, now }: { shift: Shift; now: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCompany();
  const name = useRecord('member', shift.memberId)?.name ?? '';
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t('time.timesheets.since', { time: formatClockTime(shift.inAt, now, timeZone) }),
        t(`time.sources.${shift.source}`),
      )}
      leading={<InitialsTile name={name} />}
      trailing={
        <FigureWithStatus
          figure={formatDuration(countShiftMinutes(shift, now))}
          status={needsReview(shift, now) ? 'flagged' : null}
        />
      }
      hasChevron={false}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}

interface MemberWeekRowProps {
  week: MemberWeek;
  weekStart: CalendarDate;
  now: string;
}

export function MemberWeekRow({ week, weekStart, now }: MemberWeekRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { memberId, shifts, regularMinutes, overtimeMinutes, bonusCents } = week;
  const name = useRecord('member', memberId)?.name ?? '';
  const details = joinDetails(
    overtimeMinutes > 0 &&
      t('time.timesheets.overtimeHours', { duration: formatDuration(overtimeMinutes) }),
    bonusCents > 0 && t('time.timesheets.bonus', { amount: formatCents(bonusCents) }),
  );
  return (
    <ListRow
      title={name}
      subtitle={details || t('time.shiftCount', { count: shifts.length })}
      leading={<InitialsTile name={name} />}
      trailing={
        <FigureWithStatus
          figure={formatDuration(regularMinutes + overtimeMinutes)}
          status={getWeekStatus(week, now)}
        />
      }
      hasChevron={false}
      onPress={() => navigation.navigate('MemberTime', { memberId, weekStart })}
    >
      {week.hasOvertimeWithBonus && (
        <AppText variant="label" color="warning">
          {t('time.timesheets.overtimeWithBonus')}
        </AppText>
      )}
    </ListRow>
  );
}
