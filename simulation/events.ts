import { roles } from '../domain/permissions';
import * as network from './networkEvents';
import * as user from './userActions';

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;
const yearMs = 365 * dayMs;
const wrongClockOffsetsMs = [
  -57 * yearMs,
  -9 * dayMs,
  -90 * minuteMs,
  minuteMs,
  dayMs,
  80 * yearMs,
];

const isUsable = phone => phone.stage === 'ready' && !phone.isSigningOut;
const hasRequest = phone => phone.connection.requests.length > 0;
const canSend = phone => hasRequest(phone) && phone.isConnected;
const canResolveRejection = phone => isUsable(phone) && user.hasRejection(phone);

/** Long enough for the poll and for the longest backoff. */
export function advanceTimers(_simulation, phone) {
  return phone.run(() => phone.clock.tick(minuteMs));
}

async function changeRole({ random, server, model }, { member }) {
  const role = random.pickItem(roles.filter(other => other !== model.getActor(member.id).role));
  await server.changeRole(member, role);
  model.changeRole(member.id, role);
}

/**
 * What can happen to a phone in one step. An event with a `label` is a fault, and is counted.
 * `readsAllRecords` marks those whose cost grows with the company.
 */
export const events = [
  { weight: 30, isPossible: isUsable, run: user.submitEdits },
  { weight: 3, isPossible: canResolveRejection, run: user.retryRejection },
  { weight: 5, isPossible: canResolveRejection, run: user.correctRejection },
  { weight: 2, isPossible: canResolveRejection, run: user.discardRejections },
  { weight: 10, isPossible: phone => phone.stage === 'signedOut', run: user.signInPhone },
  { weight: 60, isPossible: canSend, run: network.deliverRequest },
  {
    weight: 30,
    isPossible: phone => hasRequest(phone) && !canSend(phone),
    run: network.dropRequest,
  },
  { weight: 5, run: advanceTimers },
  {
    weight: 8,
    isPossible: phone => !phone.isConnected,
    run: (_simulation, phone) => phone.setConnected(true),
  },
  {
    weight: 20,
    isPossible: phone => phone.device.isFull,
    run: (_simulation, phone) => (phone.device.isFull = false),
  },
  {
    weight: 3,
    isPossible: phone => phone.clockOffsetMs !== 0,
    run: (_simulation, phone) => (phone.clockOffsetMs = 0),
  },

  { label: 'dropped requests', weight: 4, isPossible: canSend, run: network.dropRequest },
  { label: 'lost responses', weight: 4, isPossible: canSend, run: network.loseResponse },
  { label: 'repeated requests', weight: 4, isPossible: canSend, run: network.repeatRequest },
  { label: 'delayed responses', weight: 6, isPossible: canSend, run: network.delayResponse },
  { label: 'timed-out requests', weight: 4, isPossible: canSend, run: network.timeOutRequest },
  { label: '502 responses', weight: 3, isPossible: canSend, run: network.answerWithBadGateway },
  {
    label: 'requests that arrived late',
    weight: 4,
    isPossible: (_phone, simulation) => simulation.delayedRequests.length > 0,
    run: network.deliverDelayedRequest,
  },
  {
    label: 'offline periods',
    weight: 1.5,
    isPossible: phone => phone.isConnected,
    run: (_simulation, phone) => phone.setConnected(false),
  },
  { label: 'full storage', weight: 1.5, run: (_simulation, phone) => (phone.device.isFull = true) },
  {
    label: 'wrong clocks',
    weight: 1.5,
    run: ({ random }, phone) => (phone.clockOffsetMs = random.pickItem(wrongClockOffsetsMs)),
  },
  {
    // The phone counts this kill when it happens.
    weight: 4,
    readsAllRecords: true,
    run: ({ random }, phone) => (phone.device.writesUntilKill = random.pickInteger(0, 8)),
  },
  {
    label: 'app kills while waiting',
    weight: 1.5,
    readsAllRecords: true,
    run: (_simulation, phone) => phone.launch(),
  },
  { label: 'role changes', weight: 1.5, readsAllRecords: true, run: changeRole },
  {
    label: 'revoked sessions',
    weight: 1.5,
    readsAllRecords: true,
    isPossible: isUsable,
    run: ({ server }, phone) => server.revokeSession(phone.token),
  },
  {
    label: 'sign-outs',
    weight: 1.5,
    readsAllRecords: true,
    isPossible: isUsable,
    run: user.signOutPhone,
  },
];
