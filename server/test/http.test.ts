import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createOwner } from './members';
import { startTestServer } from './testServer';

const server = await startTestServer();
const owner = await createOwner(server);

test('an unknown path answers 404 in the error shape', async () => {
  const response = await owner.api.get('/nothing');

  expect([response.status, response.body.code]).toEqual([404, 'not_found']);
});

test('malformed JSON answers 400', async () => {
  const response = await owner.api.post('/customers').type('json').send('{"name":');

  expect([response.status, response.body.code]).toEqual([400, 'malformed_request']);
});

test('a malformed escape in the path answers 400', async () => {
  const response = await owner.api.get('/customers/%E0%A4%A');

  expect(response.status).toBe(400);
});

test('a body over the limit answers 413', async () => {
  const response = await owner.api.post('/customers').send({ notes: 'x'.repeat(200_000) });

  expect([response.status, response.body.code]).toEqual([413, 'too_large']);
});

test.each(['a\u0000b', 'a\ud800b'])(
  'text that PostgreSQL cannot store is a field error: %j',
  async name => {
    const response = await owner.api.post('/customers').send({ id: randomUUID(), name });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'name', code: 'invalid' }]);
  },
);

test('an undeclared field is refused, not ignored', async () => {
  const response = await owner.api
    .post('/customers')
    .send({ id: randomUUID(), name: 'Dana', phnoe: '1' });

  expect(response.body.fieldErrors).toMatchObject([{ field: 'phnoe' }]);
});
