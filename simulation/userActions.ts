import assert from 'node:assert/strict';
import { DomainError } from '../domain/errors';
import { StorageWriteError } from '../store/jsonStorage';
import { discardRejectedEntry, retryRejectedEntry, submitMutations } from '../store/outbox/actions';
import { signOut, startSession } from '../store/session/actions';

function listEntries(phone, status) {
  return phone.state.replica.outbox.filter(entry => entry.status === status);
}

/** The errors that a screen shows to the user. Any other fails the simulation. */
function countRefusal(simulation, error) {
  if (error instanceof StorageWriteError) {
    simulation.count('actions refused by full storage');
  } else if (error instanceof DomainError) {
    simulation.count('actions refused by a rule on the phone');
  } else {
    throw error;
  }
}

/** Dispatches `action` as a screen does, and notes what the user has then seen. */
async function changeOutbox(simulation, phone, action) {
  let newEntries = [];
  await phone.run(() => {
    const previousIds = new Set(phone.state.replica.outbox.map(entry => entry.id));
    listEntries(phone, 'rejected').forEach(entry => simulation.shownRejectionIds.add(entry.id));
    try {
      phone.store.dispatch(action);
    } catch (error) {
      countRefusal(simulation, error);
      return;
    }
    if (!phone.appProcess.isKilled) {
      newEntries = phone.state.replica.outbox.filter(entry => !previousIds.has(entry.id));
    }
  });
  newEntries.forEach(entry => simulation.acceptedEntries.push({ ...entry, phone: phone.name }));
  return newEntries;
}

export async function submitEdits(simulation, phone) {
  for (let count = simulation.random.pickInteger(1, 30); count > 0; count--) {
    const edit = phone.stage === 'ready' && simulation.workload.buildEdit(phone);
    if (edit) {
      const entries = await changeOutbox(simulation, phone, submitMutations([edit.mutation]));
      assert.ok(entries.length <= 1, `One mutation queued ${entries.length} entries`);
      if (entries.length === 1) {
        edit.rememberNewIds();
      }
    }
  }
}

export function hasRejection(phone) {
  return listEntries(phone, 'rejected').length > 0;
}

export async function retryRejection(simulation, phone) {
  const entry = simulation.random.pickItem(listEntries(phone, 'rejected'));
  const entries = await changeOutbox(simulation, phone, retryRejectedEntry(entry));
  simulation.count('rejections sent again', entries.length);
}

export async function correctRejection(simulation, phone) {
  const { id, type } = simulation.random.pickItem(listEntries(phone, 'rejected'));
  const edit = simulation.workload.buildEdit(phone, type);
  if (edit) {
    const entries = await changeOutbox(simulation, phone, submitMutations([edit.mutation], id));
    simulation.count('rejections sent again', entries.length);
  }
}

export async function discardRejections(simulation, phone) {
  for (const { id } of listEntries(phone, 'rejected')) {
    if (phone.stage === 'ready') {
      await changeOutbox(simulation, phone, discardRejectedEntry(id));
      simulation.count('discards');
    }
  }
}

export async function signInPhone(simulation, phone) {
  const { token, account } = await simulation.server.createSession(phone.member);
  phone.token = token;
  await phone.run(() =>
    phone.store.dispatch(startSession({ token, account })).catch(error => {
      countRefusal(simulation, error);
    }),
  );
}

/** The user confirms the warning that unsent and rejected changes will be deleted. */
export async function signOutPhone(simulation, phone) {
  for (const { id } of [...listEntries(phone, 'queued'), ...listEntries(phone, 'rejected')]) {
    simulation.abandonedIds.add(id);
  }
  phone.isSigningOut = true;
  await phone.run(() => {
    // It is not awaited, because it waits for a request that a later event delivers.
    phone.store.dispatch(signOut());
  });
}
