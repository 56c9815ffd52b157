import { randomUUID } from 'node:crypto';
import { DomainError } from '../../domain/errors';
import { writeOutbox } from '../../store/outbox/outboxStorage';
import { listOnServer, openPhone, startApiServer } from '../../test/testPhone';

let server;
let phone;

beforeEach(async () => {
  server = await startApiServer();
  phone = await openPhone(server);
});

function buildEntry(name, fields = {}) {
  return {
    id: randomUUID(),
    type: 'createCustomer',
    input: { id: randomUUID(), name },
    occurredAt: new Date().toISOString(),
    status: 'queued',
    ...fields,
  };
}

test.each([
  ['an unknown type', { type: 'paintWell' }],
  ['no input', { input: null }],
  ['a field that makes its rule throw a TypeError', { input: { id: randomUUID(), name: 7 } }],
])('a stored mutation with %s does not hide the later ones', async (_description, fields) => {
  server.fault = 'unreachable';
  writeOutbox(phone.storage, [buildEntry('Malformed', fields), buildEntry('Dana')]);

  await phone.restart();

  expect(phone.list('customer')).toMatchObject([{ name: 'Dana' }]);
});

test.each(['invalid_input', 'too_large'])(
  'when one mutation fails its whole request with %s, only that one is rejected',
  async code => {
    const malformedEntry = buildEntry('Malformed');
    const { pushMutations } = server.handlers;
    server.handlers.pushMutations = request => {
      if (request.body.mutations.some(({ id }) => id === malformedEntry.id)) {
        throw new DomainError(code);
      }
      return pushMutations(request);
    };
    writeOutbox(phone.storage, [buildEntry('Dana'), malformedEntry, buildEntry('Tom')]);

    await phone.restart();

    expect(listOnServer(server, 'customer')).toMatchObject([{ name: 'Dana' }, { name: 'Tom' }]);
    expect(phone.getState().replica.outbox).toMatchObject([
      { id: malformedEntry.id, status: 'rejected', error: { code } },
    ]);
  },
);
