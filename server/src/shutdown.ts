import { once } from 'node:events';
import type { Server } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Services } from './services';

const idleCheckIntervalMs = 100;

/** Resolves when the requests in progress are answered. */
async function closeHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now, and a client can keep using the others.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const timer = setInterval(() => server.closeIdleConnections(), idleCheckIntervalMs);
  await once(server.close(), 'close');
  clearInterval(timer);
}

async function stopProcess(services: Services, server: Server, jobRunner: Runner): Promise<void> {
  const { config, logger, shutdown, commitListener, pool } = services;
  logger.info('Stopping');
  shutdown.abort();
  await delay(config.SHUTDOWN_DELAY_SECONDS * 1000);
  setTimeout(() => {
    logger.error('Stopping before all work has finished: SHUTDOWN_TIMEOUT_SECONDS has passed');
    process.exit(1);
  }, config.SHUTDOWN_TIMEOUT_SECONDS * 1000);
  // Closing the commit listener answers the long polls, which the HTTP server waits for.
  await Promise.all([closeHttpServer(server), commitListener.close(), jobRunner.stop()]);
  await pool.end();
  process.exit(0);
}

/** At SIGINT or SIGTERM, fails the readiness check, finishes the work in progress, and exits. */
export function stopOnSignal(services: Services, server: Server, jobRunner: Runner): void {
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  void stopSignal.then(() => stopProcess(services, server, jobRunner));
}
