import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { notifyCrewOfAssignment } from '../notifications/assignments';
import { newJobSchema } from './schemas';

export const serviceRequestOperations: Operation[] = [
  ...defineReadOperations({
    type: 'serviceRequest',
    path: '/service-requests',
    getId: 'getServiceRequest',
    listId: 'listServiceRequests',
    filters: ['customerId'],
  }),
  defineMutation({
    type: 'createServiceRequest',
    summary: "Add a customer's request for service to the inbox",
    method: 'post',
    path: '/service-requests',
    input: z.strictObject({
      id: idSchema,
      customerId: idSchema,
      message: textSchema,
      wellId: idSchema.nullable().optional(),
      isNoWater: z.boolean().optional(),
    }),
    status: 201,
    returns: 'serviceRequest',
  }),
  defineMutation({
    type: 'convertServiceRequest',
    summary: 'Add the job that a service request becomes. A request is converted only once.',
    method: 'post',
    path: '/jobs/from-service-request',
    input: newJobSchema.extend({ requestId: idSchema }),
    status: 201,
    returns: 'job',
    afterSave: notifyCrewOfAssignment,
  }),
  defineMutation({
    type: 'closeServiceRequest',
    summary: 'Close a service request that needs no job',
    method: 'post',
    path: '/service-requests/{id}/close',
    input: idParamsSchema,
    returns: 'serviceRequest',
  }),
];
