import type { Corrections } from '../sync/corrections';

export const jobCorrections: Corrections = {
  createJob: (navigation, _input, rejectedId) => navigation.navigate('NewJob', { rejectedId }),
  convertServiceRequest: (navigation, { requestId }, rejectedId) =>
    navigation.navigate('NewJob', { requestId, rejectedId }),
  updateJob: (navigation, { id }, rejectedId) =>
    navigation.navigate('JobEditor', { jobId: id, rejectedId }),
};
