import { buffer } from 'node:stream/consumers';
import { DomainError } from '@domain/errors';
import { ZipArchive } from 'archiver';
import { z } from 'zod';
import { defineOperation, type FileContent, type Operation } from '../../http/operation';
import { dateSchema } from '../../http/schemas';
import { renderCsvFile, type Cell } from './csv';
import { listSales, loadPeriodBooks, sumCents, type PeriodBooks } from './periodBooks';
import { buildQuickBooksFiles } from './quickBooks';
import { buildInvoiceRows, buildPaymentRows, buildSalesTaxRows } from './reports';

const rangeSchema = z.strictObject({ from: dateSchema, to: dateSchema });
const reportSchema = z.enum(['invoices', 'payments', 'salesTax', 'quickBooks', 'quickBooksZip']);

function listQuickBooksFiles(books: PeriodBooks): Cell[][][] {
  return buildQuickBooksFiles(listSales(books), books.getCustomerName);
}

function toCsvContent(rows: Cell[][]): FileContent {
  return { contentType: 'text/csv', content: renderCsvFile(rows) };
}

const reportRenderers: Record<
  z.infer<typeof reportSchema>,
  (books: PeriodBooks) => FileContent | Promise<FileContent>
> = {
  invoices: books => toCsvContent(buildInvoiceRows(books)),
  payments: books => toCsvContent(buildPaymentRows(books)),
  salesTax: books => toCsvContent(buildSalesTaxRows(books)),
  quickBooks(books) {
    const files = listQuickBooksFiles(books);
    if (files.length > 1) {
      throw new DomainError('quickbooks_file_too_large');
    }
    return toCsvContent(files.flat());
  },
  async quickBooksZip(books) {
    const archive = new ZipArchive();
    listQuickBooksFiles(books).forEach((rows, index) =>
      archive.append(renderCsvFile(rows), { name: `quickbooks-invoices-${index + 1}.csv` }),
    );
    const [content] = await Promise.all([buffer(archive), archive.finalize()]);
    return { contentType: 'application/zip', content };
  },
};

export const exportOperations: Operation[] = [
  defineOperation({
    id: 'getAccountingExportSummary',
    summary: 'Get the totals of a date range, and the number of QuickBooks files that it needs',
    method: 'get',
    path: '/accounting/export-summary',
    access: 'accounting.manage',
    query: rangeSchema,
    response: z
      .object({
        invoicedCents: z.int(),
        receivedCents: z.int(),
        taxCents: z.int(),
        quickBooksFileCount: z.int(),
      })
      .meta({ id: 'AccountingExportSummary' }),
    async handle({ services: { database }, actor: { companyId }, query }) {
      const books = await loadPeriodBooks({ database, companyId }, query);
      const sales = listSales(books);
      return {
        invoicedCents: sumCents(sales, invoice => invoice.total),
        receivedCents: sumCents(books.movements, movement => movement.cents),
        taxCents: sumCents(sales, invoice => invoice.tax),
        quickBooksFileCount: listQuickBooksFiles(books).length,
      };
    },
  }),
  defineOperation({
    id: 'getAccountingExport',
    summary: 'Download one report of a date range as CSV, or the QuickBooks files as a ZIP',
    method: 'get',
    path: '/accounting/export',
    access: 'accounting.manage',
    query: rangeSchema.extend({ report: reportSchema }),
    response: 'file',
    handle: async ({ services: { database }, actor: { companyId }, query }) =>
      reportRenderers[query.report](await loadPeriodBooks({ database, companyId }, query)),
  }),
];
