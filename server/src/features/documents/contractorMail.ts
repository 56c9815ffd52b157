import { joinDetails } from '@domain/format';
import type { Letterhead } from '../../pdf/letterhead';
import { pdfContentType } from '../../pdf/renderPdf';
import type { Services } from '../../services';
import { renderMail, type MailContent } from '../../views';

interface ContractorMail extends Omit<MailContent, 'sender'> {
  pdf: { baseName: string; content: Buffer };
}

const logoContentId = 'logo@wellhead';

/** Sends from the server's address under the company's name and logo. A reply goes to its owner. */
export async function sendContractorMail(
  { database, gateways }: Services,
  { company, logo }: Letterhead,
  { pdf, ...content }: ContractorMail,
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
  const sender = { name: company.name, logoUrl: logo && `cid:${logoContentId}`, signature };
  await gateways.mail.sendMail({
    ...renderMail({ ...content, sender }),
    senderName: company.name,
    replyTo: owner?.email,
    attachments: [
      { filename: `${pdf.baseName}.pdf`, contentType: pdfContentType, content: pdf.content },
      ...(logo ? [{ ...logo, filename: 'logo', cid: logoContentId }] : []),
    ],
  });
}
