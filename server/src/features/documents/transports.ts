import type { Delivery } from '@domain/billing/records';
import type { Company } from '@domain/company/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { loadLetterhead } from '../../pdf/letterhead';
import type { Services } from '../../services';
import { getDocumentUrl, type DocumentLink } from '../payments/documentLinks';
import { sendContractorMail } from './contractorMail';
import type { DocumentMessage } from './documentMessages';
import type { DocumentRecords } from './documentRecords';
import { formatDocumentName, formatFileBaseName } from './documentText';
import { renderDocumentPdf } from './pdf';

/** A failure that no retry can fix. Its message is the `DeliveryFailureCode` that the delivery gets. */
export class UndeliverableError extends Error {}

export interface OutgoingDocument extends DocumentRecords {
  company: Company;
  recipient: string;
  message: DocumentMessage;
  subjectPrefix: string;
  link: DocumentLink;
}

/** An SMTP reply of 5xx is permanent, and one of 4xx asks for a later attempt. */
function isRecipientRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

async function sendByEmail(services: Services, outgoing: OutgoingDocument): Promise<void> {
  const { company, customer, document, message, link } = outgoing;
  const { hasPaymentDetails } = link;
  const url = await getDocumentUrl(services, link);
  const content = await renderDocumentPdf(services, company.id, link, { hasPaymentDetails });
  const letterhead = await loadLetterhead(services, company.id);
  const heading = outgoing.subjectPrefix + formatDocumentName(document);
  try {
    await sendContractorMail(services, letterhead, {
      to: outgoing.recipient,
      subject: `${heading} from ${company.name}`,
      heading,
      paragraphs: [`Hello ${customer.name},`, `${message.summary} A copy is attached.`],
      figure: message.figure,
      link: { label: message.linkLabel, url },
      pdf: { baseName: formatFileBaseName(document), content },
    });
  } catch (error) {
    throw isRecipientRefusal(error) ? new UndeliverableError('address_refused') : error;
  }
}

async function sendByText(services: Services, outgoing: OutgoingDocument): Promise<void> {
  const { link, message, recipient } = outgoing;
  if (!services.gateways.sms) {
    throw new UndeliverableError('sms_unavailable');
  }
  const phoneNumber = parsePhoneNumberFromString(recipient, 'US');
  if (!phoneNumber?.isPossible()) {
    throw new UndeliverableError('incomplete_phone');
  }
  const url = await getDocumentUrl(services, link);
  await services.gateways.sms.sendSms({
    to: phoneNumber.number,
    text: `${message.summary} ${message.linkLabel}: ${url}`,
  });
}

export const transports: Record<Delivery['method'], typeof sendByEmail> = {
  email: sendByEmail,
  text: sendByText,
};
