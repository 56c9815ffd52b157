/** Inter's advance widths in ems, rounded up so that an estimate rarely truncates text. */
const emWidths = { narrow: 0.33, regular: 0.61, capital: 0.72, wide: 0.93 };

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  const { narrow, regular, capital, wide } = emWidths;
  const emCount =
    text.length * regular +
    countMatches(text, /[ .,:·Ifijlrt]/g) * (narrow - regular) +
    countMatches(text, /[A-HJ-LN-VX-Z]/g) * (capital - regular) +
    countMatches(text, /[MWmw]/g) * (wide - regular);
  return emCount * fontSize;
}

/** The lines that items of `widths` wrap onto. An item wider than `maxWidth` breaks across lines. */
export function countLines(widths: number[], gap: number, maxWidth: number): number {
  let lineCount = 0;
  let lineWidth = Infinity;
  for (const width of widths) {
    if (lineWidth + gap + width <= maxWidth) {
      lineWidth += gap + width;
    } else {
      lineCount += Math.ceil(width / maxWidth);
      lineWidth = width % maxWidth;
    }
  }
  return lineCount;
}

export function countTextLines(text: string, fontSize: number, maxWidth: number): number {
  if (estimateTextWidth(text, fontSize) <= maxWidth) {
    return 1;
  }
  const wordWidths = text.split(/\s+/).map(word => estimateTextWidth(word, fontSize));
  return countLines(wordWidths, estimateTextWidth(' ', fontSize), maxWidth);
}
