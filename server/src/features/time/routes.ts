import { exportLayouts, validateDateRange } from '@domain/time/payroll';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { renderPayrollCsv } from './payrollCsv';
import { loadPayroll } from './payrollData';
import { pieceOperations } from './pieceRoutes';
import { shiftOperations } from './shiftRoutes';

export const timeOperations: Operation[] = [
  ...shiftOperations,
  ...pieceOperations,
  defineMutation({
    type: 'approveTime',
    summary: 'Approve shifts and piece entries, provided that they still have the given values',
    method: 'post',
    path: '/time/approvals',
    input: z.strictObject({
      shifts: z.array(
        z.strictObject({ id: idSchema, inAt: instantSchema, outAt: instantSchema.nullable() }),
      ),
      pieceEntries: z.array(z.strictObject({ id: idSchema, qty: z.number() })),
    }),
  }),
  defineMutation({
    type: 'setWeekStartDay',
    summary: 'Set the first day of the work week. Sunday is 0.',
    method: 'put',
    path: '/time/settings',
    input: z.strictObject({ weekStartDay: z.number() }),
    returns: 'timeSettings',
  }),
  defineOperation({
    id: 'exportTime',
    summary: 'Export the closed shifts and piece work of the days from and to, inclusive, as CSV',
    method: 'get',
    path: '/time/export',
    access: 'time.manage',
    query: z.strictObject({
      from: dateSchema,
      to: dateSchema,
      layout: z.enum(exportLayouts),
      include: z.enum(['approved', 'all']).optional(),
    }),
    response: 'file',
    async handle({ services, actor, query }) {
      validateDateRange(query);
      const scope = { database: services.database, companyId: actor.companyId };
      const payroll = await loadPayroll(scope, query, query.include === 'all');
      return {
        contentType: 'text/csv',
        content: renderPayrollCsv(payroll, query.layout),
      };
    },
  }),
];
