import type { SizingRun } from '../../domain/pumps/records';
import type { FeatureStack } from '../../navigation/routes';
import { PumpDetail } from './PumpDetail';
import { SavedSizing } from './SavedSizing';
import { Sizing } from './Sizing';

/** A sizing that is not saved yet. */
export type SizingDraft = Pick<SizingRun, 'wellId' | 'inputs' | 'pipeOptionId'>;

export type SizingRoutes = {
  /** `sourceRunId` names a saved sizing whose inputs fill the form. */
  Sizing: { wellId?: string; sourceRunId?: string };
  PumpDetail: { modelId: string; draft: SizingDraft };
  SavedSizing: { runId: string };
  CompanyCurves: undefined;
};

export const sizingStack: FeatureStack = {
  screens: { Sizing, SavedSizing },
  fullScreens: { PumpDetail },
};
