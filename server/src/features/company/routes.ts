import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations, loadVisibleRecord } from '../../records/readOperations';
import { accountSchema } from '../auth/schemas';
import { loadAccount } from '../auth/sessions';
import { createCompany } from './membership';
import {
  companyDetailsSchema,
  companyTables,
  priceItemFieldsSchema,
  quoteDefaultsSchema,
} from './schemas';

export const companyOperations: Operation[] = [
  defineOperation({
    id: 'createCompany',
    summary: 'Create an empty company that the caller owns',
    method: 'post',
    path: '/company',
    access: 'signedIn',
    body: companyDetailsSchema.pick({ name: true, timeZone: true }),
    status: 201,
    response: accountSchema,
    async handle({ services, session, body }) {
      await createCompany(services.database, session.userId, body);
      return loadAccount(services.database, session.userId);
    },
  }),
  defineOperation({
    id: 'getCompany',
    summary: "Get the caller's company",
    method: 'get',
    path: '/company',
    access: 'company.read',
    response: companyTables.company.schema,
    handle: ({ services, actor }) =>
      loadVisibleRecord(services.database, actor, 'company', actor.companyId),
  }),
  defineMutation({
    type: 'updateCompany',
    summary: "Change the given fields of the company's details",
    method: 'patch',
    path: '/company',
    input: companyDetailsSchema.partial(),
    returns: 'company',
  }),
  defineMutation({
    type: 'updateQuoteDefaults',
    summary: 'Change the tax rate, terms or validity of new quotes',
    method: 'patch',
    path: '/company/quote-defaults',
    input: quoteDefaultsSchema.partial(),
    returns: 'company',
  }),

  ...defineReadOperations({
    type: 'member',
    path: '/members',
    getId: 'getMember',
    listId: 'listMembers',
  }),

  ...defineReadOperations({
    type: 'priceItem',
    path: '/price-items',
    getId: 'getPriceItem',
    listId: 'listPriceItems',
  }),
  defineMutation({
    type: 'createPriceItem',
    summary: 'Add an item to the price book',
    method: 'post',
    path: '/price-items',
    input: priceItemFieldsSchema.extend({ id: idSchema }),
    status: 201,
    returns: 'priceItem',
  }),
  defineMutation({
    type: 'updatePriceItem',
    summary: 'Change the given fields of a price book item',
    method: 'patch',
    path: '/price-items/{id}',
    input: priceItemFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'priceItem',
  }),
  defineMutation({
    type: 'deletePriceItem',
    summary: 'Remove an item from the price book',
    method: 'delete',
    path: '/price-items/{id}',
    input: idParamsSchema,
  }),
];
