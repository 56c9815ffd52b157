import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { jobScheduleSchema } from '../jobs/schemas';
import { notifyCrewOfAssignment } from '../notifications/assignments';
import { crewFieldsSchema } from './schemas';

export const crewOperations: Operation[] = [
  ...defineReadOperations({ type: 'crew', path: '/crews', getId: 'getCrew', listId: 'listCrews' }),
  defineMutation({
    type: 'createCrew',
    summary: 'Add a crew',
    method: 'post',
    path: '/crews',
    input: crewFieldsSchema.extend({ id: idSchema }),
    status: 201,
    returns: 'crew',
  }),
  defineMutation({
    type: 'updateCrew',
    summary: 'Change the given fields of a crew',
    method: 'patch',
    path: '/crews/{id}',
    input: crewFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'crew',
  }),
  defineMutation({
    type: 'archiveCrew',
    summary: 'Archive a crew, and unassign its members and open jobs',
    method: 'delete',
    path: '/crews/{id}',
    input: idParamsSchema,
    returns: 'crew',
  }),
  defineMutation({
    type: 'restoreCrew',
    summary: 'Restore an archived crew',
    method: 'post',
    path: '/crews/{id}/restore',
    input: idParamsSchema,
    returns: 'crew',
  }),
  defineMutation({
    type: 'setMemberCrew',
    summary: 'Put a member on a crew, or on none',
    method: 'put',
    path: '/members/{id}/crew',
    input: z.strictObject({ id: idSchema, crewId: idSchema.nullable() }),
    returns: 'member',
  }),
  defineMutation({
    type: 'moveJob',
    summary: 'Set the crew, date and Board order of an open job',
    method: 'post',
    path: '/jobs/{id}/move',
    input: jobScheduleSchema.extend({ id: idSchema }),
    returns: 'job',
    afterSave: notifyCrewOfAssignment,
  }),
];
