import { createSelector } from '@reduxjs/toolkit';
import { toDesignModel } from '../../domain/pumps/companyCurves';
import type { DesignModel } from '../../domain/pumps/records';
import { hasPlanBrand, listUsableBrands } from '../../domain/pumps/unlocks';
import { listRecords } from '../records/queries';
import type { RootState } from '../types';

/** Depends on the clock, so it returns a new array each time. Compare it with `shallowEqual`. */
export function selectUsableBrands(state: RootState): string[] {
  return listUsableBrands(listRecords(state.replica.tables, 'brandUnlock'), new Date());
}

export function selectHasPlanBrand(state: RootState): boolean {
  return hasPlanBrand(listRecords(state.replica.tables, 'brandUnlock'));
}

/** The models of the unlocked brands, and the company's own, which need no unlock. */
export const selectUsableModels = createSelector(
  [
    (state: RootState) => state.catalog.curves,
    state => JSON.stringify(selectUsableBrands(state)),
    state => listRecords(state.replica.tables, 'companyCurve'),
  ],
  (curves, usableBrandsJson, companyCurves): DesignModel[] => {
    const usableBrands: string[] = JSON.parse(usableBrandsJson);
    const catalogModels = curves
      .filter(({ brand }) => usableBrands.includes(brand))
      .flatMap(({ models }) => models);
    return [...catalogModels, ...companyCurves.map(toDesignModel)];
  },
);

/** True when a brand is unlocked and its curves have not been downloaded yet. */
export function selectIsMissingCurves(state: RootState): boolean {
  return selectUsableBrands(state).some(
    brand => !state.catalog.curves.some(curves => curves.brand === brand),
  );
}

export function selectUsableModel(state: RootState, modelId?: string): DesignModel | undefined {
  return selectUsableModels(state).find(model => model.id === modelId);
}
