import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../dev/localDatabase';
import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createGateways } from '../src/gateways/gateways';
import { runDueJobs } from '../src/jobs/runner';
import { createServices } from '../src/services';

/** Serves the app on a loopback port, as one server process does. */
export async function startServerInstance(services) {
  const httpServer = createApp(services).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    /** Returns an HTTP client that sends `token`, or no session without one. */
    createClient(token?: string) {
      const client = supertest.agent(httpServer);
      return token ? client.auth(token, { type: 'bearer' }) : client;
    },
    async stop() {
      httpServer.close();
      await services.commitListener.close();
      await services.pool.end();
    },
  };
}

/** Starts the app on a database of its own, and removes both after the test file. */
export async function startTestServer(gatewayOverrides = {}, logger?) {
  const databaseName = `${inject('templateName')}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, inject('templateName'));
  const config = parseConfig({
    DATABASE_URL: getSiblingDatabaseUrl(databaseName),
    FILES_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'wellhead-test-')),
    PUBLIC_URL: 'https://wellhead.example',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'no-reply@wellhead.example',
    OPERATOR_EMAIL: 'operator@wellhead.example',
    LOG_LEVEL: 'error',
  });
  const sentMessages = [];
  const services = createServices(
    config,
    {
      ...createGateways(config),
      mail: { sendMail: async message => void sentMessages.push(message) },
      sms: { sendSms: async message => void sentMessages.push(message) },
      ...gatewayOverrides,
    },
    logger,
  );
  const instance = await startServerInstance(services);

  afterAll(async () => {
    await instance.stop();
    await dropDatabase(databaseName);
    await rm(config.FILES_DIRECTORY, { recursive: true });
  });

  return {
    services,
    database: services.database,
    createClient: instance.createClient,
    /** Delivers the queued mail and texts, and returns all that were sent to `recipient`. */
    async readMessages(recipient) {
      await runDueJobs(services);
      return sentMessages.filter(message => message.to === recipient);
    },
  };
}
