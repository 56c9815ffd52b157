import type { FlowTestPhase, WellReadingFields } from '../../domain/wellTests/records';
import type { FeatureStack } from '../../navigation/routes';
import { FlowMeasurementEditor } from './FlowMeasurementEditor';
import { FlowTestDetail } from './FlowTestDetail';
import { FlowTestEditor } from './FlowTestEditor';
import { WellReadingEditor } from './WellReadingEditor';
import { WellReadings } from './WellReadings';

export type WellTestRoutes = {
  WellReadings: { wellId: string };
  WellReadingEditor: {
    wellId?: string;
    readingId?: string;
    prefill?: Partial<WellReadingFields>;
    rejectedId?: string;
  };
  FlowTestDetail: { flowTestId: string };
  FlowTestEditor: { wellId?: string; flowTestId?: string; rejectedId?: string };
  FlowMeasurementEditor: {
    flowTestId?: string;
    phase?: FlowTestPhase;
    measurementId?: string;
    rejectedId?: string;
  };
};

export const wellTestStack: FeatureStack = {
  screens: { WellReadings },
  fullScreens: { WellReadingEditor, FlowTestDetail, FlowTestEditor, FlowMeasurementEditor },
};
