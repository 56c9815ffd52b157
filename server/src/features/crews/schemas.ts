import type { CrewRecords } from '@domain/crews/records';
import { z } from 'zod';
import { idSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const crewFieldsSchema = z.strictObject({ name: textSchema, color: textSchema });

export const crewTables: RecordTables<CrewRecords> = {
  crew: {
    tableName: 'crews',
    schema: z
      .object({ id: idSchema, ...crewFieldsSchema.shape, archived: z.boolean() })
      .meta({ id: 'Crew' }),
  },
};
