import { feetOfHeadPerPsi } from '../sizing';
import { checkNumber, type ViolationsByField } from '../validation';
import { checkCurve, type CurveDraft } from './curveValidation';
import type { CompanyCurve, DesignModel } from './records';

function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A catalog's gpm-by-depth row lists the depth to water at one discharge pressure. */
export function convertDepthToHead(depthFt: number, tablePsi: number): number {
  return roundToHundredth(depthFt + tablePsi * feetOfHeadPerPsi);
}

export function convertHeadToDepth(headFt: number, tablePsi: number): number {
  return roundToHundredth(headFt - tablePsi * feetOfHeadPerPsi);
}

export function checkCompanyCurve(
  draft: CurveDraft & { tablePsi: number | null },
): ViolationsByField {
  const tablePsi = checkNumber(draft.tablePsi, { min: 0, max: 1_000, decimalPlaces: 0 });
  // Every head depends on the pressure, so the rows cannot be judged while it is wrong.
  return tablePsi ? { tablePsi } : checkCurve(draft);
}

/** A blank end of the flow range is the end of the curve. */
export function getFlowRange({
  curve,
  minGpm,
  maxGpm,
}: Pick<CompanyCurve, 'curve' | 'minGpm' | 'maxGpm'>): Pick<DesignModel, 'minGpm' | 'maxGpm'> {
  const flows = curve.map(point => point.gpm);
  return { minGpm: minGpm ?? Math.min(...flows), maxGpm: maxGpm ?? Math.max(...flows) };
}

export function toDesignModel(companyCurve: CompanyCurve): DesignModel {
  return { ...companyCurve, ...getFlowRange(companyCurve), isCompanyCurve: true };
}
