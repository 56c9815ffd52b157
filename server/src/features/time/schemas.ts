import { shiftSources, type TimeRecords } from '@domain/time/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const clockInputSchema = z.strictObject({ id: idSchema, at: instantSchema });

export const shiftSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    inAt: instantSchema,
    outAt: instantSchema.nullable(),
    source: z.enum(shiftSources),
    inLat: z.number().nullable(),
    inLng: z.number().nullable(),
    outLat: z.number().nullable(),
    outLng: z.number().nullable(),
    approved: z.boolean(),
    editNote: textSchema.nullable(),
    hasSecondClockIn: z.boolean(),
    otherOutAt: instantSchema.nullable(),
    isFromDeactivatedMember: z.boolean(),
  })
  .meta({ id: 'Shift' });

const editShape = {
  id: idSchema,
  memberId: idSchema,
  authorId: idSchema,
  editedAt: instantSchema,
  note: textSchema,
};

export const timeTables: RecordTables<TimeRecords> = {
  shift: { tableName: 'shifts', schema: shiftSchema },
  shiftEdit: {
    tableName: 'shiftEdits',
    schema: z
      .object({
        ...editShape,
        shiftId: idSchema,
        previousInAt: instantSchema.nullable(),
        previousOutAt: instantSchema.nullable(),
        inAt: instantSchema,
        outAt: instantSchema.nullable(),
      })
      .meta({ id: 'ShiftEdit' }),
  },
  pieceKind: {
    tableName: 'pieceKinds',
    schema: z
      .object({
        id: idSchema,
        name: textSchema,
        unit: textSchema,
        rates: z.array(z.object({ startDate: dateSchema, rateCents: z.number() })),
        archived: z.boolean(),
      })
      .meta({ id: 'PieceKind' }),
  },
  pieceEntry: {
    tableName: 'pieceEntries',
    schema: z
      .object({
        id: idSchema,
        memberId: idSchema,
        jobId: idSchema,
        kindId: idSchema,
        date: dateSchema,
        qty: z.number(),
        rateCents: z.number(),
        approved: z.boolean(),
      })
      .meta({ id: 'PieceEntry' }),
  },
  pieceEdit: {
    tableName: 'pieceEdits',
    schema: z
      .object({ ...editShape, pieceEntryId: idSchema, previousQty: z.number(), qty: z.number() })
      .meta({ id: 'PieceEdit' }),
  },
  timeSettings: {
    tableName: 'timeSettings',
    schema: z.object({ id: idSchema, weekStartDay: z.number() }).meta({ id: 'TimeSettings' }),
  },
};
