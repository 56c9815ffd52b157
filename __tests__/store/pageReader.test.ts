import { createPageReader } from '../../store/sync/pageReader';

/** An API that answers each cursor from `pagesByCursor`, and fails for any other. */
function createApi(pagesByCursor) {
  const requestedCursors = [];
  return {
    requestedCursors,
    async get(_path, { query: { since = 'start' } }) {
      requestedCursors.push(since);
      if (!pagesByCursor[since]) {
        throw new Error(`No page follows the cursor "${since}"`);
      }
      return pagesByCursor[since];
    },
  };
}

const buildPage = (cursor, laterCursors = []) => ({ cursor, laterCursors, hasMore: true });
const lastPage = { cursor: 'end', laterCursors: [], hasMore: false };

test('the following pages are requested before they are asked for', async () => {
  const api = createApi({ start: buildPage('a', ['b', 'c']) });

  await createPageReader(api)();

  expect(api.requestedCursors).toEqual(['start', 'a', 'b', 'c']);
});

test('a page that was read ahead is not requested again', async () => {
  const api = createApi({ start: buildPage('a', ['b']), a: buildPage('b'), b: lastPage });
  const readPage = createPageReader(api);

  const pages = [await readPage(), await readPage('a'), await readPage('b')];

  expect(pages.map(page => page.cursor)).toEqual(['a', 'b', 'end']);
  expect(api.requestedCursors).toEqual(['start', 'a', 'b']);
});

test('a failed request for a page that is never asked for is ignored', async () => {
  const api = createApi({ start: buildPage('a', ['stale']), a: buildPage('b'), b: lastPage });
  const readPage = createPageReader(api);
  await readPage();
  await readPage('a');

  await expect(readPage('b')).resolves.toBe(lastPage);
});

test('a failed request rejects when its page is asked for', async () => {
  const readPage = createPageReader(createApi({ start: buildPage('a') }));
  await readPage();

  await expect(readPage('a')).rejects.toThrow('No page follows the cursor "a"');
});

test('a last page causes no other request', async () => {
  const api = createApi({ start: lastPage });

  await createPageReader(api)();

  expect(api.requestedCursors).toEqual(['start']);
});
