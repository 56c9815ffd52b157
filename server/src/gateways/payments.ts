import type { RefundRequest } from '@domain/payments/refunds';
import { z } from 'zod';
import type { Config } from '../config';
import { StartupError } from '../startupError';
import {
  gatewayEventSchema,
  verifyWebhook,
  type AccountRequest,
  type CheckoutRequest,
  type GatewayEvent,
} from './paymentProtocol';

/** The client of docs/payment-gateway.md. Every call is safe to repeat. */
export interface PaymentGateway {
  /** The origin of the gateway's own pages. */
  origin: string;
  /** Creates the account unless it exists, and returns the address of its onboarding page. */
  openAccount(accountId: string, request: AccountRequest): Promise<string>;
  /** Returns the address of the page on which the customer types a card or bank number. */
  openCheckout(accountId: string, checkoutId: string, request: CheckoutRequest): Promise<string>;
  refundPayment(accountId: string, paymentId: string, request: RefundRequest): Promise<void>;
  listEvents(
    accountId: string,
    afterSequence: number,
  ): Promise<{ events: GatewayEvent[]; hasMore: boolean }>;
  verifySignature(body: Buffer, signature: string): boolean;
}

export class GatewayStatusError extends Error {
  constructor(readonly status: number) {
    super(`The payment gateway answered status ${status}`);
  }
}

const timeoutMs = 10_000;
const eventPageSchema = z.object({ events: z.array(gatewayEventSchema), hasMore: z.boolean() });

export function createPaymentClient(url: string, key: string, secret: string): PaymentGateway {
  const { origin } = new URL(url);
  const pageSchema = z.object({ url: z.url().refine(page => new URL(page).origin === origin) });

  async function sendRequest(method: 'GET' | 'PUT', path: string, body?: object): Promise<unknown> {
    const response = await fetch(`${url.replace(/\/$/, '')}/accounts/${path}`, {
      method,
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new GatewayStatusError(response.status);
    }
    return response.json();
  }

  async function requestPageUrl(path: string, body: object): Promise<string> {
    return pageSchema.parse(await sendRequest('PUT', path, body)).url;
  }

  return {
    origin,
    openAccount: requestPageUrl,
    openCheckout: (accountId, checkoutId, request) =>
      requestPageUrl(`${accountId}/checkouts/${checkoutId}`, request),
    async refundPayment(accountId, paymentId, { id, ...request }) {
      const path = `${accountId}/payments/${encodeURIComponent(paymentId)}/refunds/${id}`;
      await sendRequest('PUT', path, request);
    },
    listEvents: async (accountId, afterSequence) =>
      eventPageSchema.parse(await sendRequest('GET', `${accountId}/events?after=${afterSequence}`)),
    verifySignature: (body, signature) => verifyWebhook(secret, body, signature),
  };
}

export function createPaymentGateway(config: Config): PaymentGateway | null {
  const {
    PAYMENT_GATEWAY_URL: url,
    PAYMENT_GATEWAY_KEY: key,
    PAYMENT_WEBHOOK_SECRET: secret,
  } = config;
  if (url && key && secret) {
    return createPaymentClient(url, key, secret);
  }
  if (url || key || secret) {
    throw new StartupError(
      'Set all of PAYMENT_GATEWAY_URL, PAYMENT_GATEWAY_KEY and PAYMENT_WEBHOOK_SECRET, or none.',
    );
  }
  return null;
}
