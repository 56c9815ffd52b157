import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';
import { getSiblingDatabaseUrl } from '../../dev/localDatabase';
import { assertDatabaseReachable } from './connectionCheck';

test('a server that is not running gives the command that starts it', async () => {
  const check = assertDatabaseReachable(
    `postgresql:///wellhead?host=${tmpdir()}/wellhead-no-socket`,
  );

  await expect(check).rejects.toThrow(/Start PostgreSQL/);
});

test('a missing database gives the command that creates it', async () => {
  const check = assertDatabaseReachable(getSiblingDatabaseUrl('wellhead_missing'));

  await expect(check).rejects.toThrow(/createdb wellhead_missing/);
});
