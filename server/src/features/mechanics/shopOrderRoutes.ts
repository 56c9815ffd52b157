import { shopOrderStatuses } from '@domain/mechanics/records';
import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { orderFieldsSchema } from './schemas';

export const shopOrderOperations: Operation[] = [
  ...defineReadOperations({
    type: 'shopOrder',
    path: '/shop-orders',
    getId: 'getShopOrder',
    listId: 'listShopOrders',
    filters: ['truckId', 'jobId'],
  }),
  defineMutation({
    type: 'requestParts',
    summary: 'Create a shop order with the status requested',
    method: 'post',
    path: '/shop-orders',
    input: orderFieldsSchema.extend({ id: idSchema }),
    status: 201,
    returns: 'shopOrder',
  }),
  defineMutation({
    type: 'updateShopOrder',
    summary: 'Change the given fields of a shop order',
    method: 'patch',
    path: '/shop-orders/{id}',
    input: orderFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'shopOrder',
  }),
  defineMutation({
    type: 'setShopOrderStatus',
    summary: 'Set the status of a shop order',
    method: 'put',
    path: '/shop-orders/{id}/status',
    input: idParamsSchema.extend({ status: z.enum(shopOrderStatuses) }),
    returns: 'shopOrder',
  }),
];
