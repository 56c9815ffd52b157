import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { DomainError } from '../../domain/errors';
import { hashPin } from '../../store/appLock/hashes';
import { leaveKiosk, queueClockEvent, startKiosk } from '../../store/kiosk/actions';
import { readEvents } from '../../store/kiosk/eventQueue';
import { verifyKioskPin } from '../../store/kiosk/pins';
import { historyRetentionMs } from '../../store/outbox/outboxStorage';
import { startSession } from '../../store/session/actions';
import { selectAppStage } from '../../store/session/selectors';
import { listOnServer, openPhone, seedWell, startApiServer } from '../../test/testPhone';

const pin = { salt: 'salt', hash: hashPin('2468', 'salt') };
const owner = { id: randomUUID(), name: 'Olive Owner', isOwner: true, pin, openShift: null };
let server;
let phone;
let members;
let receivedEvents;

beforeEach(async () => {
  server = await startApiServer();
  members = [owner];
  receivedEvents = [];
  server.handlers.createKiosk = () => ({ token: server.addMember('owner').token });
  server.handlers.syncKiosk = ({ body }) => {
    receivedEvents.push(...body.events);
    const roster = { companyName: 'Test Wells', timeZone: 'America/Chicago', members };
    return { recordedIds: body.events.map(event => event.id), roster };
  };
  phone = await openPhone(server);
});

describe('starting a kiosk', () => {
  test("erases the member's records and token", async () => {
    seedWell(server);
    await phone.sync();

    await phone.store.dispatch(startKiosk('Shop'));

    expect(phone.storage.getAllKeys()).toEqual([]);
    expect(await phone.platform.keychain.getSecret('session-token')).not.toBe(phone.member.token);
  });

  test('sends the outbox first', async () => {
    phone.submit('createCustomer', { id: randomUUID(), name: 'Dana Whitfield' });

    await phone.store.dispatch(startKiosk('Shop'));

    expect(listOnServer(server, 'customer')).toHaveLength(1);
  });

  test('is refused while a change cannot be sent', async () => {
    server.fault = 'unreachable';
    phone.submit('createCustomer', { id: randomUUID(), name: 'Dana Whitfield' });

    const starting = phone.store.dispatch(startKiosk('Shop'));

    await expect(starting).rejects.toMatchObject({ code: 'unsent_changes' });
  });
});

describe('a running kiosk', () => {
  beforeEach(async () => {
    await phone.store.dispatch(startKiosk('Shop'));
    await phone.restart();
  });

  function verifyPin(enteredPin) {
    return phone.store.dispatch(verifyKioskPin(owner.id, enteredPin));
  }

  test('refuses the right PIN after five wrong ones, also after a restart', async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await verifyPin('0000');
    }

    await phone.restart();

    expect(await verifyPin('2468')).toEqual({ outcome: 'lockedOut', minutes: 5 });
  });

  test('refuses the PIN of a member who was deactivated since the last sync', async () => {
    members = [];

    expect(await verifyPin('2468')).toEqual({ outcome: 'noPin' });
  });

  test('queues no event that it cannot store', () => {
    phone.platform.getStorage('device').isFull = true;

    expect(() => phone.store.dispatch(queueClockEvent(owner))).toThrow('Cannot write');
    expect(phone.getState().kiosk.events).toEqual([]);
  });

  test('keeps an event whose response was lost', async () => {
    server.fault = 'lostResponse';

    const event = phone.store.dispatch(queueClockEvent(owner));
    await phone.waitUntilIdle();

    expect(phone.getState().kiosk.events).toEqual([event]);
  });

  test('cannot be left while an event cannot be sent', async () => {
    server.fault = 'unreachable';
    phone.store.dispatch(queueClockEvent(owner));

    const leaving = phone.store.dispatch(leaveKiosk(owner.id));

    await expect(leaving).rejects.toMatchObject({ code: 'unsent_clock_events' });
  });

  test('is not ended by a 401 other than its revocation', async () => {
    server.fault = 'unauthenticated';

    await phone.sync();
    await phone.restart();

    expect(selectAppStage(phone.getState())).toBe('kiosk');
  });
});

describe('a kiosk that a restored backup has revoked', () => {
  beforeEach(async () => {
    await phone.store.dispatch(startKiosk('Shop'));
    await phone.restart();
    server.handlers.recoverKioskEvents = ({ body }) => {
      receivedEvents.push(...body.events);
      return { recordedIds: body.events.map(event => event.id) };
    };
  });

  afterEach(() => jest.restoreAllMocks());

  async function sendEvent() {
    const event = phone.store.dispatch(queueClockEvent(owner));
    await phone.waitUntilIdle();
    return event;
  }

  async function revokeKiosk() {
    server.fault = 'kiosk_revoked';
    await phone.sync();
    await phone.restart();
    server.fault = null;
    receivedEvents = [];
  }

  async function signInAsOwner() {
    await phone.store.dispatch(startSession(phone.member));
    await phone.restart();
    await waitFor(() => expect(phone.store.dispatch(readEvents())).toEqual([]));
  }

  test('resends its sent events before its unsent ones', async () => {
    const sentEvent = await sendEvent();
    server.fault = 'unreachable';
    const unsentEvent = await sendEvent();

    await revokeKiosk();
    await signInAsOwner();

    expect(receivedEvents).toEqual([sentEvent, unsentEvent]);
  });

  test('does not resend an event that is older than a week', async () => {
    await sendEvent();
    const laterMs = Date.now() + historyRetentionMs + 1;
    jest.spyOn(Date, 'now').mockReturnValue(laterMs);
    const recentEvent = await sendEvent();

    await revokeKiosk();
    await signInAsOwner();

    expect(receivedEvents).toEqual([recentEvent]);
  });

  test('stays a kiosk while it cannot store its sent events', async () => {
    await sendEvent();
    phone.platform.getStorage('device').isFull = true;

    await revokeKiosk();

    expect(selectAppStage(phone.getState())).toBe('kiosk');
  });
});

describe("a deactivated member's phone", () => {
  function clockInAfterDeactivation() {
    server.handlers.pushMutations = () => {
      throw new DomainError('member_deactivated');
    };
    phone.submit('clockIn', { id: randomUUID(), at: new Date().toISOString() });
  }

  test('sends its clock events, and is then erased', async () => {
    server.handlers.submitFinalClockEvents = ({ body }) => {
      receivedEvents.push(...body.events);
    };

    clockInAfterDeactivation();

    await waitFor(() => expect(phone.storage.getAllKeys()).toEqual([]));
    expect(receivedEvents).toMatchObject([{ direction: 'in' }]);
  });

  test('keeps its clock events until the server takes them', async () => {
    server.handlers.submitFinalClockEvents = ({ body }) => {
      server.handlers.submitFinalClockEvents = () => {
        receivedEvents.push(...body.events);
      };
      throw new DomainError('internal_error');
    };

    clockInAfterDeactivation();

    await waitFor(() => expect(phone.storage.getAllKeys()).toEqual([]), { timeout: 4000 });
    expect(receivedEvents).toHaveLength(1);
  });
});
