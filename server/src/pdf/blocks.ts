import {
  applyTextStyle,
  colors,
  page,
  spacing,
  type Pdf,
  type TextStyle,
  type Tone,
} from './theme';

// Each block starts at `pdf.y`, and leaves it where the next block starts.

export interface LabeledValue {
  label: string;
  value: string;
}

/** Starts a new page unless `height` still fits on this one. Returns whether it did. */
export function reserveHeight(pdf: Pdf, height: number): boolean {
  const needsPage = pdf.y + height > page.bottom;
  if (needsPage) {
    pdf.addPage();
  }
  return needsPage;
}

/** Pasted text can hold tabs, for which the fonts have no glyph. */
export function replaceTabs(text: string): string {
  return text.replaceAll('\t', ' ');
}

export function drawRule(pdf: Pdf, y: number): void {
  pdf.moveTo(page.left, y).lineTo(page.right, y).lineWidth(0.75).stroke(colors.border);
}

/** `keepHeight` is how much of what follows must fit on the same page. */
export function drawHeading(pdf: Pdf, text: string, keepHeight = 56): void {
  reserveHeight(pdf, 24 + keepHeight);
  applyTextStyle(pdf, 'heading').text(text, page.left, pdf.y, { width: page.width });
  pdf.y += spacing.small / 2;
}

export function drawParagraph(pdf: Pdf, text: string, style: TextStyle = 'body'): void {
  applyTextStyle(pdf, style).text(replaceTabs(text), page.left, pdf.y, { width: page.width });
  pdf.y += spacing.medium;
}

/** Draws nothing for an empty `text`. */
export function drawTextSection(pdf: Pdf, heading: string, text: string): void {
  if (text !== '') {
    drawHeading(pdf, heading, 14);
    drawParagraph(pdf, text);
  }
}

/** A tinted box, which links to `url` when there is one. */
export function drawNotice(pdf: Pdf, tone: Tone, text: string, url?: string): void {
  const padding = 10;
  const width = page.width - 2 * padding;
  const height = applyTextStyle(pdf, 'strong').heightOfString(text, { width }) + 2 * padding - 2;
  reserveHeight(pdf, height);
  const top = pdf.y;
  pdf.roundedRect(page.left, top, page.width, height, 6).fill(colors[`${tone}Tint`]);
  applyTextStyle(pdf, 'strong', tone).text(text, page.left + padding, top + padding, {
    width,
    link: url,
  });
  pdf.y = top + height + spacing.medium;
}

/** A grid of values under their labels. An empty value is left out. */
export function drawKeyValues(
  pdf: Pdf,
  entries: LabeledValue[],
  { columnCount = 4, valueStyle = 'body' }: { columnCount?: number; valueStyle?: TextStyle } = {},
): void {
  const visibleEntries = entries.filter(({ value }) => value !== '');
  const columnWidth = page.width / columnCount;
  const width = columnWidth - spacing.medium;
  const labelHeight = 14;
  for (let start = 0; start < visibleEntries.length; start += columnCount) {
    const row = visibleEntries.slice(start, start + columnCount);
    applyTextStyle(pdf, valueStyle);
    const valueHeight = Math.max(...row.map(({ value }) => pdf.heightOfString(value, { width })));
    reserveHeight(pdf, labelHeight + valueHeight);
    const top = pdf.y;
    row.forEach(({ label, value }, index) => {
      const x = page.left + index * columnWidth;
      applyTextStyle(pdf, 'label').text(label, x, top, { width });
      applyTextStyle(pdf, valueStyle).text(value, x, top + labelHeight, { width });
    });
    pdf.y = top + labelHeight + valueHeight + spacing.small;
  }
  pdf.y += spacing.medium;
}

/** Amounts at the right edge, kept on one page, with `result` in a tinted box below them. */
export function drawTotals(pdf: Pdf, rows: LabeledValue[], result: LabeledValue): void {
  const [panelWidth, rowHeight, resultHeight, padding] = [260, 18, 36, 8];
  const panelLeft = page.right - panelWidth;
  const [x, width] = [panelLeft + padding, panelWidth - 2 * padding];
  reserveHeight(pdf, rows.length * rowHeight + resultHeight);
  let top = pdf.y;
  for (const { label, value } of rows) {
    applyTextStyle(pdf, 'body', 'muted').text(label, x, top, { width });
    applyTextStyle(pdf, 'body').text(value, x, top, { width, align: 'right' });
    top += rowHeight;
  }
  pdf.roundedRect(panelLeft, top, panelWidth, resultHeight, 6).fill(colors.primaryTint);
  applyTextStyle(pdf, 'strong', 'primary').text(result.label, x, top + 12, { width });
  applyTextStyle(pdf, 'figure').text(result.value, x, top + 7, { width, align: 'right' });
  pdf.y = top + resultHeight + spacing.large;
}

/** A line to sign on above `label`, and one for the date beside it. */
export function drawSignatureLines(pdf: Pdf, label: string): void {
  const [writingHeight, labelHeight, dateWidth] = [36, 18, 140];
  reserveHeight(pdf, writingHeight + labelHeight);
  const y = pdf.y + writingHeight;
  const dateLeft = page.right - dateWidth;
  for (const { text, left, right } of [
    { text: label, left: page.left, right: dateLeft - spacing.large },
    { text: 'Date', left: dateLeft, right: page.right },
  ]) {
    pdf.moveTo(left, y).lineTo(right, y).lineWidth(0.75).stroke(colors.muted);
    applyTextStyle(pdf, 'label').text(text, left, y + 4, { width: right - left });
  }
}
