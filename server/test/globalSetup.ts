import { pino } from 'pino';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../dev/localDatabase';
import { createDatabase, createPool } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate';
import { loadBundledCatalog } from '../src/features/pumps/catalogImport';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase({ provide }) {
  const templateName = `wellhead_test_${process.pid}`;
  await createDatabaseIfMissing(templateName);
  const pool = createPool(getSiblingDatabaseUrl(templateName), pino());
  await migrateDatabase(pool);
  await loadBundledCatalog(createDatabase(pool));
  await pool.end();
  provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
