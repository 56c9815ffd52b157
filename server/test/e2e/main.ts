import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { seedDemoCompany } from '../../dev/demo/demoCompany';
import { startDevServer } from '../../dev/devServer';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/localDatabase';
import { saveBrandModels } from '../../src/features/pumps/catalogImport';
import { exitOnStartupFailure } from '../../src/startupError';
import { createFixtureRouter } from './fixtureRoutes';

const fictitiousModel = {
  id: 'Testwell:T10-40',
  brand: 'Testwell',
  series: 'T',
  model: 'T10-40',
  hp: 0.5,
  diameterIn: 4,
  minGpm: 5,
  maxGpm: 15,
  curve: [
    { gpm: 0, headFt: 55 },
    { gpm: 10, headFt: 40 },
    { gpm: 15, headFt: 22 },
  ],
  source: 'Invented for tests',
};

/** The real server on a fresh database, with the demo company and a fictitious brand. */
async function main() {
  const databaseName = `wellhead_e2e_${process.env.PORT}`;
  const filesDirectory = path.join(tmpdir(), databaseName);
  await rm(filesDirectory, { recursive: true, force: true });
  await dropDatabase(databaseName);
  await createDatabaseIfMissing(databaseName);
  await startDevServer({
    databaseUrl: getSiblingDatabaseUrl(databaseName),
    filesDirectory,
    async seedDatabase(services) {
      await saveBrandModels(services.database, fictitiousModel.brand, [fictitiousModel]);
      await seedDemoCompany(services);
    },
    addRoutes: (app, services) => app.use('/fixtures', createFixtureRouter(services)),
  });
}

await main().catch(exitOnStartupFailure);
