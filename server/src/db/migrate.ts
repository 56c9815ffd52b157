import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { migrateJobQueue } from '../jobs/runner';
import { resolveServerPath } from '../paths';

const migrationsDirectory = resolveServerPath('migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(migrationsDirectory)) {
    const statements = await readFile(path.join(migrationsDirectory, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the outstanding migrations under a lock, so that several processes can start at once. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    throw error;
  }
  await migrateJobQueue(pool);
}
