import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { intervalFieldsSchema, maintenanceFieldsSchema, truckChildShape } from './schemas';

export const maintenanceOperations: Operation[] = [
  ...defineReadOperations({
    type: 'maintenanceEntry',
    path: '/maintenance-entries',
    getId: 'getMaintenanceEntry',
    listId: 'listMaintenanceEntries',
    filters: ['truckId'],
  }),
  defineMutation({
    type: 'createServiceInterval',
    summary: 'Add a service that recurs by miles, engine hours or months',
    method: 'post',
    path: '/service-intervals',
    input: intervalFieldsSchema.extend(truckChildShape),
    status: 201,
    returns: 'serviceInterval',
  }),
  defineMutation({
    type: 'updateServiceInterval',
    summary: 'Change the given fields of a service interval',
    method: 'patch',
    path: '/service-intervals/{id}',
    input: intervalFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'serviceInterval',
  }),
  defineMutation({
    type: 'deleteServiceInterval',
    summary: 'Delete a service interval. Its log entries stay.',
    method: 'delete',
    path: '/service-intervals/{id}',
    input: idParamsSchema,
  }),
  defineMutation({
    type: 'logMaintenance',
    summary: 'Log a service or repair. Higher readings advance the meters of the truck.',
    method: 'post',
    path: '/maintenance-entries',
    input: maintenanceFieldsSchema.extend(truckChildShape),
    status: 201,
    returns: 'maintenanceEntry',
  }),
  defineMutation({
    type: 'updateMaintenanceEntry',
    summary: 'Change the given fields of a maintenance entry',
    method: 'patch',
    path: '/maintenance-entries/{id}',
    input: maintenanceFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'maintenanceEntry',
  }),
  defineMutation({
    type: 'deleteMaintenanceEntry',
    summary: 'Delete a maintenance entry',
    method: 'delete',
    path: '/maintenance-entries/{id}',
    input: idParamsSchema,
  }),
];
