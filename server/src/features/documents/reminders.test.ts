import { addDays } from '@domain/calendar';
import { expect, test } from 'vitest';
import { buildDelivery, createInvoice, markPaymentsReady, recordCash } from '../../../test/billing';
import { createEmailAddress, recordPendingTransfer } from '../../../test/documents';
import { createOwner } from '../../../test/members';
import { createCustomer, postRecord } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { queueOverdueReminders } from './reminders';

const server = await startTestServer();
const today = new Date().toISOString().slice(0, 10);
/** 11 or noon in America/Chicago. */
const daytime = '17:00';

/** An invoice that is past its due date, and that the customer is handed today. */
async function createOverdueInvoice({ hasOverdueReminders = true } = {}) {
  const owner = await createOwner(server);
  await markPaymentsReady(server, owner);
  if (hasOverdueReminders) {
    await owner.api.patch('/billing-settings').send({ hasOverdueReminders }).expect(200);
  }
  const { id: customerId, email } = await createCustomer(owner, { email: createEmailAddress() });
  const dueDate = addDays(today, -5);
  const invoice = await createInvoice(owner, { customerId, issueDate: dueDate, dueDate });
  await owner.api.post('/handovers').send({ type: 'invoice', documentId: invoice.id }).expect(204);
  return { owner, invoice, email };
}

async function runOnDays(dayOffsets, utcTime = daytime) {
  for (const dayOffset of dayOffsets) {
    await queueOverdueReminders(server.database, `${addDays(today, dayOffset)}T${utcTime}:00.000Z`);
  }
}

test('reminders are off by default', async () => {
  const { email } = await createOverdueInvoice({ hasOverdueReminders: false });

  await runOnDays([10]);

  expect(await server.readMessages(email)).toEqual([]);
});

test('two runs on one day send one reminder', async () => {
  const { email } = await createOverdueInvoice();

  await Promise.all([runOnDays([10]), runOnDays([10])]);

  expect(await server.readMessages(email)).toMatchObject([
    { subject: 'Reminder: Invoice INV-0001 from Test Wells' },
  ]);
});

test('a reminder waits 7 days after the previous one', async () => {
  const { email } = await createOverdueInvoice();

  await runOnDays([10, 16]);

  expect(await server.readMessages(email)).toHaveLength(1);
});

test('an invoice gets at most three reminders', async () => {
  const { email } = await createOverdueInvoice();

  await runOnDays([10, 17, 24, 31]);

  expect(await server.readMessages(email)).toHaveLength(3);
});

test.each([
  { reason: 'within 7 days of its sending', dayOffset: 3, utcTime: daytime },
  { reason: 'more than 90 days after its due date', dayOffset: 86, utcTime: daytime },
  { reason: "at night in the company's time zone", dayOffset: 10, utcTime: '09:00' },
])('an invoice gets no reminder $reason', async ({ dayOffset, utcTime }) => {
  const { email } = await createOverdueInvoice();

  await runOnDays([dayOffset], utcTime);

  expect(await server.readMessages(email)).toEqual([]);
});

test('a paid invoice gets no reminder', async () => {
  const { owner, invoice, email } = await createOverdueInvoice();
  await recordCash(owner, invoice, invoice.total);

  await runOnDays([10]);

  expect(await server.readMessages(email)).toEqual([]);
});

test('an invoice that a pending transfer covers gets no reminder', async () => {
  const { owner, invoice, email } = await createOverdueInvoice();
  await recordPendingTransfer(server, owner, invoice, invoice.total);

  await runOnDays([10]);

  expect(await server.readMessages(email)).toEqual([]);
});

test('a reminder goes where the invoice last arrived', async () => {
  const { owner, invoice } = await createOverdueInvoice();
  const text = { method: 'text', recipient: '+15125550142' };
  await postRecord(owner, '/deliveries', { ...buildDelivery(invoice), ...text });
  await server.readMessages(text.recipient);

  await runOnDays([10]);

  const [, reminder] = await server.readMessages(text.recipient);
  expect(reminder.text).toContain('would like to remind you that $100.00');
});
