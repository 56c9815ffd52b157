import { filterDocuments, selectDirectoryForQuery } from '../../store/billing/documentList';
import { createBillingCompany } from '../../test/billing';

/** The numbers that `query` finds among INV-0001 for Dana Whitfield and INV-0002 for Ingrid Olsen. */
function searchInvoices(query) {
  const company = createBillingCompany();
  company.issueInvoice(10_000);
  company.issueInvoice(10_000, {
    customerId: company.create('createCustomer', { name: 'Ingrid Olsen' }),
  });
  const directory = selectDirectoryForQuery({ replica: { tables: company.getTables() } }, query);
  const context = { directory, today: '2027-01-11' };
  const matches = filterDocuments(company.list('invoice'), { status: 'all', query }, context);
  return matches.map(invoice => invoice.number);
}

test.each(['INV-0002', 'inv 2', 'inv2', '#0002'])('%s finds an invoice by its number', query => {
  expect(searchInvoices(query)).toEqual(['INV-0002']);
});

test('a quote number finds no invoice', () => {
  expect(searchInvoices('Q-0002')).toEqual([]);
});

test('the start of a name is not taken for the start of every invoice number', () => {
  expect(searchInvoices('in')).toEqual(['INV-0002']);
});

test('a house number finds the invoices of its customer', () => {
  expect(searchInvoices('4182')).toEqual(['INV-0001']);
});
