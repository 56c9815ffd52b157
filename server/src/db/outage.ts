import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';

/** The SQLSTATEs of connection exceptions, insufficient resources, a shutdown and a startup. */
const outageStatePattern = /^(08|53|57P0[123])/;

const networkErrorCodes = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg gives these errors no code. */
const connectionMessagePattern =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const retryDelayMs = 500;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) {
    return outageStatePattern.test(code);
  }
  return (
    syscall === 'connect' || networkErrorCodes.has(code) || connectionMessagePattern.test(message)
  );
}

export async function waitForDatabase(pool: pg.Pool): Promise<void> {
  const isUnreachable = (): Promise<boolean> =>
    pool.query('select').then(() => false, isDatabaseOutage);
  while (await isUnreachable()) {
    await delay(retryDelayMs);
  }
}
