import type { SizingInputs } from '../sizing';
import type { VisibilityTable } from '../visibility';

/** A copy of the chosen model's figures, so that a run stays readable after its brand locks. */
export interface ChosenModel {
  id: string;
  brand: string;
  model: string;
  hp: number;
  headFt: number;
}

export interface SizingRun {
  id: string;
  wellId: string | null;
  memberId: string;
  inputs: SizingInputs;
  /** The ID of the entry in `pipeOptions`, or `null` for a pipe entered by its diameter. */
  pipeOptionId: string | null;
  tdhFt: number;
  chosenModel: ChosenModel | null;
  createdAt: string;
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
  brandUnlock: BrandUnlock;
}

export const pumpVisibility: VisibilityTable<PumpRecords> = {
  sizingRun: { permission: 'sizing.read' },
  brandUnlock: {
    permission: 'sizing.read',
    redact: (unlock, { memberId }) => (unlock.memberId === memberId ? unlock : null),
  },
};
