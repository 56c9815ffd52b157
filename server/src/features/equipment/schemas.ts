import {
  equipmentTypes,
  failureReasons,
  phases,
  wireGauges,
  type EquipmentRecords,
} from '@domain/equipment/records';
import { z } from 'zod';
import { dateSchema, idSchema, numberSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const equipmentFieldsSchema = z.strictObject({
  type: z.enum(equipmentTypes),
  make: textSchema,
  model: textSchema,
  serial: textSchema,
  photoFileId: idSchema.nullable(),
  flowGpm: numberSchema.nullable(),
  hp: numberSchema.nullable(),
  volts: numberSchema.nullable(),
  phase: z.enum(phases).nullable(),
  settingDepthFt: numberSchema.nullable(),
  gallons: numberSchema.nullable(),
  wireGauge: z.enum(wireGauges).nullable(),
  pipeSizeIn: numberSchema.nullable(),
  lengthFt: numberSchema.nullable(),
});

export const equipmentHistorySchema = z.strictObject({
  installedAt: dateSchema.nullable(),
  warrantyEndsAt: dateSchema.nullable(),
  pulledAt: dateSchema.nullable(),
  failureReason: z.enum(failureReasons).nullable(),
});

export const equipmentTables: RecordTables<EquipmentRecords> = {
  equipment: {
    tableName: 'equipment',
    schema: z
      .object({
        id: idSchema,
        wellId: idSchema,
        ...equipmentFieldsSchema.shape,
        ...equipmentHistorySchema.shape,
        serialKey: textSchema,
        status: z.enum(['installed', 'pulled']),
        installJobId: idSchema.nullable(),
        pullJobId: idSchema.nullable(),
      })
      .meta({ id: 'Equipment' }),
  },
};
