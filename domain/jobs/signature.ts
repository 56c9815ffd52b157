import { checkText, type Violation } from '../validation';

/** The coordinate space of a stored signature, whatever the size of the pad it was drawn on. */
export const signatureSize = { width: 600, height: 300 };

const maxSvgPathLength = 50_000;

export interface Point {
  x: number;
  y: number;
}

function formatPoint({ x, y }: Point, padWidth: number): string {
  const scale = signatureSize.width / padWidth;
  const clamp = (value: number, max: number): number =>
    Math.round(Math.min(Math.max(value * scale, 0), max));
  return `${clamp(x, signatureSize.width)} ${clamp(y, signatureSize.height)}`;
}

/** The stroke starts with a segment of no length, so that a tap draws a dot. */
export function startStroke(svgPath: string, point: Point, padWidth: number): string {
  return extendStroke(`${svgPath}M${formatPoint(point, padWidth)}`, point, padWidth);
}

export function extendStroke(svgPath: string, point: Point, padWidth: number): string {
  return `${svgPath}L${formatPoint(point, padWidth)}`;
}

/** Accepts only straight strokes, so that the path is safe to place in a page or a PDF. */
export function checkSvgPath(svgPath: string): Violation | null {
  return (
    checkText(svgPath, { required: true, maxLength: maxSvgPathLength }) ??
    (/^M\d+ \d+(?:[ML]\d+ \d+)+$/.test(svgPath) ? null : { code: 'invalid' })
  );
}
