import { Cli } from 'kysely-codegen';
import { pino } from 'pino';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../dev/localDatabase';
import { createPool } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate';
import { resolveServerPath } from '../src/paths';

const databaseName = `wellhead_codegen_${process.pid}`;
const url = getSiblingDatabaseUrl(databaseName);

await createDatabaseIfMissing(databaseName);
try {
  const pool = createPool(url, pino());
  await migrateDatabase(pool).finally(() => pool.end());
  await new Cli().generate({
    url,
    dialect: 'postgres',
    camelCase: true,
    includePattern: 'public.*',
    logLevel: 'error',
    outFile: resolveServerPath('src/db/schema.ts'),
    // These match the type parsers in src/db/database.ts.
    typeMapping: { date: 'string', timestamptz: 'string', int8: 'number', numeric: 'number' },
  });
} finally {
  await dropDatabase(databaseName);
}
