import type { Actor } from '@domain/permissions';
import type { Response } from 'express';
import type { Services } from '../../services';
import { loadLatestCursor } from './pull';

/** Below the 30 s after which common proxies close an idle request. */
const pollTimeoutMs = 25_000;

/**
 * Resolves `true` once the company has a commit after `since`, and `false` on timeout, disconnect
 * or shutdown. It holds no pool connection while it waits.
 */
export async function waitForChanges(
  { database, commitListener }: Services,
  actor: Actor,
  since: string,
  response: Response,
): Promise<boolean> {
  const poll = new AbortController();
  const timer = setTimeout(() => poll.abort(), pollTimeoutMs);
  response.once('close', () => poll.abort());
  try {
    let isWaiting = !response.closed;
    while (isWaiting && !commitListener.isClosed) {
      // Subscribing before the query means that no commit can fall between the two.
      const nextCommit = commitListener.waitForCommit(actor.companyId, poll.signal);
      if ((await loadLatestCursor(database, actor)) !== since) {
        return true;
      }
      isWaiting = await nextCommit;
    }
    return false;
  } finally {
    clearTimeout(timer);
    poll.abort();
    if (commitListener.isClosed) {
      // A phone that polled again on this connection would keep the HTTP server from closing.
      response.set('Connection', 'close');
    }
  }
}
