import { DomainError } from '@domain/errors';
import { validateGatewayRefund } from '@domain/payments/refunds';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineReadOperations, loadVisibleRecord } from '../../records/readOperations';
import { refreshAccount, startOnboarding } from './account';
import { callGateway } from './callGateway';
import { reconcileAccount } from './reconciliation';
import { paymentAccountSchema } from './schemas';

export const gatewayPaymentOperations: Operation[] = [
  ...defineReadOperations({
    type: 'payout',
    path: '/payouts',
    getId: 'getPayout',
    listId: 'listPayouts',
  }),
  defineOperation({
    id: 'refreshPaymentAccount',
    summary: 'Catch up with the payment gateway, and get the state of the company’s account',
    method: 'post',
    path: '/payment-account/refresh',
    access: 'payments.manage',
    response: paymentAccountSchema,
    handle: ({ services, actor }) => refreshAccount(services, actor.companyId),
  }),
  defineOperation({
    id: 'startPaymentOnboarding',
    summary: 'Get the gateway’s page on which to connect the account or change its bank',
    method: 'post',
    path: '/payment-account/onboarding',
    access: 'paymentAccount.edit',
    response: z.object({ url: z.url() }),
    handle: async ({ services, actor }) => ({
      url: await startOnboarding(services, actor.companyId),
    }),
  }),
  defineOperation({
    id: 'refundGatewayPayment',
    summary: 'Pay back some or all of a card or ACH payment. A repeated refundId refunds once.',
    method: 'post',
    path: '/payments/{id}/gateway-refunds',
    access: 'payments.manage',
    params: idParamsSchema,
    body: z.strictObject({ refundId: idSchema, cents: z.int(), reason: textSchema }),
    async handle({ services, actor, params, body: { refundId, cents, reason } }) {
      const payment = await loadVisibleRecord(services.database, actor, 'payment', params.id);
      const { externalId } = payment;
      if (externalId === null) {
        throw new DomainError('payment_not_refundable');
      }
      const request = { id: refundId, cents, reason };
      validateGatewayRefund(payment, request);
      await callGateway(
        services,
        gateway => gateway.refundPayment(actor.companyId, externalId, request),
        'refund_refused',
      );
      await reconcileAccount(services, actor.companyId);
    },
  }),
];
