import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { signIn, signUpMember, signUpOwner } from '../../server/test/faults/deploymentAccounts';
import { invoiceLines, test } from './fixtures';

const comparedPaths = {
  customer: '/customers',
  quote: '/quotes',
  invoice: '/invoices',
  payment: '/payments',
};

/** Runs the shell block under `heading` in docs/operations.md. */
async function runDocumentedCommands({ directory, environment }, heading) {
  const page = await readFile(path.join(__dirname, '../../docs/operations.md'), 'utf8');
  const [, commands] = /```sh\n([^`]+)```/.exec(page.split(`\n## ${heading}\n`)[1]);
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd: directory,
    env: { ...environment, BACKUP_DIRECTORY: directory },
  });
}

async function replaceStorage(deployment) {
  deployment.environment.DATABASE_URL = await deployment.createEmptyDatabase();
  deployment.environment.FILES_DIRECTORY = await mkdtemp(path.join(deployment.directory, 'files-'));
}

/** Adds a customer with a quote and a partly paid invoice. */
async function billCustomer(phone, name) {
  const customerId = phone.submit('createCustomer', { name });
  const siteId = phone.submit('createSite', { customerId, address: '4182 Quarry Ridge Rd' });
  phone.submit('createQuote', { customerId, siteId, lines: invoiceLines });
  const documentId = phone.submit('createInvoice', { customerId, lines: invoiceLines });
  phone.submit('recordPayment', { type: 'invoice', documentId, method: 'cash', cents: 10_000 });
  await phone.waitUntilSynced();
}

function listDocuments(phone) {
  return [...phone.list('quote'), ...phone.list('invoice')];
}

async function expectSameRecords(owner, phones) {
  for (const [type, listPath] of Object.entries(comparedPaths)) {
    const { items } = (await owner.api.get(listPath)).body;
    for (const phone of phones) {
      expect(phone.list(type).sort((first, second) => (first.id < second.id ? -1 : 1))).toEqual(
        items,
      );
    }
  }
}

test('after a restore, phones resend their work and converge, and no number is reused', async ({
  deployment,
  openPhone,
}) => {
  const lostProcess = await deployment.startProcess();
  const owner = await signUpOwner(deployment);
  const office = await signUpMember(deployment, owner, 'office');
  const ownerPhone = await openPhone(owner);
  const officePhone = await openPhone(office);
  const logoPath = `/files/${randomUUID()}`;
  await owner.api
    .put(logoPath)
    .attach('file', path.join(__dirname, '../files/logo.png'))
    .expect(204);
  await billCustomer(ownerPhone, 'Before the backup');
  await runDocumentedCommands(deployment, 'Backup');
  await billCustomer(ownerPhone, 'After the backup, by the owner');
  await billCustomer(officePhone, 'After the backup, by the office');
  const earlierDocuments = listDocuments(officePhone);
  await lostProcess.stop('SIGKILL');
  ownerPhone.submit('createCustomer', { name: 'During the outage' });

  await replaceStorage(deployment);
  await runDocumentedCommands(deployment, 'Restore');
  await deployment.startProcess();
  for (const phone of [ownerPhone, officePhone]) {
    phone.requestSync();
    await expect.poll(() => phone.getState().session.account).toBeNull();
  }
  await officePhone.signIn(await signIn(deployment, office));
  await billCustomer(officePhone, 'After the restore');
  const restoredOwner = await signIn(deployment, owner);
  await ownerPhone.signIn(restoredOwner);
  await officePhone.sync();

  await expectSameRecords(restoredOwner, [ownerPhone, officePhone]);
  expect(ownerPhone.list('customer')).toHaveLength(5);
  expect(ownerPhone.list('invoice').map(invoice => invoice.paidCents)).toEqual(
    Array(4).fill(10_000),
  );
  const reusedNumbers = listDocuments(ownerPhone).filter(({ id, number }) =>
    earlierDocuments.some(earlier => earlier.number === number && earlier.id !== id),
  );
  expect([earlierDocuments.length, reusedNumbers]).toEqual([6, []]);
  await restoredOwner.api.get(logoPath).expect(200);
});
