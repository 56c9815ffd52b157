import { DomainError } from '@domain/errors';
import { z } from 'zod';

// These schemas check shape only. Ranges and required values are rules, and live in `domain/`.

/** Refuses NUL and unpaired surrogates, which PostgreSQL cannot store. */
export const rawTextSchema = z.string().refine(text => !text.includes('\0') && text.isWellFormed());
export const textSchema = rawTextSchema.trim();
export const idSchema = z.uuid().overwrite(id => id.toLowerCase());
/** Bounds a number that no rule gives a range, so that sums and products of it stay finite. */
export const numberSchema = z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);

/** PostgreSQL has no year 0. */
const hasStorableYear = (text: string): boolean => !text.startsWith('0000');
export const instantSchema = z.iso.datetime().refine(hasStorableYear);
export const dateSchema = z.iso.date().refine(hasStorableYear);
export const idParamsSchema = z.strictObject({ id: idSchema });

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.array(
      z.object({
        field: z.string(),
        code: z.string(),
        limit: z.number().optional(),
        message: z.string(),
      }),
    ),
  })
  .meta({ id: 'ErrorBody' });

const maxReportedFieldErrors = 20;

/** Throws `invalid_input` with a field error for each part of `value` that `schema` refuses. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const paths = result.error.issues.flatMap(issue =>
    issue.code === 'unrecognized_keys' ? issue.keys.map(key => [...issue.path, key]) : [issue.path],
  );
  throw new DomainError(
    'invalid_input',
    paths
      .slice(0, maxReportedFieldErrors)
      .map(path => ({ field: encodeURI(path.join('.').toWellFormed()), code: 'invalid' })),
  );
}
