import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { notifyCrewOfAssignment } from '../notifications/assignments';
import { attachmentOperations } from './attachmentRoutes';
import { jobLineOperations } from './lineRoutes';
import { jobFieldsSchema, newJobSchema } from './schemas';
import { serviceRequestOperations } from './serviceRequestRoutes';

function defineStatusOperation(
  event: 'start' | 'complete' | 'cancel' | 'reopen',
  summary: string,
): Operation {
  return defineMutation({
    type: `${event}Job`,
    summary,
    method: 'post',
    path: `/jobs/{id}/${event}`,
    input: idParamsSchema,
    returns: 'job',
  });
}

export const jobOperations: Operation[] = [
  ...defineReadOperations({
    type: 'job',
    path: '/jobs',
    getId: 'getJob',
    listId: 'listJobs',
    filters: ['customerId', 'wellId'],
  }),
  defineMutation({
    type: 'createJob',
    summary: 'Add a job at a site',
    method: 'post',
    path: '/jobs',
    input: newJobSchema,
    status: 201,
    returns: 'job',
    afterSave: notifyCrewOfAssignment,
  }),
  defineMutation({
    type: 'updateJob',
    summary: 'Change the given fields of a job',
    method: 'patch',
    path: '/jobs/{id}',
    input: jobFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'job',
  }),
  defineStatusOperation('start', 'Start a job. One that is started or finished stays as it is.'),
  defineStatusOperation('complete', 'Complete a job. One that is finished stays as it is.'),
  defineStatusOperation('cancel', 'Cancel a job that is not finished'),
  defineStatusOperation('reopen', 'Reopen a job that is done or cancelled'),
  ...jobLineOperations,
  ...attachmentOperations,
  ...serviceRequestOperations,
];
