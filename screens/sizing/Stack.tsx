import type { SizingRun } from '../../domain/pumps/records';
import type { FeatureStack } from '../../navigation/routes';
import { CompanyCurveDetail } from './CompanyCurveDetail';
import { CompanyCurveEditor } from './CompanyCurveEditor';
import { CompanyCurves } from './CompanyCurves';
import { PumpDetail } from './PumpDetail';
import { SavedSizing } from './SavedSizing';
import { Sizing } from './Sizing';

/** A sizing that is not saved yet. */
export type SizingDraft = Pick<SizingRun, 'wellId' | 'inputs' | 'pipeOptionId' | 'options'>;

export type SizingRoutes = {
  /** `sourceRunId` names a saved sizing whose inputs fill the form. */
  Sizing: { wellId?: string; sourceRunId?: string };
  PumpDetail: { modelId: string; draft: SizingDraft };
  SavedSizing: { runId: string };
  CompanyCurves: undefined;
  CompanyCurveDetail: { curveId: string };
  CompanyCurveEditor: { curveId?: string; rejectedId?: string };
};

export const sizingStack: FeatureStack = {
  screens: { Sizing, CompanyCurveDetail },
  fullScreens: { PumpDetail, SavedSizing, CompanyCurves, CompanyCurveEditor },
};
