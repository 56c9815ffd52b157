import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { Database } from '../../db/database';
import { resolveServerPath } from '../../paths';
import { CurveFileError, parseCurveFile } from './curveFile';
import type { CatalogModel } from './schemas';

/** Reads `data/pump_curves.csv`, which names each source by its ID in `data/pump_sources.csv`. */
export async function readBundledModels(): Promise<CatalogModel[]> {
  const sourceRows = parse<{ source_id: string; source: string }>(
    await readFile(resolveServerPath('data/pump_sources.csv')),
    { columns: true },
  );
  const sourcesById = new Map(sourceRows.map(row => [row.source_id, row.source]));
  const models = parseCurveFile(await readFile(resolveServerPath('data/pump_curves.csv')));
  return models.map(model => ({ ...model, source: sourcesById.get(model.source) ?? model.source }));
}

/** Replaces every model of `brand`, unless the stored models already equal `models`. */
export async function saveBrandModels(
  database: Database,
  brand: string,
  models: CatalogModel[],
): Promise<void> {
  const revision = createHash('sha256').update(JSON.stringify(models)).digest('hex').slice(0, 16);
  const changedBrand = await database
    .insertInto('pumpBrands')
    .values({ name: brand, revision })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({ revision })
        .where('pumpBrands.revision', '!=', revision),
    )
    .returning('name')
    .executeTakeFirst();
  if (!changedBrand) {
    return;
  }
  await database.deleteFrom('pumpModels').where('brand', '=', brand).execute();
  await database
    .insertInto('pumpModels')
    .values(models.map(model => ({ ...model, curve: JSON.stringify(model.curve) })))
    .execute();
}

function listBrandNames(models: CatalogModel[]): string[] {
  return [...new Set(models.map(model => model.brand))];
}

function saveCatalogModels(database: Database, models: CatalogModel[]): Promise<void> {
  return database.transaction().execute(async transaction => {
    for (const brand of listBrandNames(models)) {
      await saveBrandModels(
        transaction,
        brand,
        models.filter(model => model.brand === brand),
      );
    }
  });
}

export async function loadBundledCatalog(database: Database): Promise<void> {
  await saveCatalogModels(database, await readBundledModels());
}

/** Loads every brand of an operator's CSV file, or throws a `CurveFileError` and loads nothing. */
export async function importCurveFile(
  database: Database,
  content: Uint8Array,
): Promise<{ brand: string; modelCount: number }[]> {
  const models = parseCurveFile(content);
  const brands = listBrandNames(models);
  const bundledBrands = listBrandNames(await readBundledModels());
  const storedBrands = await database.selectFrom('pumpBrands').select('name').execute();
  const knownBrands = [...bundledBrands, ...storedBrands.map(({ name }) => name), ...brands];
  const problems = brands.flatMap(brand => {
    const spelling = knownBrands.find(name => name.toLowerCase() === brand.toLowerCase()) ?? brand;
    if (bundledBrands.includes(spelling)) {
      return `Brand "${brand}" ships with the server, which restores its curves at every start.`;
    }
    return spelling === brand
      ? []
      : `Brand "${brand}" is also spelled "${spelling}". Use one spelling.`;
  });
  if (problems.length > 0) {
    throw new CurveFileError(problems);
  }
  await saveCatalogModels(database, models);
  return brands.map(brand => ({
    brand,
    modelCount: models.filter(model => model.brand === brand).length,
  }));
}
