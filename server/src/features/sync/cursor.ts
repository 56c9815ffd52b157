import { roles, type Actor } from '@domain/permissions';
import { z } from 'zod';
import type { CompanyScope } from '../../records/recordQueries';

const cursorSchema = z.tuple([z.uuid(), z.coerce.number().int().min(0), z.enum(roles)]);

export interface Cursor {
  /** The company's latest commit when the cursor was issued. */
  commitId: string;
  /** The highest record version delivered so far. */
  version: number;
}

export function encodeCursor({ commitId, version }: Cursor, actor: Actor): string {
  return [commitId, version, actor.role].join('_');
}

/** Returns `null` for a malformed cursor, and for one issued when the member had another role. */
export function decodeCursor(text: string, actor: Actor): Cursor | null {
  const result = cursorSchema.safeParse(text.split('_'));
  if (!result.success) {
    return null;
  }
  const [commitId, version, role] = result.data;
  return role === actor.role ? { commitId, version } : null;
}

/** False when the database was restored to a backup that is older than `cursor`. */
export async function isKnownCursor(scope: CompanyScope, cursor: Cursor | null): Promise<boolean> {
  if (!cursor) {
    return false;
  }
  const commit = await scope.database
    .selectFrom('syncCommits')
    .select('id')
    .where('companyId', '=', scope.companyId)
    .where('id', '=', cursor.commitId)
    .executeTakeFirst();
  return commit !== undefined;
}
