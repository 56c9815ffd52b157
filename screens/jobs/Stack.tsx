import type { FeatureStack } from '../../navigation/routes';

export type JobRoutes = {
  NewCall: { date?: string; crewId?: string };
  NewJob: { customerId: string; wellId?: string };
  JobDetail: { jobId: string };
  ServiceRequests: undefined;
};

export const jobStack: FeatureStack = { screens: {} };
