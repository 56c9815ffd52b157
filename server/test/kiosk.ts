import { randomUUID } from 'node:crypto';
import { createSession } from '../src/features/auth/sessions';

export function setOwnPin(member, pin = '2468') {
  return member.api.put('/profile/kiosk-pin').send({ pin }).expect(204);
}

/** Starts a kiosk from a second session of `owner`, whose own session therefore stays valid. */
export async function startKiosk(server, owner) {
  await setOwnPin(owner);
  const starterApi = server.createClient(
    await createSession(server.database, owner.userId, 'Shop tablet'),
  );
  const { body } = await starterApi.post('/kiosks').send({ name: 'Shop' }).expect(201);
  const { kiosks } = (await owner.api.get('/kiosks').expect(200)).body;
  return { id: kiosks[0].id, api: server.createClient(body.token), starterApi };
}

export async function syncKiosk(kiosk, events = []) {
  return (await kiosk.api.post('/kiosk/sync').send({ events }).expect(200)).body;
}

export function buildClockEvent(fields = {}) {
  return {
    id: randomUUID(),
    shiftId: randomUUID(),
    direction: 'in',
    at: '2026-03-02T13:00:00.000Z',
    ...fields,
  };
}
