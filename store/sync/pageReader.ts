import type { ApiClient } from '../../services/apiClient';
import type { StoredPage } from '../records/recordLog';

type PageRequest = Promise<StoredPage & { laterCursors: string[] }>;

/**
 * Returns a function that gets the page after a cursor. It requests the following pages ahead, so
 * that the server, the network and the phone work at the same time. A cursor names the company's
 * latest commit, so a page that was read ahead of a newer commit is never asked for.
 */
export function createPageReader(api: ApiClient): (since?: string) => Promise<StoredPage> {
  let requestsByCursor = new Map<string | undefined, PageRequest>();

  function requestPage(since?: string): PageRequest {
    return requestsByCursor.get(since) ?? api.get('/sync', { query: { since } });
  }

  return async since => {
    const page = await requestPage(since);
    const nextCursors = page.hasMore ? [page.cursor, ...page.laterCursors] : [];
    requestsByCursor = new Map(nextCursors.map(cursor => [cursor, requestPage(cursor)]));
    // A failure matters only if that page is asked for.
    requestsByCursor.forEach(request => request.catch(() => undefined));
    return page;
  };
}
