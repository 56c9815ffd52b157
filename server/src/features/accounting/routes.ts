import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { connectLedger, disconnectLedger, requestSync } from './connection';

export const accountingOperations: Operation[] = [
  defineOperation({
    id: 'getAccountingAvailability',
    summary: 'Get whether this server has an accounting service',
    method: 'get',
    path: '/accounting/availability',
    access: 'accounting.manage',
    response: z.object({ isAvailable: z.boolean() }),
    handle: async ({ services }) => ({ isAvailable: services.gateways.accounting !== null }),
  }),
  defineOperation({
    id: 'connectAccounting',
    summary: 'Connect the company to the accounting service, and start a sync',
    method: 'put',
    path: '/accounting/connection',
    access: 'accounting.manage',
    handle: ({ services, actor }) => connectLedger(services, actor.companyId),
  }),
  defineOperation({
    id: 'disconnectAccounting',
    summary: 'Stop sending records to the accounting service',
    method: 'delete',
    path: '/accounting/connection',
    access: 'accounting.manage',
    handle: ({ services, actor }) => disconnectLedger(services, actor.companyId),
  }),
  defineOperation({
    id: 'syncAccounting',
    summary: 'Send the latest changes and retry the failed records, in the background',
    method: 'post',
    path: '/accounting/sync',
    access: 'accounting.manage',
    handle: ({ services, actor }) => requestSync(services, actor.companyId),
  }),
];
