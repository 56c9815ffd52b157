import { recordFormerTaxRate } from '../billing/settingsRules';
import { isTimeZone } from '../calendar';
import { putRecord } from '../records';
import { requireRecord, type Rule } from '../rule';
import { assertValid, checkNumber, checkPhone, checkText, maxLengths } from '../validation';
import type { Company, CompanyDetails, QuoteDefaults } from './records';

function validateCompany(company: Company): void {
  assertValid({
    name: checkText(company.name, { required: true, maxLength: maxLengths.name }),
    phone: checkPhone(company.phone),
    address: checkText(company.address, { maxLength: maxLengths.address }),
    taxId: checkText(company.taxId, { maxLength: maxLengths.name }),
    licenseNo: checkText(company.licenseNo, { maxLength: maxLengths.name }),
    insurance: checkText(company.insurance, { maxLength: maxLengths.name }),
    timeZone: isTimeZone(company.timeZone) ? null : { code: 'invalid_time_zone' },
    taxRate: checkNumber(company.taxRate, { required: true, min: 0, max: 100, decimalPlaces: 3 }),
    quoteTerms: checkText(company.quoteTerms, { maxLength: maxLengths.notes }),
    quoteValidDays: checkNumber(company.quoteValidDays, {
      required: true,
      min: 1,
      max: 365,
      decimalPlaces: 0,
    }),
    warrantyMonths: checkNumber(company.warrantyMonths, {
      required: true,
      min: 0,
      max: 240,
      decimalPlaces: 0,
    }),
  });
}

export function buildNewCompany(input: Pick<Company, 'id' | 'name' | 'timeZone'>): Company {
  const company: Company = {
    ...input,
    phone: '',
    address: '',
    taxId: '',
    licenseNo: '',
    insurance: '',
    logoFileId: null,
    taxRate: 0,
    quoteTerms: '',
    quoteValidDays: 30,
    warrantyMonths: 12,
    hasQuoteDefaults: false,
    plan: { seats: 3, mechanics: false, connect: true },
  };
  validateCompany(company);
  return company;
}

const updateCompany: Rule<Partial<CompanyDetails>> = {
  permission: 'company.edit',
  *apply(patch, { companyId }) {
    const company = { ...(yield* requireRecord('company', companyId)), ...patch };
    validateCompany(company);
    return [putRecord('company', company)];
  },
};

const updateQuoteDefaults: Rule<Partial<QuoteDefaults>> = {
  permission: 'prices.edit',
  *apply(patch, { companyId }) {
    const current = yield* requireRecord('company', companyId);
    const company = { ...current, ...patch, hasQuoteDefaults: true };
    validateCompany(company);
    const isRateChanged = company.taxRate !== current.taxRate;
    return [
      putRecord('company', company),
      ...(isRateChanged ? [yield* recordFormerTaxRate(companyId, current.taxRate)] : []),
    ];
  },
};

export const companyRules = { updateCompany, updateQuoteDefaults };
