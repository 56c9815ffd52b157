import { expect, test } from 'vitest';
import { createMember, createOwner } from '../../../../test/members';
import { pullPage } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';
import { createSignedInBrowser } from '../../../../test/webBrowser';
import { changeSeats } from '../planChanges';

const server = await startTestServer();

async function signInOwner() {
  const owner = await createOwner(server);
  return { owner, browser: createSignedInBrowser(server, owner) };
}

async function pullRecords(member, type) {
  const { changes } = await pullPage(member);
  return changes.flatMap(change => (change.type === type && change.record) || []);
}

async function pullPlan(member) {
  return (await pullRecords(member, 'company'))[0].plan;
}

test('new seats reach the phone at once', async () => {
  const { owner, browser } = await signInOwner();

  await browser.submitForm('/web/seats', { seats: '8' });

  expect((await pullPlan(owner)).seats).toBe(8);
});

test.each([
  ['1', 'Your team uses 2 seats'],
  ['2.5', 'Enter a whole number'],
  ['many', 'Enter a number'],
  ['', 'Enter 1 or more'],
  ['501', 'Enter 500 or less'],
])('"%s" seats for two members is refused with "%s"', async (seats, expectedMessage) => {
  const { owner, browser } = await signInOwner();
  await createMember(server, owner, 'tech');

  const page = await browser.submitForm('/web/seats', { seats });

  expect(page.text).toContain(expectedMessage);
  expect((await pullPlan(owner)).seats).toBe(3);
});

test('an add-on changes only itself', async () => {
  const { owner, browser } = await signInOwner();

  await browser.submitForm('/web/add-ons', { addOn: 'mechanics', isEnabled: 'true' });

  expect(await pullPlan(owner)).toEqual({ seats: 3, mechanics: true, connect: true });
});

test("a form with another session's CSRF token changes nothing", async () => {
  const { owner, browser } = await signInOwner();
  const csrfToken = await (await signInOwner()).browser.readCsrfToken();

  const page = await browser.submitForm('/web/seats', { seats: '8', csrfToken });

  expect(page.status).toBe(403);
  expect((await pullPlan(owner)).seats).toBe(3);
});

test("an assigned brand replaces the member's own choice", async () => {
  const { owner, browser } = await signInOwner();
  const technician = await createMember(server, owner, 'tech');
  await technician.api.put('/plan-brand').send({ brand: 'Grundfos' }).expect(200);

  await browser.submitForm('/web/brands', { memberId: technician.memberId, brand: 'Pedrollo' });

  expect(await pullRecords(technician, 'brandUnlock')).toMatchObject([{ brand: 'Pedrollo' }]);
});

test('clearing a brand lets the member choose again', async () => {
  const { owner, browser } = await signInOwner();
  await owner.api.put('/plan-brand').send({ brand: 'Grundfos' }).expect(200);

  await browser.submitForm('/web/brands', { memberId: owner.memberId, brand: '' });

  expect((await owner.api.put('/plan-brand').send({ brand: 'Pedrollo' })).status).toBe(200);
});

test("a brand cannot be assigned to another company's member", async () => {
  const { browser } = await signInOwner();
  const { memberId } = await createOwner(server);

  const page = await browser.submitForm('/web/brands', { memberId, brand: 'Grundfos' });

  expect(page.status).toBe(404);
});

test('a form that is sent twice is in the history once', async () => {
  const { browser } = await signInOwner();
  await browser.submitForm('/web/add-ons', { addOn: 'connect', isEnabled: 'false' });
  await browser.submitForm('/web/add-ons', { addOn: 'connect', isEnabled: 'false' });

  const page = await browser.openPage('/web/history');

  expect(page.text.match(/Connect turned off/g)).toHaveLength(1);
});

test("the history omits another company's changes", async () => {
  await changeSeats(server.services, await createOwner(server), 9);
  const { browser } = await signInOwner();

  const page = await browser.openPage('/web/history');

  expect(page.text).toContain('No changes yet');
});

test('the 51st change is on the second page of the history', async () => {
  const { owner, browser } = await signInOwner();
  for (let seats = 4; seats <= 54; seats += 1) {
    await changeSeats(server.services, owner, seats);
  }
  const firstPage = await browser.openPage('/web/history');

  const secondPage = await browser.openPage(/\/web\/history\?before=\d+/.exec(firstPage.text)[0]);

  expect(secondPage.text.match(/Seats changed[^<]*/g)).toEqual(['Seats changed from 3 to 4']);
});

test('the operator is mailed each change', async () => {
  const { owner, browser } = await signInOwner();

  await browser.submitForm('/web/seats', { seats: '5' });

  const messages = await server.readMessages('operator@wellhead.example');
  const message = messages.find(({ text }) => text.includes(owner.companyId));
  expect(message.text).toContain('Seats changed from 3 to 5, by Sam Tester');
});

test("a company's name is shown as text", async () => {
  const { owner, browser } = await signInOwner();
  await owner.api.patch('/company').send({ name: '<b>Wells</b>' }).expect(200);

  const page = await browser.openPage('/web');

  expect(page.text).toContain('&lt;b&gt;Wells&lt;/b&gt;');
});
