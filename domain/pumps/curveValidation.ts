import type { CurvePoint } from '../sizing';
import {
  checkNumber,
  checkText,
  maxLengths,
  type Violation,
  type ViolationsByField,
} from '../validation';

/** A row as it was typed. `null` is a blank figure, and a row with two blanks is ignored. */
export type CurveRow = Record<keyof CurvePoint, number | null>;

export interface CurveDraft {
  brand: string;
  model: string;
  hp: number | null;
  diameterIn: number | null;
  minGpm: number | null;
  maxGpm: number | null;
  curve: readonly CurveRow[];
  source: string;
}

const minCurvePointCount = 3;
export const maxCurvePointCount = 60;
const maxNameLength = 80;
/** Real curves can rise slightly near shutoff. A larger rise is a typing error. */
const maxHeadRiseRatio = 1.05;

const checkFlow = (gpm: number | null): Violation | null =>
  checkNumber(gpm, { required: true, min: 0, max: 10_000 });
const checkHead = (headFt: number | null): Violation | null =>
  checkNumber(headFt, { required: true, min: 0, max: 10_000 });

function isValidPoint(row: CurveRow): row is CurvePoint {
  return checkFlow(row.gpm) === null && checkHead(row.headFt) === null;
}

/** The complete, valid rows in order of increasing flow. */
export function listCurvePoints(rows: readonly CurveRow[]): CurvePoint[] {
  return rows.filter(isValidPoint).sort((first, second) => first.gpm - second.gpm);
}

export function canDrawCurve(points: readonly CurvePoint[]): boolean {
  return points.length > 1 && points.some(point => point.gpm * point.headFt > 0);
}

function checkRows(rows: readonly CurveRow[], points: readonly CurveRow[]): ViolationsByField {
  const violations: ViolationsByField = {};
  rows.forEach((row, index) => {
    if (row.gpm === null && row.headFt === null) {
      return;
    }
    const previous = points[points.indexOf(row) - 1];
    const isRepeated = previous?.gpm === row.gpm;
    const isRising =
      !isRepeated && (row.headFt ?? 0) > (previous?.headFt ?? Infinity) * maxHeadRiseRatio;
    violations[`curve.${index}.gpm`] = isRepeated ? { code: 'flow_repeated' } : checkFlow(row.gpm);
    violations[`curve.${index}.headFt`] = isRising ? { code: 'head_rises' } : checkHead(row.headFt);
  });
  return violations;
}

/** Checks a company's or an operator's curve. A row's violation is keyed like `curve.2.gpm`. */
export function checkCurve(draft: CurveDraft): ViolationsByField {
  if (draft.curve.length > maxCurvePointCount) {
    return { pointCount: { code: 'too_many_points', limit: maxCurvePointCount } };
  }
  const points = listCurvePoints(draft.curve);
  const isComplete = points.length >= minCurvePointCount && canDrawCurve(points);
  const rowViolations = checkRows(draft.curve, points);
  const hasBadRow = Object.values(rowViolations).some(Boolean);
  const firstGpm = points[0]?.gpm ?? 0;
  const lastGpm = points[points.length - 1]?.gpm ?? 0;
  return {
    brand: checkText(draft.brand, { required: true, maxLength: maxNameLength }),
    model: checkText(draft.model, { required: true, maxLength: maxNameLength }),
    hp: checkNumber(draft.hp, { required: true, above: 0, max: 1_000 }),
    diameterIn: checkNumber(draft.diameterIn, { required: true, above: 0, max: 48 }),
    ...rowViolations,
    pointCount:
      isComplete || hasBadRow ? null : { code: 'too_few_points', limit: minCurvePointCount },
    minGpm: isComplete ? checkNumber(draft.minGpm, { min: firstGpm, max: lastGpm }) : null,
    maxGpm: isComplete
      ? checkNumber(draft.maxGpm, { above: draft.minGpm ?? firstGpm, max: lastGpm })
      : null,
    source: checkText(draft.source, { maxLength: maxLengths.name }),
  };
}
