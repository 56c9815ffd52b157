import { drawRule, replaceTabs, reserveHeight } from './blocks';
import { applyTextStyle, page, spacing, type ColorName, type Pdf, type TextStyle } from './theme';

export interface TableColumn {
  title: string;
  /** In points. The columns without a width share the rest of the page. */
  width?: number;
  align?: 'left' | 'right';
}

export type TableCell = string | { text: string; color: ColorName };

interface PlacedCell {
  text: string;
  style: TextStyle;
  color?: ColorName;
  x: number;
  height: number;
  options: PDFKit.Mixins.TextOptions;
}

const cellPadding = { x: 8, y: 6 };
/** A taller row is split across pages in place of being moved whole to the next one. */
const maxUnsplitHeight = 300;

function layOutRow(
  pdf: Pdf,
  columns: TableColumn[],
  cells: TableCell[],
  style: TextStyle,
): PlacedCell[] {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const sharedWidth = (page.width - fixedWidth) / columns.filter(({ width }) => !width).length;
  applyTextStyle(pdf, style);
  let columnLeft = page.left;
  return columns.map(({ width = sharedWidth, align }, index) => {
    const cell = cells[index] ?? '';
    const text = replaceTabs(typeof cell === 'string' ? cell : cell.text);
    const color = typeof cell === 'string' ? undefined : cell.color;
    const options = { width: width - cellPadding.x, align };
    const x = columnLeft;
    columnLeft += width;
    return { text, color, style, x, options, height: pdf.heightOfString(text, options) };
  });
}

function drawRow(pdf: Pdf, cells: PlacedCell[]): void {
  const top = pdf.y + cellPadding.y;
  // The tallest cell is last, so that it alone can continue on the next page and sets `pdf.y`.
  for (const cell of cells.toSorted((first, second) => first.height - second.height)) {
    applyTextStyle(pdf, cell.style, cell.color).text(cell.text, cell.x, top, cell.options);
  }
  pdf.y += cellPadding.y - 2;
  drawRule(pdf, pdf.y);
}

/** Hairline rows that continue on further pages, each of which repeats the column titles. */
export function drawTable(pdf: Pdf, columns: TableColumn[], rows: TableCell[][]): void {
  const titles = columns.map(column => column.title);
  const header = layOutRow(pdf, columns, titles, 'label');
  const headerHeight = Math.max(...header.map(cell => cell.height)) + 2 * cellPadding.y;
  rows.forEach((row, index) => {
    const cells = layOutRow(pdf, columns, row, 'body');
    const rowHeight = Math.max(...cells.map(cell => cell.height)) + 2 * cellPadding.y;
    const height = Math.min(rowHeight, maxUnsplitHeight) + (index === 0 ? headerHeight : 0);
    if (reserveHeight(pdf, height) || index === 0) {
      drawRow(pdf, header);
    }
    drawRow(pdf, cells);
  });
  pdf.y += spacing.medium;
}
