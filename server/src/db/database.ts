import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema';

export type Database = Kysely<DB>;

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

// By default pg shifts a date by the process's time zone, and returns bigint and numeric as text.
setTypeParser(builtins.DATE, text => text);
setTypeParser(builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 20,
    connectionTimeoutMillis: 10_000,
  });
  // Without these listeners a connection that PostgreSQL closes would end the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** True for SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
export function isRejectedData(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');
}
