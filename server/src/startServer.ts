import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { promisify } from 'node:util';
import { assertDatabaseReachable } from './db/connectionCheck';
import { migrateDatabase } from './db/migrate';
import { loadBundledCatalog } from './features/pumps/catalogImport';
import { startJobRunner } from './jobs/runner';
import type { Services } from './services';
import { StartupError } from './startupError';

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
  const server = createServer(app).listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on port ${port}: ${error.message}. Set another PORT.`);
  });
  const jobRunner = await startJobRunner(services);
  services.logger.info({ port }, 'Listening');

  async function stopServer(): Promise<void> {
    // Closing the listener answers the long polls, which the HTTP server waits for.
    await Promise.all([promisify(server.close.bind(server))(), services.commitListener.close()]);
    await jobRunner.stop();
    await services.pool.end();
    process.exit(0);
  }
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  void stopSignal.then(stopServer);
}
