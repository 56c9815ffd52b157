import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCustomerWell, createSignedInHomeowner } from '../../../test/homeowners';
import { createOwner } from '../../../test/members';
import { createImage } from '../../../test/records';
import { pullPage } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { runCompanyWrite } from '../../records/companyWrite';
import { changeAddOn } from '../plans/planChanges';
import { deleteCompanyRows } from '../team/companyDeletion';

const server = await startTestServer();
const photo = await createImage().jpeg().toBuffer();

async function createCompanyWithHomeowner() {
  const owner = await createOwner(server);
  return { owner, ...(await createSignedInHomeowner(server, owner)) };
}

async function pullRecords(member, type) {
  const { changes } = await pullPage(member);
  return changes.flatMap(change => (change.type === type && change.record) || []);
}

test('a request and its photo reach the office', async () => {
  const { owner, browser, well, customerId } = await createCompanyWithHomeowner();

  await browser.sendServiceRequest({ wellId: well.id, isNoWater: 'true' }, [photo]);

  expect(await pullRecords(owner, 'serviceRequest')).toMatchObject([
    { customerId, wellId: well.id, message: 'Low pressure', isNoWater: true, status: 'new' },
  ]);
  const [{ fileId }] = await pullRecords(owner, 'requestPhoto');
  expect((await owner.api.get(`/files/${fileId}`)).type).toBe('image/jpeg');
});

test("a long message is whole on the request's page, and shortened in a list", async () => {
  const { browser } = await createCompanyWithHomeowner();
  const id = randomUUID();
  const message = `${'The pressure drops. '.repeat(10)}Please call first.`;

  await browser.sendServiceRequest({ id, message });

  expect((await browser.openPage(`requests/${id}`)).text).toContain(message);
  expect((await browser.openPage('history')).text).toContain('The pressure drops…');
});

test('a form that is sent twice makes one request', async () => {
  const { owner, browser } = await createCompanyWithHomeowner();
  const id = randomUUID();
  await browser.sendServiceRequest({ id });

  const response = await browser.sendServiceRequest({ id });

  expect(response.status).toBe(303);
  expect(await pullRecords(owner, 'serviceRequest')).toHaveLength(1);
});

test.each([
  ['Choose a JPEG, PNG or WebP picture', [Buffer.from('not a picture')]],
  ['Choose at most 5 photos', Array(6).fill(photo)],
  ['Each photo can be at most 10 MB', [Buffer.alloc(10_000_001)]],
])('the refusal "%s" keeps the message and saves nothing', async (expectedText, photos) => {
  const { owner, browser } = await createCompanyWithHomeowner();

  const page = await browser.sendServiceRequest({ message: 'Brown water' }, photos);

  expect(page.text).toContain(expectedText);
  expect(page.text).toContain('>Brown water</textarea>');
  expect(await pullRecords(owner, 'serviceRequest')).toEqual([]);
});

test('the sixth request in 15 minutes is refused', async () => {
  const { browser } = await createCompanyWithHomeowner();
  const statuses = [];

  for (let attempt = 0; attempt < 6; attempt += 1) {
    statuses.push((await browser.sendServiceRequest()).status);
  }

  expect(statuses).toEqual([303, 303, 303, 303, 303, 429]);
});

test('a request is refused without its CSRF token', async () => {
  const { browser } = await createCompanyWithHomeowner();

  expect((await browser.sendServiceRequest({ csrfToken: '' })).status).toBe(403);
});

test("a request cannot name another customer's well", async () => {
  const { owner, browser } = await createCompanyWithHomeowner();
  const otherWell = await createCustomerWell(owner);

  expect((await browser.sendServiceRequest({ wellId: otherWell.id })).status).toBe(400);
});

test('a message is shown as text', async () => {
  const { browser } = await createCompanyWithHomeowner();
  const response = await browser.sendServiceRequest({ message: '<b>Help</b>' });

  const page = await browser.openPage(response.headers.location);

  expect(page.text).toContain('&lt;b&gt;Help&lt;/b&gt;');
});

test('without Connect, the pages stay readable and a request is refused', async () => {
  const { owner, browser } = await createCompanyWithHomeowner();
  await changeAddOn(server.services, owner, { addOn: 'connect', isEnabled: false });

  const response = await browser.sendServiceRequest();

  expect(response.status).toBe(403);
  expect((await browser.openPage()).text).toContain('isn’t taking requests');
});

test('a company with homeowner data can be deleted', async () => {
  const { owner, browser } = await createCompanyWithHomeowner();
  await browser.sendServiceRequest({}, [photo]);

  await runCompanyWrite(server.database, owner.companyId, deleteCompanyRows);

  expect((await browser.openPage()).status).toBe(404);
});
