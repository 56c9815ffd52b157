import type { Company } from '@domain/company/records';
import { joinDetails } from '@domain/format';
import { pdfContentType } from '../../pdf/renderPdf';
import type { Services } from '../../services';
import { renderMail } from '../../views';

interface ContractorMail {
  to: string;
  subject: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  pdf: { baseName: string; content: Buffer };
}

/** Sends from the server's address under the company's name. A reply goes to its owner. */
export async function sendContractorMail(
  { database, gateways }: Services,
  company: Company,
  { pdf, paragraphs, ...content }: ContractorMail,
): Promise<void> {
  const owner = await database
    .selectFrom('members')
    .select('email')
    .where('companyId', '=', company.id)
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .orderBy('email')
    .executeTakeFirst();
  const signature = joinDetails(
    company.name,
    company.phone,
    company.licenseNo && `License ${company.licenseNo}`,
  );
  await gateways.mail.sendMail({
    ...renderMail({ ...content, paragraphs: [...paragraphs, signature] }),
    senderName: company.name,
    replyTo: owner?.email,
    attachments: [
      { filename: `${pdf.baseName}.pdf`, contentType: pdfContentType, content: pdf.content },
    ],
  });
}
