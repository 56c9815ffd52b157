import type { FeatureStack } from '../../navigation/routes';
import { CompleteJob } from './CompleteJob';
import { JobDetail } from './JobDetail';
import { JobEditor } from './JobEditor';
import { NewCall } from './NewCall';
import { NewJob } from './NewJob';
import { NewJobWell } from './NewJobWell';
import { ServiceRequestDetail } from './ServiceRequestDetail';
import { ServiceRequests } from './ServiceRequests';

export type JobRoutes = {
  NewCall: { date?: string; crewId?: string };
  NewJob: { customerId?: string; wellId?: string; requestId?: string; rejectedId?: string };
  JobDetail: { jobId: string };
  JobEditor: { jobId: string; rejectedId?: string };
  NewJobWell: { jobId: string };
  CompleteJob: { jobId: string };
  ServiceRequests: undefined;
  ServiceRequestDetail: { requestId: string };
};

export const jobStack: FeatureStack = {
  screens: { ServiceRequests },
  fullScreens: {
    NewCall,
    NewJob,
    JobDetail,
    JobEditor,
    NewJobWell,
    CompleteJob,
    ServiceRequestDetail,
  },
};
