import { readFile } from 'node:fs/promises';
import { pino } from 'pino';
import { assertDatabaseReachable } from './db/connectionCheck';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrate';
import { importCurveFile } from './features/pumps/catalogImport';
import { CurveFileError } from './features/pumps/curveFile';
import { exitOnStartupFailure, StartupError } from './startupError';

const usage = 'Usage: DATABASE_URL=postgresql://... npm run import-curves -- <file.csv>';

async function main(): Promise<void> {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  const databaseUrl = process.env.DATABASE_URL;
  if (!filePath || filePath.startsWith('-') || extraArguments.length > 0 || !databaseUrl) {
    throw new StartupError(usage);
  }
  const content = await readFile(filePath).catch((error: Error) => {
    throw new StartupError(`Cannot read ${filePath}: ${error.message}`);
  });
  await assertDatabaseReachable(databaseUrl);
  const pool = createPool(databaseUrl, pino());
  try {
    await migrateDatabase(pool);
    for (const { brand, modelCount } of await importCurveFile(createDatabase(pool), content)) {
      process.stdout.write(`Loaded ${brand}. Model count: ${modelCount}\n`);
    }
  } catch (error) {
    throw error instanceof CurveFileError
      ? new StartupError(`${error.message}\nNothing was loaded.`)
      : error;
  } finally {
    await pool.end();
  }
}

await main().catch(exitOnStartupFailure);
