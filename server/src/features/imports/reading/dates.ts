import { addDays, type CalendarDate } from '@domain/calendar';
import type { ImportMessage } from '@domain/imports/messages';
import { buildCellError, cleanCell, type Cell } from './cells';
import type { Table } from './readTable';
import { quoteValue } from './rowError';

/** How a column writes a date such as 8/3/2019. `mixed` columns have dates in both orders. */
export type DateOrder = 'monthFirst' | 'dayFirst' | 'mixed';

const monthNames = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const timePattern = /[T ]\d{1,2}:\d{2}.*$/;
const yearFirstPattern = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))$/;
const yearLastPattern = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const dayAndYearPattern = /^\D*(\d{1,2})\D+(\d{4}|\d{2})$/;
const excelEpoch = '1899-12-30';

function removeTime(text: string): string {
  return text.replace(timePattern, '');
}

/** Equipment is not installed in the future, so a two-digit year is the latest such year so far. */
function expandYear(year: number): number {
  if (year >= 100) {
    return year;
  }
  return 2000 + year > new Date().getUTCFullYear() ? 1900 + year : 2000 + year;
}

function buildDate(year: number, month: number, day: number): CalendarDate | null {
  const fullYear = expandYear(year);
  const isValid =
    fullYear >= 1900 && new Date(Date.UTC(fullYear, month - 1, day)).getUTCMonth() === month - 1;
  return isValid
    ? [fullYear, month, day].map(part => String(part).padStart(2, '0')).join('-')
    : null;
}

/** Both readings of a date such as 8/3/2019. One that is no real date is `null`. */
function listReadings(text: string): Record<'monthFirst' | 'dayFirst', CalendarDate | null> {
  const [, first = 0, second = 0, year = 0] = yearLastPattern.exec(text)?.map(Number) ?? [];
  return { monthFirst: buildDate(year, first, second), dayFirst: buildDate(year, second, first) };
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  const yearFirst = yearFirstPattern.exec(text);
  if (yearFirst) {
    const [year = 0, month = 0, day = 0] = yearFirst.slice(1).filter(Boolean).map(Number);
    return buildDate(year, month, day);
  }
  if (/^[2-5]\d{4}$/.test(text)) {
    return addDays(excelEpoch, Number(text));
  }
  const month = monthNames.findIndex(name => text.toLowerCase().includes(name)) + 1;
  const [, day = 0, year = 0] = dayAndYearPattern.exec(text)?.map(Number) ?? [];
  return month > 0 ? buildDate(year, month, day) : null;
}

export function readDate(cell: Cell | undefined, order: DateOrder): CalendarDate | null {
  if (!cell) {
    return null;
  }
  const text = removeTime(cell.text);
  const { monthFirst, dayFirst } = listReadings(text);
  if (monthFirst && dayFirst && monthFirst !== dayFirst) {
    // Dots are not the US spelling, so they give no reason to assume the US order.
    if (order === 'mixed' || (order === 'monthFirst' && text.includes('.'))) {
      throw buildCellError(cell, 'ambiguous_date', {
        firstDate: monthFirst,
        secondDate: dayFirst,
        first: monthFirst,
        second: dayFirst,
      });
    }
    return order === 'dayFirst' ? dayFirst : monthFirst;
  }
  const date = monthFirst ?? dayFirst ?? parseUnambiguousDate(text);
  if (!date) {
    throw buildCellError(cell, 'not_date');
  }
  return date;
}

/** Infers the order from the dates that have one reading. `notice` shows its effect on one that has two. */
export function detectDateOrder({ columns, rows }: Table): {
  order: DateOrder;
  notice?: ImportMessage;
} {
  const columnIndex = columns.findIndex(column => column.field === 'installedAt');
  // Each distinct text is parsed once, with the number of its first row.
  const rowNumbersByText = new Map<string, number>();
  for (const { number, cells } of rows) {
    const rawText = cells[columnIndex] ?? '';
    rowNumbersByText.set(rawText, rowNumbersByText.get(rawText) ?? number);
  }
  const dates = [...rowNumbersByText].flatMap(([rawText, number]) => {
    const text = removeTime(cleanCell(rawText));
    return yearLastPattern.test(text) ? [{ number, text, ...listReadings(text) }] : [];
  });
  const hasMonthFirst = dates.some(date => date.monthFirst && !date.dayFirst);
  const hasDayFirst = dates.some(date => date.dayFirst && !date.monthFirst);
  if (hasMonthFirst) {
    return { order: hasDayFirst ? 'mixed' : 'monthFirst' };
  }
  const order = hasDayFirst ? 'dayFirst' : 'monthFirst';
  const example = dates.find(
    date =>
      date.monthFirst !== date.dayFirst &&
      date.monthFirst &&
      date.dayFirst &&
      !date.text.includes('.'),
  );
  const reading = example?.[order];
  if (!reading) {
    return { order };
  }
  return {
    order,
    notice: {
      code: 'date_order',
      values: {
        text: quoteValue(example.text),
        rowNumber: String(example.number),
        readDate: reading,
        example: reading,
      },
    },
  };
}
