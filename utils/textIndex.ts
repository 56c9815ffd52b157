import { findLowerBound } from './sorting';

/** One `indexOf` over the text of all items is far faster on Hermes than a call for each item. */
export interface TextIndex<Item> {
  items: readonly Item[];
  /** The text of each item, with a line feed before and after it. */
  text: string;
  /** The offset in `text` of the line feed after each item. */
  endOffsets: number[];
}

export function buildTextIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): TextIndex<Item> {
  const lines = items.map(getText);
  let endOffset = 0;
  const endOffsets = lines.map(line => (endOffset += line.length + 1));
  return { items, text: `\n${lines.join('\n')}\n`, endOffsets };
}

/** Yields the items whose text contains `pattern`, which must not be empty, in their order. */
export function* searchTextIndex<Item>(
  { items, text, endOffsets }: TextIndex<Item>,
  pattern: string,
): Generator<Item> {
  let offset = text.indexOf(pattern);
  while (offset >= 0) {
    const itemIndex = findLowerBound(endOffsets, endOffset => endOffset <= offset);
    yield items[itemIndex] as Item;
    offset = text.indexOf(pattern, endOffsets[itemIndex]);
  }
}
