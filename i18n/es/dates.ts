import type { Translation } from '../en';

export const dates: Translation['dates'] = {
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  shortMonthYear: 'MMM YYYY',
  monthDay: 'D MMM',
  monthDayYear: 'D MMM YYYY',
  weekday: 'dddd',
  weekdayDay: 'ddd D',
  shortWeekdayDate: 'ddd D MMM',
  weekdayDate: 'dddd D MMM',
  longDate: 'dddd D [de] MMMM',
  time: 'h:mm a',
  rangeStartInMonth: 'D',
  rangeEndInMonth: 'D MMM',
};
