import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';

const newAttachmentSchema = z.strictObject({ id: idSchema, jobId: idSchema });

export const attachmentOperations: Operation[] = [
  ...defineReadOperations({
    type: 'jobNote',
    path: '/job-notes',
    getId: 'getJobNote',
    listId: 'listJobNotes',
    filters: ['jobId'],
  }),
  defineMutation({
    type: 'addJobNote',
    summary: 'Add a note to a job',
    method: 'post',
    path: '/job-notes',
    input: newAttachmentSchema.extend({ text: textSchema }),
    status: 201,
    returns: 'jobNote',
  }),
  defineMutation({
    type: 'deleteJobNote',
    summary: 'Remove a note. A technician can remove only their own.',
    method: 'delete',
    path: '/job-notes/{id}',
    input: idParamsSchema,
  }),

  ...defineReadOperations({
    type: 'jobPhoto',
    path: '/job-photos',
    getId: 'getJobPhoto',
    listId: 'listJobPhotos',
    filters: ['jobId'],
  }),
  defineMutation({
    type: 'addJobPhoto',
    summary: 'Add a photo to a job. Its file can be uploaded before or afterwards.',
    method: 'post',
    path: '/job-photos',
    input: newAttachmentSchema.extend({ fileId: idSchema }),
    status: 201,
    returns: 'jobPhoto',
  }),
  defineMutation({
    type: 'deleteJobPhoto',
    summary: 'Remove a photo from its job. A technician can remove only their own.',
    method: 'delete',
    path: '/job-photos/{id}',
    input: idParamsSchema,
  }),

  ...defineReadOperations({
    type: 'jobSignature',
    path: '/job-signatures',
    getId: 'getJobSignature',
    listId: 'listJobSignatures',
    filters: ['jobId'],
  }),
  defineMutation({
    type: 'addJobSignature',
    summary: "Add the customer's signature, as M and L commands in a 600 by 300 SVG view box",
    method: 'post',
    path: '/job-signatures',
    input: newAttachmentSchema.extend({ signerName: textSchema, svgPath: textSchema }),
    status: 201,
    returns: 'jobSignature',
  }),
];
