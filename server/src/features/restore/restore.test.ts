import { expect, test } from 'vitest';
import { buildDelivery, createInvoice, createQuote } from '../../../test/billing';
import { createSignedInHomeowner } from '../../../test/homeowners';
import { startKiosk } from '../../../test/kiosk';
import { createMember, createOwner, createUser } from '../../../test/members';
import { attachSandbox, createIssuedInvoice, loadRecord } from '../../../test/payments';
import { postRecord } from '../../../test/records';
import { pullPage } from '../../../test/sync';
import { acceptInvite, sendInvite } from '../../../test/team';
import { startTestServer } from '../../../test/testServer';
import { createSession } from '../auth/sessions';
import { finishRestore } from './restoreSteps';

const server = await startTestServer();
const sandbox = await attachSandbox(server);

async function signInAgain(member) {
  const token = await createSession(server.database, member.userId, 'Test phone');
  return { ...member, api: server.createClient(token) };
}

test('quote and invoice numbers skip ahead, also in a company that had issued none', async () => {
  const owner = await createOwner(server);
  await createInvoice(owner);

  await finishRestore(server.services, 1000);

  const signedInOwner = await signInAgain(owner);
  expect((await createInvoice(signedInOwner)).number).toBe('INV-1002');
  expect((await createQuote(signedInOwner)).number).toBe('Q-1001');
});

test("a member's session, a kiosk, a homeowner's session and an invite code are revoked", async () => {
  const owner = await createOwner(server);
  const kiosk = await startKiosk(server, owner);
  const homeowner = await createSignedInHomeowner(server, owner);
  const invite = await sendInvite(server, owner);

  await finishRestore(server.services, 1);

  expect((await owner.api.get('/sync')).body.code).toBe('unauthenticated');
  expect((await kiosk.api.post('/kiosk/sync').send({ events: [] })).body.code).toBe(
    'kiosk_revoked',
  );
  expect((await homeowner.browser.openPage()).headers.location).toMatch(/sign-in$/);
  expect((await acceptInvite(await createUser(server), invite.code)).clientError).toBe(true);
});

test('a phone whose cursor is older than the backup is also told to resend', async () => {
  const owner = await createOwner(server);
  const { cursor } = await pullPage(owner);

  await finishRestore(server.services, 1);

  expect((await pullPage(await signInAgain(owner), cursor)).reset).toBe(true);
});

test('a delivery that was queued in the backup is shown as failed, and is not sent again', async () => {
  const owner = await sandbox.connect(await createOwner(server));
  const delivery = await postRecord(
    owner,
    '/deliveries',
    buildDelivery(await createInvoice(owner)),
  );

  await finishRestore(server.services, 1);

  expect(await server.readMessages(delivery.recipient)).toEqual([]);
  expect((await loadRecord(await signInAgain(owner), `/deliveries/${delivery.id}`)).status).toBe(
    'failed',
  );
});

test('a payment taken after the backup is recorded, with no second receipt', async () => {
  const owner = await sandbox.connect(await createOwner(server));
  const invoice = await createIssuedInvoice(owner);
  await sandbox.charge(owner, invoice, { receiptEmail: 'payer@example.com' });

  await finishRestore(server.services, 1);

  expect((await loadRecord(await signInAgain(owner), `/invoices/${invoice.id}`)).status).toBe(
    'paid',
  );
  expect(await server.readMessages('payer@example.com')).toEqual([]);
});

test('without the payment gateway it finishes, and names the company that is not reconciled', async () => {
  const owner = await sandbox.connect(await createOwner(server));
  const gateways = { ...server.services.gateways, payments: null };

  const summary = await finishRestore({ ...server.services, gateways }, 1);

  expect(summary.unreconciledCompanyIds).toContain(owner.companyId);
});

test('every member is asked to sign in, and only an owner to review who has access', async () => {
  const owner = await createOwner(server);
  const technician = await createMember(server, owner, 'tech');

  await finishRestore(server.services, 1);

  const [ownerMail] = await server.readMessages(owner.email);
  const [technicianMail] = await server.readMessages(technician.email);
  expect(ownerMail.text).toMatch(/can sign in to your company: Sam Tester, Sam Tester\./);
  expect(technicianMail.text).toMatch(/Open the app and sign in/);
  expect(technicianMail.text).not.toMatch(/your company/);
});
