import { importedTypes, importFields, importKinds, rowFilters } from '@domain/imports/fields';
import { importMessageCodes } from '@domain/imports/messages';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas';

export const columnFieldSchema = z.enum(importFields).nullable();

// `z.record` would make every key optional in the generated API types.
function buildCountsSchema<Key extends string>(
  keys: readonly Key[],
): z.ZodObject<Record<Key, z.ZodInt>> {
  return z.object(Object.fromEntries(keys.map(key => [key, z.int()])) as Record<Key, z.ZodInt>);
}

const messageSchema = z
  .object({
    code: z.enum(importMessageCodes),
    values: z.record(z.string(), z.string()).optional(),
    fields: z
      .array(
        z.object({
          field: z.string(),
          value: z.union([z.string(), z.boolean()]),
          errorCode: z.string().optional(),
          limit: z.number().optional(),
        }),
      )
      .optional(),
  })
  .meta({ id: 'ImportMessage' });

const reportSchema = z.object({
  headerRowNumber: z.int(),
  columns: z.array(z.object({ title: z.string(), example: z.string(), field: columnFieldSchema })),
  isWellheadExport: z.boolean().meta({ description: 'Its columns have a fixed meaning' }),
  hasNameColumn: z.boolean(),
  notices: z.array(messageSchema),
  rowCounts: buildCountsSchema(rowFilters),
  recordCounts: buildCountsSchema(importedTypes),
  openingBalanceCents: z.int(),
});

export const importSchema = z
  .object({
    id: idSchema,
    kind: z.enum(importKinds),
    fileName: z.string(),
    status: z.enum(['draft', 'running', 'done', 'failed', 'undone']),
    progress: z.number().meta({ description: 'From 0 to 1' }),
    createdAt: instantSchema,
    report: reportSchema,
  })
  .meta({ id: 'Import' });

export const rowResultSchema = z
  .object({
    rowNumber: z.int(),
    label: z.string(),
    outcome: z.enum(['added', 'matched', 'skipped']),
    addedTypes: z.array(z.enum(importedTypes)),
    messages: z.array(messageSchema),
  })
  .meta({ id: 'ImportRow' });

export type ImportReport = z.infer<typeof reportSchema>;
export type ImportSummary = z.infer<typeof importSchema>;
export type RowResult = z.infer<typeof rowResultSchema>;
