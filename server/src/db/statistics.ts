import { sql } from 'kysely';
import type { Database } from './database';

const maxSmallTablePageCount = 20;

/**
 * Refreshes the statistics of the tables that PostgreSQL believes are small and that have grown.
 * Until autovacuum does so, it scans such a table for each foreign key check of a bulk insert.
 */
export async function analyzeGrownTables(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and relpages < ${maxSmallTablePageCount} and pg_relation_size(oid) > (relpages + 2) * 8192
  `.execute(database);
  for (const { name } of rows) {
    await sql`analyze (skip_locked) ${sql.id(name)}`.execute(database);
  }
}
