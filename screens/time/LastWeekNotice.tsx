import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { addDays } from '../../domain/calendar';
import { selectUnapprovedTime } from '../../domain/time/week';
import { formatTimeCount } from './timeText';
import { useCompanyWeek } from './useCompanyWeek';
import type { WeekSelection } from './useWorkWeek';

/** Timesheets opens on the current week, which is still empty when the last one is due for payroll. */
export function LastWeekNotice({
  currentWeekStart,
  selectDate,
}: WeekSelection): ReactElement | null {
  const { t } = useTranslation();
  const lastWeekStart = addDays(currentWeekStart, -7);
  const { shifts, pieceEntries } = selectUnapprovedTime(useCompanyWeek(lastWeekStart));
  if (shifts.length + pieceEntries.length === 0) {
    return null;
  }
  const time = formatTimeCount(shifts.length, pieceEntries.length);
  return (
    <Notice
      tone="warning"
      text={t('time.timesheets.lastWeekUnapproved', { time })}
      trailingText={t('time.timesheets.review')}
      onPress={() => selectDate(lastWeekStart)}
    />
  );
}
