import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { customerFieldsSchema, siteFieldsSchema, wellFieldsSchema } from './schemas';

function defineArchiveOperations(
  type: 'customer' | 'site' | 'well',
  typeName: 'Customer' | 'Site' | 'Well',
): Operation[] {
  return [
    defineMutation({
      type: `archive${typeName}`,
      summary: `Archive a ${type}. It keeps its history and can be restored.`,
      method: 'delete',
      path: `/${type}s/{id}`,
      input: idParamsSchema,
      returns: type,
    }),
    defineMutation({
      type: `restore${typeName}`,
      summary: `Restore an archived ${type}`,
      method: 'post',
      path: `/${type}s/{id}/restore`,
      input: idParamsSchema,
      returns: type,
    }),
  ];
}

export const customerOperations: Operation[] = [
  ...defineReadOperations({
    type: 'customer',
    path: '/customers',
    getId: 'getCustomer',
    listId: 'listCustomers',
  }),
  defineMutation({
    type: 'createCustomer',
    summary: 'Add a customer',
    method: 'post',
    path: '/customers',
    input: customerFieldsSchema.partial().extend({ id: idSchema, name: textSchema }),
    status: 201,
    returns: 'customer',
  }),
  defineMutation({
    type: 'updateCustomer',
    summary: 'Change the given fields of a customer',
    method: 'patch',
    path: '/customers/{id}',
    input: customerFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'customer',
  }),
  ...defineArchiveOperations('customer', 'Customer'),

  ...defineReadOperations({
    type: 'site',
    path: '/sites',
    getId: 'getSite',
    listId: 'listSites',
    filters: ['customerId'],
  }),
  defineMutation({
    type: 'createSite',
    summary: 'Add a site',
    method: 'post',
    path: '/sites',
    input: siteFieldsSchema
      .partial()
      .extend({ id: idSchema, customerId: idSchema, address: textSchema }),
    status: 201,
    returns: 'site',
  }),
  defineMutation({
    type: 'updateSite',
    summary: 'Change the given fields of a site',
    method: 'patch',
    path: '/sites/{id}',
    input: siteFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'site',
  }),
  ...defineArchiveOperations('site', 'Site'),

  ...defineReadOperations({
    type: 'well',
    path: '/wells',
    getId: 'getWell',
    listId: 'listWells',
    filters: ['siteId'],
  }),
  defineMutation({
    type: 'createWell',
    summary: 'Add a well',
    method: 'post',
    path: '/wells',
    input: wellFieldsSchema.partial().extend({ id: idSchema, siteId: idSchema, name: textSchema }),
    status: 201,
    returns: 'well',
  }),
  defineMutation({
    type: 'updateWell',
    summary: 'Change the given fields of a well',
    method: 'patch',
    path: '/wells/{id}',
    input: wellFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'well',
  }),
  ...defineArchiveOperations('well', 'Well'),
];
