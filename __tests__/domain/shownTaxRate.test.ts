import { buildLine, createBillingCompany } from '../../test/billing';

const lines = [buildLine(10_000, { taxable: true })];

describe.each([
  { type: 'quote', createType: 'createQuote', updateType: 'updateQuote' },
  { type: 'invoice', createType: 'createInvoice', updateType: 'updateInvoice' },
])('a draft $type', ({ type, createType, updateType }) => {
  let company;
  beforeEach(() => {
    company = createBillingCompany();
  });

  function createDraft(fields = {}) {
    const { customerId, siteId } = company;
    return company.create(createType, { customerId, siteId, lines, ...fields });
  }

  test('created offline keeps the rate that it showed, after two rate changes', () => {
    company.apply('updateQuoteDefaults', { taxRate: 85 });
    company.apply('updateQuoteDefaults', { taxRate: 8.5 });

    const id = createDraft({ shownTaxRate: 8 });

    expect(company.get(type, id)).toMatchObject({ taxRate: 8, total: 10_800 });
  });

  test('edited offline keeps the rate that it showed', () => {
    const id = createDraft();
    company.apply('updateQuoteDefaults', { taxRate: 9 });

    company.apply(updateType, { id, notes: 'Gate code 1234', shownTaxRate: 8 });

    expect(company.get(type, id).total).toBe(10_800);
  });

  test('does not take a rate that the company has never had', () => {
    const id = createDraft({ shownTaxRate: 2 });

    expect(company.get(type, id).taxRate).toBe(8);
  });
});
