import type { PriceItem } from '../company/records';

export interface PriceQuery {
  desc: string;
  unit: 'each' | 'ft';
  /** Phrases that each identify the product, most specific first, such as its model name. */
  identifiers: string[];
}

const unitPatterns = { each: /^(each|ea\.?)$/i, ft: /^(ft\.?|foot|feet|lf)$/i };
const fractionsByGlyph: Record<string, string> = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };
const maxTankOversize = 1.5;

/** Lower-case words, with each size as a decimal, so that `1¼″` and `1-1/4 in` are equal. */
function splitWords(text: string): string[] {
  const normalized = text
    .toLowerCase()
    .replace(/[¼½¾]/g, glyph => fractionsByGlyph[glyph] ?? glyph)
    .replace(/(\d)(hp|awg|gal|in)/g, '$1 $2')
    .replace(/\b(?:(\d+)[ -]+)?([13])\/([234])\b/g, (_text, whole = 0, numerator, denominator) =>
      String(Number(whole) + Number((numerator / denominator).toFixed(2))),
    );
  return (normalized.match(/[a-z\d]+(?:[./-][a-z\d]+)*/g) ?? []).filter(
    word => word !== 'in' && word !== 'inch',
  );
}

function isSubset(words: string[], allowedWords: string[]): boolean {
  return words.every(word => allowedWords.includes(word));
}

function pickOnlyItem(items: PriceItem[]): PriceItem | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** The one item in `unit` whose name has an identifier, and no word that `desc` lacks. */
export function findPriceItem(
  items: readonly PriceItem[],
  { desc, unit, identifiers }: PriceQuery,
): PriceItem | undefined {
  const descWords = splitWords(desc);
  const candidates = items.filter(
    item => unitPatterns[unit].test(item.unit) && isSubset(splitWords(item.name), descWords),
  );
  const matches = identifiers
    .map(identifier =>
      candidates.filter(item => isSubset(splitWords(identifier), splitWords(item.name))),
    )
    .find(identified => identified.length > 0);
  return pickOnlyItem(matches ?? []);
}

/** The one pressure tank that holds from `minVolumeGal` to half as much again. */
export function findTankPriceItem(
  items: readonly PriceItem[],
  minVolumeGal: number,
): PriceItem | undefined {
  return pickOnlyItem(
    items.filter(item => {
      const words = splitWords(item.name);
      const volumeGal = Number(words[words.findIndex(word => /^gal(lons?)?$/.test(word)) - 1]);
      return (
        unitPatterns.each.test(item.unit) &&
        isSubset(['pressure', 'tank'], words) &&
        volumeGal >= minVolumeGal &&
        volumeGal <= minVolumeGal * maxTankOversize
      );
    }),
  );
}
