import type { CurvePoint, PumpModel } from '../sizing';
import type { VisibilityTable } from '../visibility';
import type { SystemDesign } from './design';

/** A model from the catalog, or one that the company entered. */
export interface DesignModel extends PumpModel {
  /** The nominal size, which is the smallest casing that the pump fits. */
  diameterIn: number;
  source: string;
  isCompanyCurve?: boolean;
}

/** A copy of the chosen model's figures, so that a run stays readable after its brand locks. */
export interface ChosenModel {
  id: string;
  brand: string;
  model: string;
  hp: number;
  headFt: number;
  /** The flow at the duty pressure, or `null` for a pump that runs past its curve. */
  deliveredGpm: number | null;
}

export interface SizingRun extends SystemDesign {
  id: string;
  wellId: string | null;
  memberId: string;
  tdhFt: number;
  chosenModel: ChosenModel | null;
  createdAt: string;
}

export interface CompanyCurve {
  id: string;
  brand: string;
  model: string;
  hp: number;
  diameterIn: number;
  /** Ordered by increasing flow. */
  curve: CurvePoint[];
  /** `null` is the corresponding end of the curve. */
  minGpm: number | null;
  maxGpm: number | null;
  /** The pressure of the gpm-by-depth row that `curve` came from, or `null` for entered heads. */
  tablePsi: number | null;
  /** The catalog and page that the figures came from. */
  source: string;
}

export const unlockSources = ['plan', 'store'] as const;

export interface BrandUnlock {
  id: string;
  memberId: string;
  brand: string;
  source: (typeof unlockSources)[number];
  expiresAt: string | null;
}

export interface PumpRecords {
  sizingRun: SizingRun;
  companyCurve: CompanyCurve;
  brandUnlock: BrandUnlock;
}

export const pumpVisibility: VisibilityTable<PumpRecords> = {
  sizingRun: { permission: 'sizing.read' },
  companyCurve: { permission: 'prices.read' },
  brandUnlock: {
    permission: 'sizing.read',
    redact: (unlock, { memberId }) => (unlock.memberId === memberId ? unlock : null),
  },
};
