import { createSelector } from '@reduxjs/toolkit';
import { hasPlanBrand, listUsableBrands } from '../../domain/pumps/unlocks';
import { listRecords } from '../records/queries';
import type { RootState } from '../types';
import type { CatalogModel } from './slice';

/** Depends on the clock, so it returns a new array each time. Compare it with `shallowEqual`. */
export function selectUsableBrands(state: RootState): string[] {
  return listUsableBrands(listRecords(state.replica.tables, 'brandUnlock'), new Date());
}

export function selectHasPlanBrand(state: RootState): boolean {
  return hasPlanBrand(listRecords(state.replica.tables, 'brandUnlock'));
}

export const selectUsableModels = createSelector(
  [(state: RootState) => state.catalog.curves, state => JSON.stringify(selectUsableBrands(state))],
  (curves, usableBrandsJson) => {
    const usableBrands: string[] = JSON.parse(usableBrandsJson);
    return curves
      .filter(({ brand }) => usableBrands.includes(brand))
      .flatMap(({ models }) => models);
  },
);

/** True when a brand is unlocked and its curves have not been downloaded yet. */
export function selectIsMissingCurves(state: RootState): boolean {
  return selectUsableBrands(state).some(
    brand => !state.catalog.curves.some(curves => curves.brand === brand),
  );
}

export function selectUsableModel(state: RootState, modelId?: string): CatalogModel | undefined {
  return selectUsableModels(state).find(model => model.id === modelId);
}
