import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { assertDatabaseReachable } from './db/connectionCheck';
import { migrateDatabase } from './db/migrate';
import { isDatabaseOutage } from './db/outage';
import { loadBundledCatalog } from './features/pumps/catalogImport';
import { startJobRunner } from './jobs/runner';
import type { Services } from './services';
import { stopOnSignal } from './shutdown';
import { StartupError } from './startupError';

/** Above the idle timeout of common proxies, so that no connection closes just as it is reused. */
const keepAliveTimeoutMs = 75_000;

export async function prepareDatabase(services: Services): Promise<void> {
  await assertDatabaseReachable(services.config.DATABASE_URL);
  await migrateDatabase(services.pool);
  await loadBundledCatalog(services.database);
}

/** Serves `app` and runs background jobs until the process receives SIGINT or SIGTERM. */
export async function startServer(
  services: Services,
  app: RequestListener,
  host?: string,
): Promise<void> {
  const port = services.config.PORT;
  const server = createServer({ keepAliveTimeout: keepAliveTimeoutMs }, app).listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on port ${port}: ${error.message}. Set another PORT.`);
  });
  const jobRunner = await startJobRunner(services);
  stopOnSignal(services, server, jobRunner);
  process.on('unhandledRejection', error => {
    // graphile-worker does not await the query that stores a job's outcome.
    if (!isDatabaseOutage(error)) {
      throw error;
    }
    services.logger.warn({ reason: String(error) }, 'A background query failed');
  });
  services.logger.info({ port: (server.address() as AddressInfo).port }, 'Listening');
}
