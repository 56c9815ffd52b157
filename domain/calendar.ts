/**
 * The only module that converts between time zones. It uses `Intl.DateTimeFormat.format`,
 * which Hermes implements on both platforms, unlike the calls of the dayjs timezone plugin.
 */

/** `YYYY-MM-DD` in the company's time zone. */
export type CalendarDate = string;

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  return dateFormat;
}

export function toCalendarDate(instant: string, timeZone: string): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}
