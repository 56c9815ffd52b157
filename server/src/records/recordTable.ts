import type { z } from 'zod';
import type { DB } from '../db/schema';

/** The table of a record type has `company_id` and one column for each field of `schema`. */
export interface RecordTable<Item> {
  tableName: keyof DB;
  schema: z.ZodObject & z.ZodType<Item>;
}

export type RecordTables<Records> = { [T in keyof Records]: RecordTable<Records[T]> };
