import { expect, test } from 'vitest';
import { parseCsv, readZip } from '../../../test/exports';
import { createMember, createOwner } from '../../../test/members';
import { createCustomer } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { createSignedInBrowser } from '../../../test/webBrowser';

const server = await startTestServer();

function requestDownload(token) {
  const request = server.createClient().get('/web/export/download');
  return request.set('Cookie', `wellhead_session=${token}`).responseType('blob');
}

test('the Export tab links to the download', async () => {
  const browser = createSignedInBrowser(server, await createOwner(server));

  const page = await browser.openPage('/web/export');

  expect(page.text).toContain('href="/web/export/download"');
});

test('the owner downloads the ZIP', async () => {
  const owner = await createOwner(server);
  await createCustomer(owner);

  const files = await readZip((await requestDownload(owner.token)).body);

  expect(parseCsv(files['customers.csv'])).toMatchObject([{ 'Customer name': 'Dana Whitfield' }]);
});

test('the office role cannot download it', async () => {
  const office = await createMember(server, await createOwner(server), 'office');

  const response = await requestDownload(office.token);

  expect(response.status).toBe(403);
});

test('a visitor is sent to sign in', async () => {
  const response = await requestDownload('');

  expect(response.headers.location).toBe('/web/sign-in');
});
