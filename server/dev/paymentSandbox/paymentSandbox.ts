import { Router, type ErrorRequestHandler } from 'express';
import { pino } from 'pino';
import { createPool } from '../../src/db/database';
import {
  signatureHeader,
  signWebhook,
  type GatewayEvent,
} from '../../src/gateways/paymentProtocol';
import { SandboxError } from './account';
import { createAccountStore, type AccountStore } from './accountStore';
import { createApiRouter } from './apiRouter';
import { createPageRouter } from './pageRouter';

export interface PaymentSandbox {
  /** The environment variables that point the production client at this sandbox. */
  settings: Record<string, string>;
  router: Router;
}

export const sandboxApiKey = 'sandbox-api-key';
export const sandboxWebhookSecret = 'sandbox-webhook-secret';

const reportRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof SandboxError) {
    response.status(error.status).json({ message: error.message });
  } else {
    next(error);
  }
};

/** `baseUrl` is the address at which the router is served. */
export function createSandboxRouter(store: AccountStore, baseUrl: string): Router {
  return Router()
    .use('/accounts', createApiRouter(store, baseUrl, sandboxApiKey))
    .use(createPageRouter(store, baseUrl), reportRefusal);
}

/** `baseUrl` is the address at which `router` is served. */
export async function createPaymentSandbox(options: {
  baseUrl: string;
  publicUrl: string;
  databaseUrl: string;
}): Promise<PaymentSandbox> {
  const { baseUrl, publicUrl, databaseUrl } = options;
  const logger = pino({ name: 'paymentSandbox' });

  /** Sends once. Reconciliation recovers a webhook that is lost. */
  async function sendWebhook(event: GatewayEvent): Promise<void> {
    const body = JSON.stringify(event);
    await fetch(`${publicUrl}/webhooks/payments`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        [signatureHeader]: signWebhook(sandboxWebhookSecret, body),
      },
      body,
    }).catch(error => logger.warn({ reason: String(error) }, 'Webhook not delivered'));
  }

  const store = createAccountStore(createPool(databaseUrl, logger), sendWebhook);
  return {
    settings: {
      PAYMENT_GATEWAY_URL: baseUrl,
      PAYMENT_GATEWAY_KEY: sandboxApiKey,
      PAYMENT_WEBHOOK_SECRET: sandboxWebhookSecret,
    },
    router: createSandboxRouter(store, baseUrl),
  };
}
