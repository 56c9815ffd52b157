import type { Pool } from 'pg';
import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { createDatabase, createPool, type Database } from './db/database';
import { CommitListener } from './features/sync/commitListener';
import type { Gateways } from './gateways/gateways';

/** What handlers and jobs depend on. */
export interface Services {
  config: Config;
  gateways: Gateways;
  logger: Logger;
  pool: Pool;
  database: Database;
  commitListener: CommitListener;
  /** Aborted when the process is told to stop. */
  shutdown: AbortController;
}

export function createServices(
  config: Config,
  gateways: Gateways,
  logger: Logger = pino({ level: config.LOG_LEVEL }),
): Services {
  const pool = createPool(config.DATABASE_URL, logger);
  const commitListener = new CommitListener(config.DATABASE_URL, logger);
  return {
    config,
    gateways,
    logger,
    pool,
    database: createDatabase(pool),
    commitListener,
    shutdown: new AbortController(),
  };
}
