/** Day.js format patterns. */
export const dates = {
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  shortMonthYear: 'MMM YYYY',
  monthDay: 'MMM D',
  monthDayYear: 'MMM D, YYYY',
  weekday: 'dddd',
  weekdayDay: 'ddd D',
  shortWeekdayDate: 'ddd, MMM D',
  weekdayDate: 'dddd, MMM D',
  longDate: 'dddd, MMMM D',
  time: 'h:mm A',
  rangeStartInMonth: 'MMM D',
  rangeEndInMonth: 'D',
};
