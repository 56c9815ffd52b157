import { pbkdf2Sync } from 'node:crypto';
import { pinHashIterationCount } from '@domain/pin';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildClockEvent, setOwnPin, startKiosk, syncKiosk } from '../../../test/kiosk';
import { createMember, createOwner } from '../../../test/members';
import { buildMutation, pullPage, pullRecords, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const outAt = '2026-03-02T21:00:00.000Z';
let owner;
let tech;
let kiosk;

beforeEach(async () => {
  owner = await createOwner(server);
  tech = await createMember(server, owner, 'tech');
  kiosk = await startKiosk(server, owner);
});

async function findRosterMember({ memberId }) {
  return (await syncKiosk(kiosk)).roster.members.find(member => member.id === memberId);
}

function deactivateTech() {
  return owner.api.post(`/members/${tech.memberId}/deactivate`).expect(204);
}

describe('kiosk sessions', () => {
  test('a kiosk cannot start until an owner has a PIN', async () => {
    const office = await createMember(server, await createOwner(server), 'office');
    await setOwnPin(office);

    const response = await office.api.post('/kiosks').send({ name: 'Shop' });

    expect(response.body.code).toBe('owner_pin_required');
  });

  test('the first sync revokes the session that started the kiosk', async () => {
    await syncKiosk(kiosk);

    expect((await kiosk.starterApi.get('/sync')).status).toBe(401);
  });

  test('a repeated start creates one kiosk', async () => {
    await kiosk.starterApi.post('/kiosks').send({ name: 'Yard' }).expect(201);

    expect((await owner.api.get('/kiosks')).body.kiosks).toMatchObject([{ name: 'Yard' }]);
  });

  test('a revoked kiosk is refused', async () => {
    await owner.api.delete(`/kiosks/${kiosk.id}`).expect(204);

    const response = await kiosk.api.post('/kiosk/sync').send({ events: [] });

    expect([response.status, response.body.code]).toEqual([401, 'kiosk_revoked']);
  });
});

describe('PINs', () => {
  test.each(['123', '1234567', '12a4'])('the PIN %s is refused', async pin => {
    const response = await tech.api.put('/profile/kiosk-pin').send({ pin });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'pin', code: 'invalid_pin' }]);
  });

  test("an owner's reset replaces the PIN", async () => {
    await setOwnPin(tech, '1111');

    await owner.api.put(`/members/${tech.memberId}/kiosk-pin`).send({ pin: '2222' }).expect(204);

    const { salt, hash } = (await findRosterMember(tech)).pin;
    expect(pbkdf2Sync('2222', salt, pinHashIterationCount, 32, 'sha256').toString('base64')).toBe(
      hash,
    );
  });

  test("a PIN hash does not reach an owner's phone", async () => {
    const { hash } = (await findRosterMember(owner)).pin;

    const responses = [await pullPage(owner), (await owner.api.get('/kiosks')).body];

    expect(JSON.stringify(responses)).not.toContain(hash);
  });

  test('deactivation removes the member from the roster', async () => {
    await deactivateTech();

    expect(await findRosterMember(tech)).toBeUndefined();
  });

  test('reactivation does not restore the PIN', async () => {
    await setOwnPin(tech);
    await deactivateTech();

    await owner.api.post(`/members/${tech.memberId}/reactivate`).expect(204);

    expect((await findRosterMember(tech)).pin).toBeNull();
  });
});

describe('kiosk events', () => {
  test('a repeated batch changes nothing', async () => {
    const clockIn = buildClockEvent({ memberId: tech.memberId });
    const { memberId, shiftId } = clockIn;
    const events = [clockIn, buildClockEvent({ memberId, shiftId, direction: 'out', at: outAt })];
    await syncKiosk(kiosk, events);
    const { cursor } = await pullPage(owner);

    const { recordedIds } = await syncKiosk(kiosk, events);

    expect(recordedIds).toEqual(events.map(event => event.id));
    expect((await pullPage(owner, cursor)).changes).toEqual([]);
  });

  test("an event for another company's member is refused, and does not block the next", async () => {
    const outsider = await createOwner(server);
    const ownEvent = buildClockEvent({ memberId: tech.memberId });

    const { recordedIds } = await syncKiosk(kiosk, [
      buildClockEvent({ memberId: outsider.memberId }),
      ownEvent,
    ]);

    expect(recordedIds).toEqual([ownEvent.id]);
    expect(await pullRecords(outsider, 'shift')).toEqual([]);
  });

  test('an event that arrives after deactivation is kept and flagged', async () => {
    await deactivateTech();

    await syncKiosk(kiosk, [buildClockEvent({ memberId: tech.memberId })]);

    expect(await pullRecords(owner, 'shift')).toMatchObject([
      { source: 'kiosk', isFromDeactivatedMember: true },
    ]);
  });
});

describe("a deactivated member's final events", () => {
  function submitFinalEvents(events) {
    return tech.api.post('/clock-events/final').send({ events });
  }

  test('are recorded and flagged', async () => {
    const clockIn = buildClockEvent();
    const clockOut = buildClockEvent({ shiftId: clockIn.shiftId, direction: 'out', at: outAt });
    await deactivateTech();

    await submitFinalEvents([clockIn, clockOut]).expect(204);

    expect(await pullRecords(owner, 'shift')).toMatchObject([
      { memberId: tech.memberId, source: 'phone', outAt, isFromDeactivatedMember: true },
    ]);
  });

  test('do not flag an event that was pushed before the deactivation', async () => {
    const event = buildClockEvent();
    const mutation = buildMutation('clockIn', { id: event.shiftId, at: event.at });
    await pushMutations(tech, [mutation]);
    await deactivateTech();

    await submitFinalEvents([{ ...event, id: mutation.id }]).expect(204);

    expect(await pullRecords(owner, 'shift')).toMatchObject([{ isFromDeactivatedMember: false }]);
  });

  test('cannot name another member', async () => {
    await deactivateTech();

    const response = await submitFinalEvents([buildClockEvent({ memberId: owner.memberId })]);

    expect(response.status).toBe(400);
  });
});
