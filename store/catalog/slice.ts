import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../services/apiClient';

export type CatalogBrand = ApiSchemas['CatalogBrand'];
export type CatalogModel = ApiSchemas['CatalogModel'];

export interface BrandCurves {
  brand: string;
  revision: string;
  models: CatalogModel[];
}

export interface Catalog {
  brands: CatalogBrand[];
  /** Only the brands that the member has unlocked. */
  curves: BrandCurves[];
}

export interface CatalogState extends Catalog {
  /** When the server was last asked, since the app started. */
  checkedAtMs: number | null;
}

export const emptyCatalog: CatalogState = { brands: [], curves: [], checkedAtMs: null };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: emptyCatalog,
  reducers: {
    catalogReplaced: (_state, action: PayloadAction<CatalogState>) => action.payload,
  },
});

export const { catalogReplaced } = catalogSlice.actions;
