import { randomUUID } from 'node:crypto';
import { createApiClient, requestTimeoutMs } from '../../services/apiClient';
import { startApiServer } from '../../test/testPhone';
import { formatError } from '../../utils/errorText';

async function createClient(role = 'owner') {
  const server = await startApiServer();
  const { token } = server.addMember(role);
  const api = createApiClient({
    baseUrl: server.url,
    token,
    signal: new AbortController().signal,
    onSessionEnded: () => undefined,
  });
  return { server, api };
}

test('a request that the server never answers times out as unreachable', async () => {
  const { server, api } = await createClient();
  server.fault = 'slow';

  const message = await api.get('/sync', { timeout: 50 }).catch(formatError);

  expect(message).toBe('Can’t reach the server. Check your signal and try again.');
  expect(requestTimeoutMs).toBe(15_000);
});

test('a 403 gives the permission message', async () => {
  const { api } = await createClient('mechanic');

  const message = await api
    .post('/customers', { body: { id: randomUUID(), name: 'Dana' } })
    .catch(formatError);

  expect(message).toBe('Your role does not allow this. Ask an owner for access.');
});

test("a 409 gives the server's message", async () => {
  const { api } = await createClient();
  const body = { id: randomUUID(), name: 'Dana' };
  await api.post('/customers', { body });

  const message = await api.post('/customers', { body }).catch(formatError);

  expect(message).toBe('That record was already saved.');
});

test('a path parameter selects the record', async () => {
  const { api } = await createClient();
  const { id } = await api.post('/customers', { body: { id: randomUUID(), name: 'Dana' } });

  expect(await api.get('/customers/{id}', { path: { id } })).toMatchObject({ id, name: 'Dana' });
});
