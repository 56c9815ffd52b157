import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createGateways } from '../src/gateways/gateways';
import { createServices, type Services } from '../src/services';
import { prepareDatabase, startServer } from '../src/startServer';
import { startDevInbox } from './inbox';
import { createLedgerSandbox } from './ledgerSandbox/ledgerSandbox';
import { createPaymentSandbox } from './paymentSandbox/paymentSandbox';
import { createSandboxStore } from './sandboxStore';

const loopbackOrigin = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevServerOptions {
  databaseUrl: string;
  filesDirectory: string;
  seedDatabase(services: Services): Promise<void>;
  /** Adds routes in front of the app's. */
  addRoutes?(app: Express, services: Services): void;
}

/** Starts the real app with stand-in gateways, the dev inbox, and CORS for the browser preview. */
export async function startDevServer(options: DevServerOptions): Promise<Services> {
  const inbox = await startDevInbox();
  const port = process.env.PORT ?? '4000';
  const publicUrl = process.env.PUBLIC_URL ?? `http://localhost:${port}`;
  const sandboxOptions = { publicUrl, databaseUrl: options.databaseUrl };
  const paymentSandbox = await createPaymentSandbox({
    ...sandboxOptions,
    baseUrl: `${publicUrl}/dev/payments`,
  });
  const ledgerSandbox = await createLedgerSandbox({
    ...sandboxOptions,
    baseUrl: `${publicUrl}/dev/ledger`,
  });
  const config = parseConfig({
    PUBLIC_URL: publicUrl,
    ...paymentSandbox.settings,
    ...ledgerSandbox.settings,
    SECRET_KEY: '0'.repeat(64),
    MAIL_FROM: 'Wellhead <no-reply@wellhead.example>',
    OPERATOR_EMAIL: 'operator@wellhead.example',
    LOG_LEVEL: 'warn',
    ...process.env,
    PORT: port,
    DATABASE_URL: options.databaseUrl,
    FILES_DIRECTORY: options.filesDirectory,
    SMTP_URL: inbox.smtpUrl,
  });
  const sandboxStore = createSandboxStore();
  const gateways = createGateways(config);
  const services = createServices(config, {
    ...gateways,
    sms: inbox.smsGateway,
    receiptVerifiers: { ...gateways.receiptVerifiers, sandbox: sandboxStore.verifier },
  });
  await prepareDatabase(services);
  await options.seedDatabase(services);

  const app = express()
    .use('/dev/inbox', inbox.router)
    .use('/dev/payments', paymentSandbox.router)
    .use('/dev/ledger', ledgerSandbox.router)
    .use(cors({ origin: loopbackOrigin, maxAge: 600 }))
    .use('/dev/store', sandboxStore.router);
  options.addRoutes?.(app, services);
  app.use(createApp(services));
  // The inbox shows sign-in codes, so other devices reach this server only when HOST says so.
  await startServer(services, app, process.env.HOST ?? '127.0.0.1');
  return services;
}
