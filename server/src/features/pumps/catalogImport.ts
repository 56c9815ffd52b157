import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { resolveServerPath } from '../../paths';
import type { CatalogModel } from './schemas';

const curveRowSchema = z.object({
  brand: z.string(),
  series: z.string(),
  model: z.string(),
  hp: z.coerce.number(),
  diameter_in: z.coerce.number(),
  min_gpm: z.coerce.number(),
  max_gpm: z.coerce.number(),
  flow_gpm: z.coerce.number(),
  head_ft: z.coerce.number(),
  source_id: z.string(),
});

const sourceRowSchema = z.object({ source_id: z.string(), source: z.string() });

async function readDataFile<Row>(fileName: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  const content = await readFile(resolveServerPath(`data/${fileName}`));
  return z.array(rowSchema).parse(parse(content, { columns: true }));
}

/** Reads `data/pump_curves.csv`, which has one row per curve point in order of increasing flow. */
export async function readBundledModels(): Promise<CatalogModel[]> {
  const sourceRows = await readDataFile('pump_sources.csv', sourceRowSchema);
  const sourcesById = new Map(sourceRows.map(row => [row.source_id, row.source]));
  const modelsById = new Map<string, CatalogModel>();
  for (const row of await readDataFile('pump_curves.csv', curveRowSchema)) {
    const id = `${row.brand}:${row.model}`;
    const model = modelsById.get(id) ?? {
      id,
      brand: row.brand,
      series: row.series,
      model: row.model,
      hp: row.hp,
      diameterIn: row.diameter_in,
      minGpm: row.min_gpm,
      maxGpm: row.max_gpm,
      curve: [],
      source: sourcesById.get(row.source_id) ?? row.source_id,
    };
    model.curve.push({ gpm: row.flow_gpm, headFt: row.head_ft });
    modelsById.set(id, model);
  }
  return [...modelsById.values()];
}

/** Replaces every model of `brand`, unless the stored models already equal `models`. */
export async function saveBrandModels(
  database: Database,
  brand: string,
  models: CatalogModel[],
): Promise<void> {
  const revision = createHash('sha256').update(JSON.stringify(models)).digest('hex').slice(0, 16);
  await database.transaction().execute(async transaction => {
    const changedBrand = await transaction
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
    await transaction.deleteFrom('pumpModels').where('brand', '=', brand).execute();
    await transaction
      .insertInto('pumpModels')
      .values(models.map(model => ({ ...model, curve: JSON.stringify(model.curve) })))
      .execute();
  });
}

export async function loadBundledCatalog(database: Database): Promise<void> {
  const models = await readBundledModels();
  for (const brand of new Set(models.map(model => model.brand))) {
    const brandModels = models.filter(model => model.brand === brand);
    await saveBrandModels(database, brand, brandModels);
  }
}
