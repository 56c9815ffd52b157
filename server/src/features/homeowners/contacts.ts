import type { Company } from '@domain/company/records';
import { DomainError } from '@domain/errors';
import { joinDetails } from '@domain/format';
import type { HomeownerContact } from '@domain/homeowners/records';
import { assertValid, checkEmail } from '@domain/validation';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Config } from '../../config';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob, sendSmsJob } from '../../jobs/messageJobs';
import { renderMail } from '../../views';

interface HomeownerMessage {
  subject: string;
  text: string;
  code?: string;
  link?: { label: string; url: string };
}

export function getHomeownerAppUrl(config: Config, companyId: string): string {
  return new URL(`/home/${companyId}/`, config.PUBLIC_URL).href;
}

/** Validates `recipient`, and returns the one spelling under which it is stored and looked up. */
export function normalizeContact({ method, recipient }: HomeownerContact): HomeownerContact {
  if (method === 'email') {
    assertValid({ recipient: checkEmail(recipient, { required: true }) });
    return { method, recipient: recipient.toLowerCase() };
  }
  const phoneNumber = parsePhoneNumberFromString(recipient, 'US');
  if (!phoneNumber?.isPossible()) {
    throw new DomainError('invalid_input', [{ field: 'recipient', code: 'invalid_phone' }]);
  }
  return { method, recipient: phoneNumber.number };
}

/** Queues a mail or a text under the name of `company`. */
export function enqueueHomeownerMessage(
  database: Database,
  company: Company,
  { method, recipient }: HomeownerContact,
  { text, ...content }: HomeownerMessage,
): Promise<void> {
  if (method === 'text') {
    const parts = [`${company.name}:`, text, content.code, content.link?.url];
    return enqueueJob(database, sendSmsJob, {
      to: recipient,
      text: parts.filter(Boolean).join(' '),
    });
  }
  const paragraphs = [text, joinDetails(company.name, company.phone)];
  return enqueueJob(database, sendMailJob, {
    ...renderMail({ ...content, to: recipient, paragraphs }),
    senderName: company.name,
  });
}
