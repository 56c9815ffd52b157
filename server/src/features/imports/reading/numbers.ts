import { parseCentsInput, parseInchesInput } from '@domain/numberInput';
import { buildCellError, type Cell } from './cells';

/** The spellings of each unit that can follow a number. Any other unit is refused. */
const unitPatterns = {
  feet: /(['’′]|ft\.?|feet|foot)$/i,
  inches: /(["”″]|''|in\.?|inch|inches)$/i,
  gpm: /(gpm|gal\/min)$/i,
  hp: /hp$/i,
  volts: /(v|vac|volts?)$/i,
  gallons: /(gal\.?|gallons?)$/i,
  degrees: /°$/,
};

type Unit = keyof typeof unitPatterns;

const maxNumberLength = 40;

/** Rewrites the spellings that have one meaning, such as `(50)`, `6⅝` or `1.340,50`, as typed in the US. */
function normalizeNumber(text: string): string {
  if (/^[\d.]+$/.test(text)) {
    return text;
  }
  return text
    .replace(/([¼-¾⅐-⅞])/, ' $1')
    .normalize('NFKC')
    .replace('⁄', '/')
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(/^\+/, '')
    .replace(/(?<=\d)[ '’](?=\d{3}(?![\d/]))/g, ',')
    .replace(
      /^(-?\d{1,3}(?:[.,]\d{3})+|-?\d+),(\d{1,2})$/,
      (_match, whole: string, decimals) => `${whole.replace(/[.,]/g, '')}.${decimals}`,
    );
}

/** In feet or dollars, `1.020` can be a little over one or a little over a thousand. */
function assertUnambiguous(cell: Cell, text: string): void {
  if (/^-?[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    const whole = text.replace('.', '');
    throw buildCellError(cell, 'ambiguous_number', {
      whole,
      rounded: String(Math.round(Number(text))),
    });
  }
}

export function readQuantity(cell: Cell | undefined, unit: Unit): number | null {
  if (!cell) {
    return null;
  }
  if (unit === 'feet' && /\b(m|meters?|metres?)\b/i.test(cell.title)) {
    throw buildCellError(cell, 'in_meters');
  }
  const text =
    cell.text.length > maxNumberLength
      ? ''
      : normalizeNumber(cell.text.replace(unitPatterns[unit], ''));
  if (unit === 'feet') {
    assertUnambiguous(cell, text);
  }
  const value = parseInchesInput(text);
  if (value === null || Number.isNaN(value)) {
    throw buildCellError(cell, 'not_quantity', { unit });
  }
  return value;
}

export function readCents(cell: Cell | undefined): number | null {
  if (!cell) {
    return null;
  }
  const amount =
    cell.text.length > maxNumberLength ? '' : cell.text.replace(/ *(USD|(US)?\$) */i, '');
  // Accounting formats show zero as `$ -`.
  const text = amount === '-' ? '0' : normalizeNumber(amount);
  assertUnambiguous(cell, text);
  const cents = parseCentsInput(text);
  if (cents === null || Number.isNaN(cents)) {
    throw buildCellError(cell, 'not_amount');
  }
  return cents;
}

/** Takes the year alone, or from a date in any order. */
export function readYear(cell: Cell | undefined): number | null {
  if (!cell) {
    return null;
  }
  const year = /(?<!\d)\d{4}(?!\d)/.exec(cell.text)?.[0];
  if (!year) {
    throw buildCellError(cell, 'not_year');
  }
  return Number(year);
}
