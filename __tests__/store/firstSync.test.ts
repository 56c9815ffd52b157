import { DomainError } from '../../domain/errors';
import { selectAppStage } from '../../store/session/selectors';
import { applyOnServer, openPhone, startApiServer } from '../../test/testPhone';

const pageSize = 2;
const customerCount = 8;
let server;
let pullPage;
let sentPageCount;

beforeEach(async () => {
  server = await startApiServer();
  server.company.pageSize = pageSize;
  pullPage = server.handlers.pullChanges;
  for (let index = 0; index < customerCount; index++) {
    applyOnServer(server, 'createCustomer', { name: `Customer ${index}` });
  }
});

/** The server fails once it has sent `maxPageCount` more pages. */
function limitPages(maxPageCount) {
  sentPageCount = 0;
  server.handlers.pullChanges = request => {
    if (sentPageCount === maxPageCount) {
      throw new DomainError('internal_error');
    }
    sentPageCount++;
    return pullPage(request);
  };
}

test('an interrupted first sync shows its progress and none of its records', async () => {
  limitPages(2);

  const phone = await openPhone(server);

  expect(selectAppStage(phone.getState())).toBe('downloading');
  expect(phone.getState().sync.downloadedRecordCount).toBe(2 * pageSize);
  expect(phone.list('customer')).toEqual([]);
});

test('after a restart a first sync pulls only the pages that it lacks', async () => {
  limitPages(2);
  const phone = await openPhone(server);

  // The company, the member and the customers fill five pages.
  limitPages(3);
  await phone.restart();

  expect(selectAppStage(phone.getState())).toBe('ready');
  expect(phone.list('customer')).toHaveLength(customerCount);
});

test('the progress of a resumed first sync includes the earlier pages', async () => {
  limitPages(2);
  const phone = await openPhone(server);

  limitPages(1);
  await phone.restart();

  expect(phone.getState().sync.downloadedRecordCount).toBe(3 * pageSize);
});
