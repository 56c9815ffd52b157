import assert from 'node:assert/strict';
import { advanceTimers } from './events';
import { deliverDelayedRequest, deliverRequest } from './networkEvents';
import { signInPhone } from './userActions';

const maxRequestCount = 2000;

async function deliverOpenRequests(simulation, phone) {
  for (let count = 0; phone.connection.requests.length > 0; count++) {
    assert.ok(count < maxRequestCount, `${phone.name} is still syncing after ${count} requests`);
    await deliverRequest(simulation, phone);
  }
}

/** Nothing requests a sync here. The phone must start one by its own timers. */
async function waitUntilSynced(simulation, phone) {
  await deliverOpenRequests(simulation, phone);
  await advanceTimers(simulation, phone);
  await deliverOpenRequests(simulation, phone);
  if (phone.stage === 'signedOut') {
    await signInPhone(simulation, phone);
    await deliverOpenRequests(simulation, phone);
  }
}

/** Ends every fault, lets each phone send its outbox, and then lets each pull the others' changes. */
export async function recoverPhones(simulation) {
  for (const phone of simulation.phones) {
    Object.assign(phone.device, { isFull: false, writesUntilKill: Infinity });
    if (!phone.isConnected) {
      await phone.setConnected(true);
    }
    await waitUntilSynced(simulation, phone);
  }
  while (simulation.delayedRequests.length > 0) {
    await deliverDelayedRequest(simulation);
  }
  for (const phone of simulation.phones) {
    await waitUntilSynced(simulation, phone);
  }
}
