import { DomainError } from '@domain/errors';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { isServedOverHttps } from './config';
import { createPaymentWebhookRouter } from './features/payments/webhook';
import { handleError } from './http/errorHandler';
import { createHealthRouter } from './http/healthRouter';
import { createOperationRouter } from './http/operationRouter';
import { createRequestLogger } from './http/requestLogger';
import { operations } from './operations';
import { createPagesRouter } from './pages/pagesRouter';
import type { Services } from './services';

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use('/health', createHealthRouter(services));
  app.use(createRequestLogger(services.logger));
  // Safari would request the stylesheet of a plain HTTP development server over HTTPS.
  const upgradeInsecureRequests = isServedOverHttps(services.config) ? [] : null;
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } }));
  app.use(compression());
  app.use(createOperationRouter(operations, services));
  app.use('/webhooks/payments', createPaymentWebhookRouter(services));
  app.use(createPagesRouter(services));
  app.use(() => {
    throw new DomainError('not_found');
  });
  app.use(handleError);
  return app;
}
