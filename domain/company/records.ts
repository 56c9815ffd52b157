import { hasPermission, type Role } from '../permissions';
import type { VisibilityTable } from '../visibility';

export interface CompanyDetails {
  name: string;
  phone: string;
  address: string;
  taxId: string;
  licenseNo: string;
  /** The insurer and policy number, as printed on documents. */
  insurance: string;
  logoFileId: string | null;
  timeZone: string;
}

export interface QuoteDefaults {
  /** A percentage, such as 8.25. */
  taxRate: number;
  quoteTerms: string;
  quoteValidDays: number;
  /** The default warranty on installed equipment. 0 means none. */
  warrantyMonths: number;
}

export interface Plan {
  seats: number;
  mechanics: boolean;
  connect: boolean;
}

export interface Company extends CompanyDetails, QuoteDefaults {
  id: string;
  plan: Plan;
  /** False until the quote defaults have been reviewed and saved once. */
  hasQuoteDefaults: boolean;
}

export interface Member {
  id: string;
  name: string;
  email: string;
  phone: string;
  role: Role;
  active: boolean;
  crewId: string | null;
}

export interface PriceItem {
  id: string;
  name: string;
  unit: string;
  priceCents: number;
  taxable: boolean;
}

export interface CompanyRecords {
  company: Company;
  member: Member;
  priceItem: PriceItem;
}

export const companyVisibility: VisibilityTable<CompanyRecords> = {
  company: {
    permission: 'company.read',
    redact: (company, { role }) => ({
      ...company,
      taxId: hasPermission(role, 'company.edit') ? company.taxId : '',
      taxRate: hasPermission(role, 'prices.read') ? company.taxRate : 0,
    }),
  },
  member: {
    permission: 'company.read',
    redact: (member, { role, memberId }) =>
      member.id === memberId || hasPermission(role, 'team.read')
        ? member
        : { ...member, email: '', phone: '' },
  },
  priceItem: { permission: 'prices.read' },
};
