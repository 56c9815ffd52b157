import { storeNames } from '@domain/plans/storeProducts';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { errorBodySchema, rawTextSchema } from '../../http/schemas';
import { redeemReceipt, restoreReceipts } from './storeUnlocks';

const maxReceiptLength = 10_000;
const maxReceiptCount = 50;

const storeSchema = z.enum(storeNames);
const receiptSchema = rawTextSchema.max(maxReceiptLength);

export const unlockOperations: Operation[] = [
  defineOperation({
    id: 'listStores',
    summary: 'List the stores whose receipts this server can verify',
    method: 'get',
    path: '/stores',
    access: 'sizing.read',
    response: z.array(storeSchema),
    handle: async ({ services }) =>
      storeNames.filter(store => services.gateways.receiptVerifiers[store] !== null),
  }),
  defineOperation({
    id: 'redeemReceipt',
    summary: 'Verify the receipt of a new purchase, and unlock its brand for the caller',
    method: 'post',
    path: '/store-purchases',
    access: 'sizing.read',
    body: z.strictObject({ store: storeSchema, receipt: receiptSchema }),
    handle: ({ services, session, actor, body }) =>
      redeemReceipt(services, { store: body.store, session, actor }, body.receipt),
  }),
  defineOperation({
    id: 'restoreReceipts',
    summary: "Make the caller's unlocks match all the receipts that the phone's store lists",
    method: 'put',
    path: '/store-purchases',
    access: 'sizing.read',
    body: z.strictObject({
      store: storeSchema,
      receipts: z.array(receiptSchema).max(maxReceiptCount),
    }),
    maxBodyBytes: maxReceiptLength * maxReceiptCount,
    response: z.object({
      accepted: z.array(
        z.object({ transactionId: z.string(), brand: z.string(), isActive: z.boolean() }),
      ),
      refusals: z.array(errorBodySchema),
    }),
    handle: ({ services, session, actor, body }) =>
      restoreReceipts(services, { store: body.store, session, actor }, body.receipts),
  }),
];
