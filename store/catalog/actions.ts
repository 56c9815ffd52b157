import type { KeyValueStorage } from '../../platform/storage';
import { readJson, writeJson } from '../jsonStorage';
import { syncRequested } from '../sync/slice';
import type { AppThunk } from '../types';
import { selectUsableBrands } from './selectors';
import {
  catalogReplaced,
  emptyCatalog,
  type BrandCurves,
  type Catalog,
  type CatalogState,
} from './slice';

const catalogKey = 'catalog';
const checkIntervalMs = 24 * 60 * 60 * 1000;

export function readCatalog(storage: KeyValueStorage): CatalogState {
  return { ...emptyCatalog, ...readJson<Catalog>(storage, catalogKey) };
}

/** Erases the cached curves of each brand that is no longer unlocked. Works offline. */
export function removeLockedCurves(): AppThunk {
  return (dispatch, getState, { storage, platform }) => {
    const { catalog, replica } = getState();
    const usableBrands = selectUsableBrands(getState());
    const curves = catalog.curves.filter(({ brand }) => usableBrands.includes(brand));
    if (!replica.isComplete || curves.length === catalog.curves.length) {
      return;
    }
    dispatch(catalogReplaced({ ...catalog, curves }));
    try {
      writeJson(storage, catalogKey, { brands: catalog.brands, curves });
    } catch (error) {
      // A full phone must still open. The curves stay hidden, and the next launch tries again.
      platform.crashReporter.reportError(error);
    }
  };
}

/** Makes the cached curves equal to the unlocked brands. Makes no request when they already are. */
export function refreshCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    const { curves: cachedCurves, checkedAtMs } = getState().catalog;
    const usableBrands = selectUsableBrands(getState());
    const hasSameBrands =
      cachedCurves.length === usableBrands.length &&
      cachedCurves.every(({ brand }) => usableBrands.includes(brand));
    if (hasSameBrands && checkedAtMs !== null && Date.now() - checkedAtMs < checkIntervalMs) {
      return;
    }

    const brands = await api.get('/catalog/brands', {});
    const curves: BrandCurves[] = [];
    for (const { name: brand, revision } of brands.filter(({ name }) =>
      usableBrands.includes(name),
    )) {
      const cached = cachedCurves.find(item => item.brand === brand && item.revision === revision);
      const models =
        cached?.models ?? (await api.get('/catalog/brands/{brand}/models', { path: { brand } }));
      curves.push({ brand, revision, models });
    }
    writeJson(storage, catalogKey, { brands, curves });
    dispatch(catalogReplaced({ brands, curves, checkedAtMs: Date.now() }));
  };
}

/** Online only, because the curves have to be downloaded. The next sync delivers them. */
export function choosePlanBrand(brand: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.put('/plan-brand', { body: { brand } });
    dispatch(syncRequested());
  };
}
