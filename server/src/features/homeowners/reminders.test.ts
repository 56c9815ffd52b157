import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCustomerWell, inviteCustomer } from '../../../test/homeowners';
import { createOwner } from '../../../test/members';
import { postRecord } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { changeAddOn } from '../plans/planChanges';
import { sendCheckupReminders } from './reminders';

const server = await startTestServer();
const noon = '2027-05-01T17:00:00.000Z';
const midnight = '2027-05-01T05:00:00.000Z';

async function createDueWell({ hasReminders = true } = {}) {
  const owner = await createOwner(server);
  const well = await createCustomerWell(owner);
  const email = `${randomUUID()}@example.com`;
  await owner.api.patch(`/customers/${well.customerId}`).send({ email }).expect(200);
  await owner.api
    .patch(`/wells/${well.id}/care`)
    .send({ intervalMonths: 12, dueDate: '2027-05-11' })
    .expect(200);
  if (hasReminders) {
    await owner.api.put('/company/checkup-reminders').send({ hasReminders }).expect(200);
  }
  return { owner, well, email };
}

async function collectMessages(recipient, now = noon) {
  await sendCheckupReminders(server.services, now);
  return server.readMessages(recipient);
}

test('reminders are off by default', async () => {
  const { email } = await createDueWell({ hasReminders: false });

  expect(await collectMessages(email)).toEqual([]);
});

test('a reminder is sent once per due date', async () => {
  const { owner, well, email } = await createDueWell();
  await collectMessages(email);
  await collectMessages(email);
  await owner.api.patch(`/wells/${well.id}/care`).send({ dueDate: '2027-05-20' }).expect(200);

  const messages = await collectMessages(email);

  expect(messages.map(({ text }) => /May \d+/.exec(text)[0])).toEqual(['May 11', 'May 20']);
});

test('a linked homeowner is reminded where they sign in', async () => {
  const { owner, well } = await createDueWell();
  await inviteCustomer(owner, well.customerId, '512 555 0177', 'text').expect(200);

  const messages = await collectMessages('+15125550177');

  expect(messages.at(-1).text).toContain('due for a checkup on May 11, 2027');
});

test('the reminder of an overdue checkup is in the past tense', async () => {
  const { email } = await createDueWell();

  const [message] = await collectMessages(email, '2027-06-01T17:00:00.000Z');

  expect(message.text).toContain('was due for a checkup on May 11, 2027');
});

test('no reminder is sent at night', async () => {
  const { email } = await createDueWell();

  expect(await collectMessages(email, midnight)).toEqual([]);
});

test('a booked checkup gets no reminder', async () => {
  const { owner, well, email } = await createDueWell();
  await postRecord(owner, '/checkup-jobs', { wellId: well.id, title: 'Well checkup' });

  expect(await collectMessages(email)).toEqual([]);
});

test('no reminder is sent without Connect', async () => {
  const { owner, email } = await createDueWell();
  await changeAddOn(server.services, owner, { addOn: 'connect', isEnabled: false });

  expect(await collectMessages(email)).toEqual([]);
});
