import { randomUUID } from 'node:crypto';
import { DomainError, toErrorBody } from '../domain/errors';
import { writeOutbox } from '../store/outbox/outboxStorage';
import { pressButton, renderApp } from './renderApp';
import { createSignedInPlatform } from './testPhone';

/** Opens the Sync screen of an owner whose outbox holds `mutation` as rejected. */
export async function openRejection(server, mutation) {
  const owner = server.addMember('owner');
  const platform = await createSignedInPlatform(server, owner);
  writeOutbox(platform.getStorage(`member-${owner.actor.memberId}`), [
    {
      ...mutation,
      id: randomUUID(),
      occurredAt: new Date().toISOString(),
      status: 'rejected',
      error: toErrorBody(new DomainError('forbidden')),
    },
  ]);
  await renderApp(server, owner, platform);
  await pressButton(/1 change was not saved/);
}

/** Opens the editor that corrects the rejected `mutation`. */
export async function openCorrection(server, mutation) {
  await openRejection(server, mutation);
  await pressButton('Fix');
}
