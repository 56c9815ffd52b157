import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createInvoice, createQuote } from '../../../test/billing';
import { createHomeBrowser, createSignedInHomeowner } from '../../../test/homeowners';
import { createOwner } from '../../../test/members';
import { createImage, postRecord, uploadImage } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const owner = await createOwner(server);

function handOver(type, { id: documentId }) {
  return owner.api.post('/handovers').send({ type, documentId }).expect(204);
}

function createWellJob({ id: wellId, siteId }, fields) {
  return postRecord(owner, '/jobs', { wellId, siteId, title: 'Replace tank', ...fields });
}

test('no page shows notes, access notes or a job description', async () => {
  const { browser, well, customerId } = await createSignedInHomeowner(server, owner);
  await owner.api.patch(`/customers/${customerId}`).send({ notes: 'PRIVATE' }).expect(200);
  await owner.api.patch(`/sites/${well.siteId}`).send({ accessNotes: 'PRIVATE' }).expect(200);
  await owner.api.patch(`/wells/${well.id}`).send({ notes: 'PRIVATE' }).expect(200);
  await createWellJob(well, { description: 'PRIVATE', date: '2099-05-11' });
  const finishedJob = await createWellJob(well, { description: 'PRIVATE' });
  await postRecord(owner, '/job-notes', { jobId: finishedJob.id, text: 'PRIVATE' });
  await owner.api.post(`/jobs/${finishedJob.id}/complete`).expect(200);

  const pages = await Promise.all(['', 'history', `wells/${well.id}`].map(browser.openPage));

  for (const page of pages) {
    expect(page.text).toContain('Replace tank');
    expect(page.text).not.toContain('PRIVATE');
  }
});

test('the next visit is the earliest scheduled one, with its arrival window', async () => {
  const { browser, well } = await createSignedInHomeowner(server, owner);
  await createWellJob(well, { date: '2099-06-01' });
  await createWellJob(well, { date: '2099-05-11', arrivalStart: '09:00', arrivalEnd: '13:30' });

  const page = await browser.openPage();

  expect(page.text).toMatch(/May 11, 2099.*Arriving 9:00\sAM to 1:30\sPM/s);
});

test("only the customer's own sent quotes and invoices are linked", async () => {
  const { browser, well, customerId } = await createSignedInHomeowner(server, owner);
  const quoteFields = { customerId, siteId: well.siteId };
  await createInvoice(owner, { customerId });
  await createQuote(owner, quoteFields);
  await handOver('invoice', await createInvoice(owner));
  await handOver('invoice', await createInvoice(owner, { customerId }));
  await handOver('quote', await createQuote(owner, quoteFields));

  const page = await browser.openPage();

  expect(page.text.match(/(?<=href="https:\/\/wellhead.example\/)\w+/g)).toEqual(['pay', 'quote']);
});

test("another customer's well, request and photo are not found", async () => {
  const neighbor = await createSignedInHomeowner(server, owner);
  const photo = await createImage().jpeg().toBuffer();
  const requestPath = (await neighbor.browser.sendServiceRequest({}, [photo])).headers.location;
  const [photoPath] = /photos\/[\w-]+/.exec((await neighbor.browser.openPage(requestPath)).text);
  const paths = [`wells/${neighbor.well.id}`, requestPath, photoPath];
  const { browser } = await createSignedInHomeowner(server, owner);

  const ownPages = await Promise.all(paths.map(neighbor.browser.openPage));
  const otherPages = await Promise.all(paths.map(browser.openPage));

  expect(ownPages.map(page => page.status)).toEqual([200, 200, 200]);
  expect(otherPages.map(page => page.status)).toEqual([404, 404, 404]);
});

test("the manifest has the contractor's name, and icons made from the logo", async () => {
  const logoOwner = await createOwner(server);
  const logoFileId = await uploadImage(logoOwner);
  await logoOwner.api.patch('/company').send({ logoFileId }).expect(200);
  const browser = createHomeBrowser(server, logoOwner.companyId);

  const manifest = (await browser.openPage('manifest.webmanifest')).body;
  const icons = await Promise.all(manifest.icons.map(icon => browser.openPage(icon.src)));

  expect(manifest).toMatchObject({ name: 'Test Wells', display: 'standalone' });
  expect(icons.map(icon => icon.type)).toEqual(['image/png', 'image/png']);
});

test.each([randomUUID(), 'not-an-id'])('an unknown company is not found', async companyId => {
  expect((await createHomeBrowser(server, companyId).openPage()).status).toBe(404);
});
