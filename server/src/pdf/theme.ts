import { readFileSync } from 'node:fs';
import * as fontkit from 'fontkit';
import { resolveServerPath } from '../paths';

export type Pdf = PDFKit.PDFDocument;

/** The light palette of `assets/tokens.css`. */
export const colors = {
  primary: '#0b4f6c',
  primaryTint: '#e2eef3',
  surface: '#ffffff',
  border: '#e3e1da',
  text: '#16212a',
  muted: '#566470',
  success: '#146b53',
  successTint: '#dff2ea',
  warning: '#845400',
  warningTint: '#fcf0d4',
  error: '#ae321c',
  errorTint: '#fbe6e1',
};

export type ColorName = keyof typeof colors;
export type Tone = 'primary' | 'success' | 'warning' | 'error';

/** pdfkit takes a fontkit font as it is, although its type declarations omit that. */
function openFont(name: string): PDFKit.Mixins.PDFFontSource {
  const font: unknown = fontkit.create(readFileSync(resolveServerPath(`assets/fonts/${name}.ttf`)));
  return font as PDFKit.Mixins.PDFFontSource;
}

/**
 * Embedded, because the standard PDF fonts have no glyphs beyond Latin-1. All documents share
 * them, because decoding their layout tables takes several times as long as drawing a page.
 */
const fonts = {
  regular: openFont('Inter-Regular'),
  semiBold: openFont('Inter-SemiBold'),
  bold: openFont('Manrope-Bold'),
  extraBold: openFont('Manrope-ExtraBold'),
};

const textStyles = {
  title: { font: 'extraBold', size: 22, color: 'primary' },
  figure: { font: 'extraBold', size: 16, color: 'primary' },
  heading: { font: 'bold', size: 12, color: 'primary' },
  // For a heading that a user typed: Manrope lacks glyphs that Inter has, such as the inch mark.
  name: { font: 'semiBold', size: 13, color: 'primary' },
  body: { font: 'regular', size: 10, color: 'text' },
  strong: { font: 'semiBold', size: 10, color: 'text' },
  secondary: { font: 'regular', size: 9, color: 'muted' },
  label: { font: 'semiBold', size: 8.5, color: 'muted' },
} as const;

export type TextStyle = keyof typeof textStyles;

export function applyTextStyle(pdf: Pdf, style: TextStyle, color?: ColorName): Pdf {
  const { font, size, color: defaultColor } = textStyles[style];
  return pdf
    .font(fonts[font], size)
    .fillColor(colors[color ?? defaultColor])
    .lineGap(2);
}

/** US Letter, in points. The footer is below `bottom`. */
export const page = { left: 48, right: 564, width: 516, top: 48, bottom: 728, height: 792 };

export const spacing = { small: 6, medium: 12, large: 20 };
