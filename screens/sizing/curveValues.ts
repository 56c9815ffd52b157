import { parseInchesInput, parseNumberInput } from '../../domain/numberInput';
import { convertDepthToHead, convertHeadToDepth } from '../../domain/pumps/companyCurves';
import type { CurveDraft } from '../../domain/pumps/curveValidation';
import type { CompanyCurve } from '../../domain/pumps/records';
import { formatNumberInput } from '../../utils/format';

export type CurveFields = Omit<CompanyCurve, 'id'>;

export type CurveValues = Record<Exclude<keyof CurveFields, 'curve'>, string> & {
  entryMode: 'points' | 'depths';
  /** In `depths` mode, `headFt` holds the depth to water. */
  curve: { gpm: string; headFt: string }[];
};

export const blankCurveRow = { gpm: '', headFt: '' };

export const blankCurveFields: CurveFields = {
  brand: '',
  model: '',
  hp: NaN,
  diameterIn: 4,
  curve: [],
  minGpm: null,
  maxGpm: null,
  tablePsi: null,
  source: '',
};

const blankRowCount = 4;

export function buildCurveValues(fields: CurveFields): CurveValues {
  const { brand, model, hp, source, tablePsi } = fields;
  const rows = fields.curve.map(({ gpm, headFt }) => ({
    gpm: String(gpm),
    headFt: String(tablePsi === null ? headFt : convertHeadToDepth(headFt, tablePsi)),
  }));
  return {
    brand,
    model,
    source,
    hp: Number.isNaN(hp) ? '' : String(hp),
    diameterIn: String(fields.diameterIn),
    minGpm: formatNumberInput(fields.minGpm),
    maxGpm: formatNumberInput(fields.maxGpm),
    tablePsi: formatNumberInput(tablePsi),
    entryMode: tablePsi === null ? 'points' : 'depths',
    curve: rows.length > 0 ? rows : Array.from({ length: blankRowCount }, () => blankCurveRow),
  };
}

export function parseCurveValues(values: CurveValues): CurveDraft & { tablePsi: number | null } {
  const tablePsi =
    values.entryMode === 'depths' ? (parseNumberInput(values.tablePsi) ?? NaN) : null;
  return {
    brand: values.brand.trim(),
    model: values.model.trim(),
    source: values.source.trim(),
    // Horsepower is written in fractions too, such as 3/4.
    hp: parseInchesInput(values.hp),
    diameterIn: parseInchesInput(values.diameterIn),
    minGpm: parseNumberInput(values.minGpm),
    maxGpm: parseNumberInput(values.maxGpm),
    tablePsi,
    curve: values.curve.map(row => {
      const feet = parseNumberInput(row.headFt);
      return {
        gpm: parseNumberInput(row.gpm),
        headFt: feet === null || tablePsi === null ? feet : convertDepthToHead(feet, tablePsi),
      };
    }),
  };
}
