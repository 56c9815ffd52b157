import { randomUUID } from 'node:crypto';
import { buildShift } from '@domain/time/shifts';
import { putRecord } from '@domain/records';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMember, createOwner } from '../../../test/members';
import { buildMutation, pullRecords, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import {
  addShift,
  buildApproval,
  buildPieceEntry,
  createPieceKind,
  logPieceWork,
  shiftTimes,
} from '../../../test/time';
import { runCompanyWrite } from '../../records/companyWrite';

const server = await startTestServer();
let owner;
let technician;

beforeEach(async () => {
  owner = await createOwner(server);
  technician = await createMember(server, owner, 'tech');
});

test('two simultaneous clock-ins leave one open shift', async () => {
  const clockIn = () =>
    technician.api
      .post(`/shifts/${randomUUID()}/clock-in`)
      .send({ at: shiftTimes.inAt })
      .expect(204);

  await Promise.all([clockIn(), clockIn()]);

  const shifts = await pullRecords(owner, 'shift');
  expect(shifts.filter(shift => shift.outAt === null)).toHaveLength(1);
});

test('PostgreSQL refuses a second open shift', async () => {
  const buildOpenShift = () =>
    putRecord(
      'shift',
      buildShift({
        id: randomUUID(),
        memberId: owner.memberId,
        inAt: shiftTimes.inAt,
        source: 'phone',
      }),
    );

  const saving = runCompanyWrite(server.database, owner.companyId, write =>
    write.saveChanges([buildOpenShift(), buildOpenShift()]),
  );

  await expect(saving).rejects.toMatchObject({ constraint: 'shifts_open_member' });
});

test('a clock event with an impossible year is rejected and does not block the outbox', async () => {
  const results = await pushMutations(technician, [
    buildMutation('clockIn', { id: randomUUID(), at: '0000-01-01T00:00:00Z' }),
    buildMutation('clockIn', { id: randomUUID(), at: shiftTimes.inAt }),
  ]);

  expect(results.map(result => result.outcome)).toEqual(['rejected', 'applied']);
});

describe('a technician', () => {
  test('cannot approve time through REST or sync', async () => {
    const approval = buildApproval([await addShift(owner, { memberId: technician.memberId })]);

    const response = await technician.api.post('/time/approvals').send(approval);
    const [result] = await pushMutations(technician, [buildMutation('approveTime', approval)]);

    expect([response.status, result.status]).toEqual([403, 403]);
    expect(await pullRecords(owner, 'shift')).toMatchObject([{ approved: false }]);
  });

  test('cannot set a rate through REST or sync', async () => {
    const { id, rates } = await createPieceKind(owner);

    const response = await technician.api.patch(`/piece-kinds/${id}`).send({ rateCents: 900 });
    const [result] = await pushMutations(technician, [
      buildMutation('updatePieceKind', { id, rateCents: 900 }),
    ]);

    expect([response.status, result.status]).toEqual([403, 403]);
    expect(await pullRecords(owner, 'pieceKind')).toMatchObject([{ rates }]);
  });

  test.each([{ rateCents: 900 }, { approved: true }])(
    'cannot log an entry with %j',
    async fields => {
      const input = { ...(await buildPieceEntry(owner)), ...fields };

      const response = await technician.api.post('/piece-entries').send(input);
      const [result] = await pushMutations(technician, [buildMutation('logPieceWork', input)]);

      expect([response.status, result.status]).toEqual([400, 400]);
    },
  );
});

test.each(['tech', 'mechanic'])('the role %s receives only its own time', async role => {
  const member = await createMember(server, owner, role);
  for (const { memberId } of [member, technician]) {
    await addShift(owner, { memberId });
    await logPieceWork(owner, { memberId });
  }

  const recordLists = await Promise.all(
    ['shift', 'shiftEdit', 'pieceEntry'].map(type => pullRecords(member, type)),
  );
  const { body } = await member.api.get('/shifts');

  expect([...recordLists, body.items]).toMatchObject(
    Array(4).fill([{ memberId: member.memberId }]),
  );
});

test('a mechanic receives no piece rates', async () => {
  const mechanic = await createMember(server, owner, 'mechanic');

  await logPieceWork(owner, { memberId: mechanic.memberId });

  expect(await pullRecords(mechanic, 'pieceKind')).toMatchObject([{ rates: [] }]);
  expect(await pullRecords(mechanic, 'pieceEntry')).toMatchObject([{ rateCents: 0 }]);
});
