import express, { Router } from 'express';
import {
  accountRequestSchema,
  checkoutRequestSchema,
  refundRequestSchema,
} from '../../src/gateways/paymentProtocol';
import { buildAccount, openCheckout, refundPayment } from './account';
import type { AccountStore } from './accountStore';

const eventPageSize = 100;

/** The API of docs/payment-gateway.md. `baseUrl` is where the sandbox's pages are served. */
export function createApiRouter(store: AccountStore, baseUrl: string, apiKey: string): Router {
  return Router()
    .use((request, response, next) => {
      if (request.get('Authorization') === `Bearer ${apiKey}`) {
        next();
      } else {
        response.status(401).json({ message: 'The API key is wrong' });
      }
    }, express.json())
    .put('/:accountId', async ({ params: { accountId }, body }, response) => {
      await store.insertAccount(buildAccount(accountId, accountRequestSchema.parse(body)));
      response.json({ url: `${baseUrl}/onboarding/${accountId}` });
    })
    .put('/:accountId/checkouts/:id', async ({ params: { accountId, id }, body }, response) => {
      const request = checkoutRequestSchema.parse(body);
      await store.updateAccount(accountId, account => openCheckout(account, id, request));
      response.json({ url: `${baseUrl}/checkout/${accountId}/${id}` });
    })
    .put('/:accountId/payments/:paymentId/refunds/:id', async ({ params, body }, response) => {
      const request = { id: params.id, ...refundRequestSchema.parse(body) };
      await store.updateAccount(params.accountId, account =>
        refundPayment(account, params.paymentId, request),
      );
      response.json({});
    })
    .get('/:accountId/events', async ({ params, query }, response) => {
      const { events } = await store.loadAccount(params.accountId);
      const start = Number(query.after);
      const end = start + eventPageSize;
      response.json({ events: events.slice(start, end), hasMore: events.length > end });
    });
}
