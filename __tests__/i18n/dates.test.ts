import { i18n } from '../../i18n';
import {
  formatDate,
  formatDateRange,
  formatLongDate,
  formatTimeOfDay,
  formatWeekdayInitial,
  formatWeekdayName,
} from '../../utils/format';

describe.each([
  {
    language: 'en',
    longDate: 'Tuesday, May 11',
    earlierDate: 'Jan 8, 2019',
    weekInMonth: 'May 3 – 9',
    weekAcrossMonths: 'Dec 28 – Jan 3',
    time: '1:05 PM',
    weekdayName: 'Wednesday',
    weekdayInitial: 'T',
  },
  {
    language: 'es',
    longDate: 'Martes 11 de mayo',
    earlierDate: '8 ene 2019',
    weekInMonth: '3 – 9 may',
    weekAcrossMonths: '28 dic – 3 ene',
    time: '1:05 pm',
    weekdayName: 'Miércoles',
    weekdayInitial: 'M',
  },
])('in $language', ({ language, ...expected }) => {
  beforeEach(() => i18n.changeLanguage(language));

  test('a long date names its weekday and month', () => {
    expect(formatLongDate('2027-05-11')).toBe(expected.longDate);
  });

  test('a date of another year has its year', () => {
    expect(formatDate('2019-01-08', '2027-05-11')).toBe(expected.earlierDate);
  });

  test('a range within a month names the month once', () => {
    expect(formatDateRange('2027-05-03', '2027-05-09')).toBe(expected.weekInMonth);
  });

  test('a range across months names both', () => {
    expect(formatDateRange('2026-12-28', '2027-01-03')).toBe(expected.weekAcrossMonths);
  });

  test('a time uses the 12-hour clock', () => {
    expect(formatTimeOfDay('13:05')).toBe(expected.time);
  });

  test('a weekday that stands alone is capitalized', () => {
    expect(formatWeekdayName(3)).toBe(expected.weekdayName);
    expect(formatWeekdayInitial('2027-05-11')).toBe(expected.weekdayInitial);
  });
});
