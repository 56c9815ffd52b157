import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { assertDatabaseReachable } from '../src/db/connectionCheck';
import { StartupError } from '../src/startupError';

// Debian's PostgreSQL admits a local user without a password only through this socket directory.
const debianSocketDirectory = '/var/run/postgresql';

/** `DATABASE_URL`, or the local `wellhead_dev` database as the current user. */
export function getDevDatabaseUrl(): string {
  const host = existsSync(debianSocketDirectory) ? debianSocketDirectory : 'localhost';
  const user = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgresql:///wellhead_dev?host=${host}&user=${user}`;
}

/** The address of another database on the same PostgreSQL server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const connectionString = getSiblingDatabaseUrl('postgres');
  await assertDatabaseReachable(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await client.query(text, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === '42501') {
      throw new StartupError(
        `${error.message}\nAllow it with: sudo -u postgres psql -c 'alter role "${client.user}" createdb'`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = 'template1',
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(name: string): Promise<void> {
  // Not `with (force)`, which a role that is no superuser is refused while autovacuum is connected.
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
    [name],
  );
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
