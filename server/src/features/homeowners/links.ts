import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/errors';
import type { HomeownerContact, HomeownerLink } from '@domain/homeowners/records';
import { requireConnectedCompany } from '@domain/homeowners/rules';
import { deleteRecord, putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { consumeAttempt } from '../auth/attemptLimits';
import { enqueueHomeownerMessage, getHomeownerAppUrl, normalizeContact } from './contacts';

/** The foreign keys delete the link's sessions and codes with it. */
async function deleteLink(write: CompanyWrite, customerId: string): Promise<void> {
  const links = await loadRecords(write, 'homeownerLink', 'customerId', customerId);
  await write.saveChanges(links.map(link => deleteRecord('homeownerLink', link.id)));
}

async function saveLink(
  write: CompanyWrite,
  customerId: string,
  contact: HomeownerContact,
): Promise<HomeownerLink> {
  const [existingLink] = await loadRecords(write, 'homeownerLink', 'recipient', contact.recipient);
  if (!existingLink) {
    await deleteLink(write, customerId);
  } else if (existingLink.customerId !== customerId) {
    throw new DomainError('invalid_input', [
      { field: 'recipient', code: 'linked_to_other_customer' },
    ]);
  }
  const link = {
    ...(existingLink ?? { id: randomUUID(), customerId, ...contact, linkedAt: null }),
    invitedAt: new Date().toISOString(),
  };
  await write.saveChanges([putRecord('homeownerLink', link)]);
  return link;
}

/** The invite holds no secret, so a forwarded one opens nothing. */
export async function inviteHomeowner(
  services: Services,
  companyId: string,
  customerId: string,
  typedContact: HomeownerContact,
): Promise<HomeownerLink> {
  const contact = normalizeContact(typedContact);
  if (contact.method === 'text' && !services.gateways.sms) {
    throw new DomainError('sms_unavailable');
  }
  await consumeAttempt(services, 'invite', `homeowner:${companyId}`);
  return runCompanyWrite(services.database, companyId, async write => {
    const company = await runRuleSteps(write, requireConnectedCompany(companyId));
    await runRuleSteps(write, requireRecord('customer', customerId));
    const link = await saveLink(write, customerId, contact);
    const contactName = contact.method === 'email' ? 'email address' : 'phone number';
    await enqueueHomeownerMessage(write.database, company, contact, {
      subject: `Follow your well’s care with ${company.name}`,
      text: `See your well's history and request service in our free app. Sign in with this ${contactName}.`,
      link: { label: 'Open the app', url: getHomeownerAppUrl(services.config, companyId) },
    });
    return link;
  });
}

/** Works without the Connect add-on, because access must always be revocable. */
export function unlinkHomeowner(
  { database }: Services,
  companyId: string,
  customerId: string,
): Promise<void> {
  return runCompanyWrite(database, companyId, async write => {
    await runRuleSteps(write, requireRecord('customer', customerId));
    await deleteLink(write, customerId);
  });
}
