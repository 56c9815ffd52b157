import { findLowerBound } from '../../utils/sorting';
import type { Diff } from './incremental';

type Comparator<Item> = (first: Item, second: Item) => number;

/**
 * An immutable sorted list. On Hermes `concat` copies 20,000 items ten times faster than `slice`
 * or `splice` moves them, so a change is made to one small block and the blocks are concatenated.
 */
export interface SortedList<Item> {
  items: Item[];
  /** The items in consecutive blocks, none of them empty. */
  blocks: Item[][];
  compare: Comparator<Item>;
}

const initialBlockSize = 256;

/** `items` are sorted by `compare`, which returns 0 only for two versions of the same item. */
export function buildSortedList<Item>(items: Item[], compare: Comparator<Item>): SortedList<Item> {
  const blocks = Array.from({ length: Math.ceil(items.length / initialBlockSize) }, (_, index) =>
    items.slice(index * initialBlockSize, (index + 1) * initialBlockSize),
  );
  return { items, blocks, compare };
}

/** Every item of `removed` must be in `list`. Returns `list` itself when nothing changes. */
export function updateSortedList<Item>(
  list: SortedList<Item>,
  { removed, added }: Diff<Item>,
): SortedList<Item> {
  if (removed.length + added.length === 0) {
    return list;
  }
  const { compare } = list;
  const blocks = list.blocks.concat();

  function editBlockAt(item: Item, edit: (block: Item[], index: number) => void): void {
    const isBefore = (other: Item): boolean => compare(other, item) < 0;
    const lowerBound = findLowerBound(blocks, block => isBefore(block[block.length - 1] as Item));
    const blockIndex = Math.max(0, Math.min(lowerBound, blocks.length - 1));
    const block = (blocks[blockIndex] ?? []).concat();
    edit(block, findLowerBound(block, isBefore));
    if (block.length > 0) {
      blocks[blockIndex] = block;
    } else {
      blocks.splice(blockIndex, 1);
    }
  }

  removed.forEach(item => editBlockAt(item, (block, index) => block.splice(index, 1)));
  added.forEach(item => editBlockAt(item, (block, index) => block.splice(index, 0, item)));
  return { items: ([] as Item[]).concat(...blocks), blocks, compare };
}
