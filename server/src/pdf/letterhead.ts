import type { Company } from '@domain/company/records';
import { joinDetails } from '@domain/format';
import { requireRecord } from '@domain/rule';
import sharp from 'sharp';
import { runRuleSteps } from '../records/companyWrite';
import type { Services } from '../services';
import { drawRule } from './blocks';
import { applyTextStyle, page, spacing, type Pdf } from './theme';

export interface Letterhead {
  company: Company;
  /** `null` without a logo, and while the phone that chose one has yet to upload it. */
  logo: { content: Buffer; contentType: string } | null;
}

const logoSize = 60;
const logoPixels = 300;
const titleWidth = 170;

async function loadLogo(
  { database, gateways }: Services,
  company: Company,
): Promise<Letterhead['logo']> {
  const file = await database
    .selectFrom('files')
    .select(['storageKey', 'contentType'])
    .where('companyId', '=', company.id)
    .where('id', '=', company.logoFileId)
    .executeTakeFirst();
  if (!file) {
    return null;
  }
  const original = await gateways.files.loadFile(file.storageKey);
  const content = await sharp(original)
    .resize(logoPixels, logoPixels, { fit: 'inside' })
    .toBuffer();
  return { content, contentType: file.contentType };
}

export async function loadLetterhead(services: Services, companyId: string): Promise<Letterhead> {
  const scope = { database: services.database, companyId };
  const company = await runRuleSteps(scope, requireRecord('company', companyId));
  return { company, logo: await loadLogo(services, company) };
}

export function drawLetterhead(
  pdf: Pdf,
  { company, logo }: Letterhead,
  { title, subtitle }: { title: string; subtitle: string },
): void {
  const titleLeft = page.right - titleWidth;
  const titleOptions = { width: titleWidth, align: 'right' } as const;
  applyTextStyle(pdf, 'title').text(title, titleLeft, page.top - 6, titleOptions);
  applyTextStyle(pdf, 'strong', 'muted').text(subtitle, titleOptions);
  const titleBottom = pdf.y;

  if (logo) {
    pdf.image(logo.content, page.left, page.top, { fit: [logoSize, logoSize] });
  }
  const left = page.left + (logo ? logoSize + spacing.medium : 0);
  const width = titleLeft - left - spacing.medium;
  const details = [
    company.address,
    joinDetails(company.phone, company.licenseNo && `License ${company.licenseNo}`),
    company.insurance && `Insurance: ${company.insurance}`,
  ];
  applyTextStyle(pdf, 'figure').text(company.name, left, page.top - 2, { width });
  applyTextStyle(pdf, 'secondary').text(details.filter(Boolean).join('\n'), { width });

  const bottom = Math.max(pdf.y, titleBottom, logo ? page.top + logoSize : 0) + spacing.medium;
  drawRule(pdf, bottom);
  pdf.y = bottom + spacing.large;
}
