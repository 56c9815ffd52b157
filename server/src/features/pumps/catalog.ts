import { DomainError } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import { findMatchingModels } from '@domain/sizing';
import type { Database } from '../../db/database';
import type { CatalogBrand, CatalogModel, LockedMatch } from './schemas';
import { loadUsableBrands } from './unlocks';

export function listBrands(database: Database): Promise<CatalogBrand[]> {
  return database
    .selectFrom('pumpBrands')
    .innerJoin('pumpModels', 'pumpModels.brand', 'pumpBrands.name')
    .select(({ fn }) => ['name', 'revision', fn.countAll<number>().as('modelCount')])
    .groupBy('name')
    .orderBy('name')
    .execute();
}

export async function listUnlockedModels(
  database: Database,
  actor: Actor,
  brand: string,
): Promise<CatalogModel[]> {
  if (!(await loadUsableBrands(database, actor)).includes(brand)) {
    throw new DomainError('brand_locked');
  }
  return database
    .selectFrom('pumpModels')
    .selectAll()
    .where('brand', '=', brand)
    .orderBy('id')
    .$castTo<CatalogModel>()
    .execute();
}

/** Names the matching models of each brand that is locked for `actor`, without head values. */
export async function matchLockedModels(
  database: Database,
  actor: Actor,
  { flowGpm, tdhFt }: { flowGpm: number; tdhFt: number },
): Promise<LockedMatch[]> {
  const [brands, usableBrands, candidates] = await Promise.all([
    listBrands(database),
    loadUsableBrands(database, actor),
    database
      .selectFrom('pumpModels')
      .selectAll()
      .where('minGpm', '<=', flowGpm)
      .where('maxGpm', '>=', flowGpm)
      .$castTo<CatalogModel>()
      .execute(),
  ]);
  const models = findMatchingModels(candidates, flowGpm, tdhFt).map(match => match.model);
  return brands
    .filter(brand => !usableBrands.includes(brand.name))
    .map(({ name }) => ({
      brand: name,
      modelNames: models.filter(model => model.brand === name).map(model => model.model),
    }));
}
