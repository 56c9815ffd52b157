import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { equipmentFieldsSchema, equipmentHistorySchema } from './schemas';

const newItemSchema = equipmentFieldsSchema
  .partial()
  .extend({ id: idSchema, type: equipmentFieldsSchema.shape.type });

const pullShape = {
  jobId: idSchema,
  failureReason: equipmentHistorySchema.shape.failureReason.optional(),
};

export const equipmentOperations: Operation[] = [
  ...defineReadOperations({
    type: 'equipment',
    path: '/equipment',
    getId: 'getEquipment',
    listId: 'listEquipment',
    filters: ['wellId', 'installJobId', 'pullJobId'],
  }),
  defineMutation({
    type: 'installEquipment',
    summary:
      'Install an item on a job. Without jobId, record an item that was already in the well.',
    method: 'post',
    path: '/equipment',
    input: newItemSchema.extend({ wellId: idSchema, jobId: idSchema.nullish() }),
    status: 201,
    returns: 'equipment',
  }),
  defineMutation({
    type: 'pullEquipment',
    summary: 'Pull an installed item on a job',
    method: 'post',
    path: '/equipment/{id}/pull',
    input: idParamsSchema.extend(pullShape),
    returns: 'equipment',
  }),
  defineMutation({
    type: 'pullUnlistedEquipment',
    summary: 'Record an item that was already in the well, and pull it on a job',
    method: 'post',
    path: '/equipment/unlisted-pulls',
    input: newItemSchema.extend({ wellId: idSchema, ...pullShape }),
    status: 201,
    returns: 'equipment',
  }),
  defineMutation({
    type: 'replaceEquipment',
    summary: 'Pull the item replacedId and install a new item on one job. Returns the new item.',
    method: 'post',
    path: '/equipment/replacements',
    input: newItemSchema.extend({ replacedId: idSchema, ...pullShape }),
    status: 201,
    returns: 'equipment',
  }),
  defineMutation({
    type: 'updateEquipment',
    summary: 'Correct the given fields of an item',
    method: 'patch',
    path: '/equipment/{id}',
    input: equipmentFieldsSchema
      .extend(equipmentHistorySchema.shape)
      .partial()
      .extend({ id: idSchema }),
    returns: 'equipment',
  }),
  defineMutation({
    type: 'undoEquipmentPull',
    summary: 'Mark an item that was pulled by mistake as installed',
    method: 'delete',
    path: '/equipment/{id}/pull',
    input: idParamsSchema,
    returns: 'equipment',
  }),
  defineMutation({
    type: 'deleteEquipment',
    summary: 'Delete an item that was logged by mistake',
    method: 'delete',
    path: '/equipment/{id}',
    input: idParamsSchema,
  }),
];
