import type { Operation } from '../../http/operation';
import { idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { notifyCrewOfAssignment } from '../notifications/assignments';
import { jobFieldsSchema, jobScheduleSchema } from './schemas';

export const jobOperations: Operation[] = [
  defineMutation({
    type: 'createJob',
    summary: 'Add a job at a site',
    method: 'post',
    path: '/jobs',
    input: jobFieldsSchema
      .extend(jobScheduleSchema.shape)
      .partial()
      .extend({ id: idSchema, siteId: idSchema, title: textSchema }),
    status: 201,
    returns: 'job',
    afterSave: notifyCrewOfAssignment,
  }),
];
