import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { toCalendarDate } from '../../domain/calendar';
import { joinDetails } from '../../domain/format';
import type { Shift } from '../../domain/time/records';
import { countShiftMinutes, listShiftFlags } from '../../domain/time/shifts';
import { getShiftStatus } from '../../domain/time/status';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { FigureWithStatus } from './TimeStatus';
import { formatDuration, formatShiftTimes, formatWorkDay } from './timeText';

interface ShiftRowProps {
  shift: Shift;
  now: string;
  /** For a list that mixes members. */
  showsMember?: boolean;
}

export function ShiftRow({ shift, now, showsMember }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCompany();
  const member = useRecord('member', showsMember ? shift.memberId : null);
  const status = getShiftStatus(shift, now);
  const day = formatWorkDay(toCalendarDate(shift.inAt, timeZone));
  const times = joinDetails(formatShiftTimes(shift, timeZone), t(`time.sources.${shift.source}`));
  return (
    <ListRow
      title={member?.name ?? day}
      subtitle={member ? day : times}
      trailing={
        <FigureWithStatus figure={formatDuration(countShiftMinutes(shift, now))} status={status}>
          <RecordSyncBadge type="shift" id={shift.id} />
        </FigureWithStatus>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      {status === 'flagged' && (
        <AppText variant="label" color="error">
          {joinDetails(...listShiftFlags(shift, now).map(flag => t(`time.flags.${flag}`)))}
        </AppText>
      )}
      {status === 'edited' && (
        <AppText variant="secondary" numberOfLines={2}>
          {t('time.shift.editedNote', { note: shift.editNote })}
        </AppText>
      )}
    </ListRow>
  );
}
