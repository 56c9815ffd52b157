import { randomUUID } from 'node:crypto';
import { customerRules } from '@domain/customers/customerRules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createOwner } from '../../../test/members';
import { buildMutation, pullRecords, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

test('a mutation whose rule has a defect is rejected, and blocks no other', async () => {
  const owner = await createOwner(server);
  const id = randomUUID();
  const defectiveRule = vi.spyOn(customerRules.archiveCustomer, 'apply').mockImplementation(() => {
    throw new TypeError('Cannot read properties of undefined');
  });
  onTestFinished(() => defectiveRule.mockRestore());

  const results = await pushMutations(owner, [
    buildMutation('createCustomer', { id, name: 'Dana' }),
    buildMutation('archiveCustomer', { id }),
    buildMutation('updateCustomer', { id, notes: 'Text first' }),
  ]);

  expect(results[1]).toMatchObject({ outcome: 'rejected', error: { code: 'internal_error' } });
  expect(await pullRecords(owner, 'customer')).toMatchObject([{ notes: 'Text first' }]);
});
