import { fittingTypes } from '@domain/pumps/fittings';
import { powerSupplies } from '@domain/pumps/motorWire';
import { unlockSources, type PumpRecords } from '@domain/pumps/records';
import { maxLengths } from '@domain/validation';
import { z } from 'zod';
import { idSchema, instantSchema, numberSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const labelSchema = textSchema.max(maxLengths.name);

export const catalogModelSchema = z
  .object({
    id: z.string(),
    brand: z.string(),
    series: z.string(),
    model: z.string(),
    hp: z.number(),
    diameterIn: z.number(),
    minGpm: z.number(),
    maxGpm: z.number(),
    curve: z.array(z.object({ gpm: z.number(), headFt: z.number() })),
    source: z.string(),
  })
  .meta({ id: 'CatalogModel' });

export const catalogBrandSchema = z
  .object({ name: z.string(), revision: z.string(), modelCount: z.int() })
  .meta({ id: 'CatalogBrand' });

export const lockedMatchSchema = z
  .object({ brand: z.string(), modelNames: z.array(z.string()) })
  .meta({ id: 'LockedMatch' });

export type CatalogModel = z.infer<typeof catalogModelSchema>;
export type CatalogBrand = z.infer<typeof catalogBrandSchema>;
export type LockedMatch = z.infer<typeof lockedMatchSchema>;

const designOptionsSchema = z
  .strictObject({
    staticLevelFt: z.number().nullable(),
    wellDepthFt: z.number().nullable(),
    casingIn: z.number().nullable(),
    yieldGpm: z.number().nullable(),
    pumpSetFt: z.number().nullable(),
    cutInPsi: z.number().nullable(),
    cutOutPsi: z.number().nullable(),
    runTimeMinutes: z.number().nullable(),
    wireRunFt: z.number().nullable(),
    powerSupply: z.enum(powerSupplies),
    fittingCounts: z.partialRecord(z.enum(fittingTypes), z.number()),
  })
  .meta({ id: 'DesignOptions' });

export const companyCurveFieldsSchema = z.strictObject({
  brand: textSchema,
  model: textSchema,
  hp: z.number(),
  diameterIn: z.number(),
  curve: z.array(z.strictObject({ gpm: z.number(), headFt: z.number() })),
  minGpm: z.number().nullable(),
  maxGpm: z.number().nullable(),
  tablePsi: z.number().nullable(),
  source: textSchema,
});

export const sizingRunInputSchema = z.strictObject({
  id: idSchema,
  wellId: idSchema.nullable(),
  inputs: z.strictObject({
    flowGpm: z.number(),
    pumpLevelFt: z.number(),
    elevFt: z.number(),
    psi: z.number(),
    pipeLenFt: z.number(),
    pipeIdIn: z.number(),
    c: z.number(),
  }),
  pipeOptionId: labelSchema.nullable(),
  options: designOptionsSchema.optional(),
  chosenModel: z
    .strictObject({
      id: labelSchema,
      brand: labelSchema,
      model: labelSchema,
      hp: numberSchema,
      headFt: numberSchema,
      deliveredGpm: numberSchema.positive().nullable().default(null),
    })
    .nullable(),
});

export const pumpTables: RecordTables<PumpRecords> = {
  sizingRun: {
    tableName: 'sizingRuns',
    schema: z
      .object({
        ...sizingRunInputSchema.shape,
        options: designOptionsSchema,
        memberId: idSchema,
        tdhFt: z.number(),
        createdAt: instantSchema,
      })
      .meta({ id: 'SizingRun' }),
  },
  companyCurve: {
    tableName: 'companyCurves',
    schema: z
      .object({ id: idSchema, ...companyCurveFieldsSchema.shape })
      .meta({ id: 'CompanyCurve' }),
  },
  brandUnlock: {
    tableName: 'brandUnlocks',
    schema: z
      .object({
        id: idSchema,
        memberId: idSchema,
        brand: z.string(),
        source: z.enum(unlockSources),
        expiresAt: instantSchema.nullable(),
      })
      .meta({ id: 'BrandUnlock' }),
  },
};
