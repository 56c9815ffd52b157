import { expect, test } from 'vitest';
import { createInvoice, recordCash } from '../../../test/billing';
import { createEmailAddress, recordPendingTransfer } from '../../../test/documents';
import { createOwner } from '../../../test/members';
import { readPdfPages } from '../../../test/pdfText';
import { createCustomer } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { enqueueReceiptMail } from './receipts';

const server = await startTestServer();
const owner = await createOwner(server);
const { companyId } = owner;

test("a receipt goes to the customer's address with its PDF", async () => {
  const customer = await createCustomer(owner, { email: createEmailAddress() });
  const invoice = await createInvoice(owner, { customerId: customer.id });
  const paymentId = await recordCash(owner, invoice, 2_500);

  await enqueueReceiptMail(server.database, { companyId, paymentId });

  const [mail] = await server.readMessages(customer.email);
  expect(mail.text).toContain('We received your payment of $25.00');
  expect(readPdfPages(mail.attachments[0].content)[0]).toContain('Amount paid\n$25.00');
});

test("a given recipient replaces the customer's address", async () => {
  const recipient = createEmailAddress();
  const paymentId = await recordCash(owner, await createInvoice(owner), 2_500);

  await enqueueReceiptMail(server.database, { companyId, paymentId, recipient });

  expect(await server.readMessages(recipient)).toHaveLength(1);
});

test('no receipt is mailed for a pending bank transfer', async () => {
  const recipient = createEmailAddress();
  const paymentId = await recordPendingTransfer(server, owner, await createInvoice(owner), 2_500);

  await enqueueReceiptMail(server.database, { companyId, paymentId, recipient });

  expect(await server.readMessages(recipient)).toEqual([]);
});
