import { hasReceipt } from '@domain/billing/receipts';
import type { DocumentType } from '@domain/billing/records';
import { DomainError } from '@domain/errors';
import { hasPermission } from '@domain/permissions';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema } from '../../http/schemas';
import { loadLetterhead } from '../../pdf/letterhead';
import { pdfContentType } from '../../pdf/renderPdf';
import { readSnapshot } from '../../records/readSnapshot';
import { renderDocumentPdf } from './pdf';
import { findReceiptRecords, renderReceiptPdf } from './receiptPdf';
import { sizingReportOperations } from './sizingReport/routes';

function defineDocumentDownload(id: string, type: DocumentType): Operation {
  return defineOperation({
    id,
    summary: `Download one ${type} as a PDF. Its payments are listed for roles that may read them.`,
    method: 'get',
    path: `/${type}s/{id}/pdf`,
    access: 'documents.edit',
    params: idParamsSchema,
    response: 'file',
    async handle({ services, actor, params }) {
      const content = await renderDocumentPdf(
        services,
        actor.companyId,
        { type, documentId: params.id },
        { hasPaymentDetails: hasPermission(actor.role, 'payments.manage') },
      );
      return { contentType: pdfContentType, content };
    },
  });
}

export const documentFileOperations: Operation[] = [
  defineDocumentDownload('downloadQuotePdf', 'quote'),
  defineDocumentDownload('downloadInvoicePdf', 'invoice'),
  defineOperation({
    id: 'downloadReceiptPdf',
    summary: 'Download the receipt of a payment as a PDF. Only money that has arrived has one.',
    method: 'get',
    path: '/payments/{id}/receipt',
    access: 'payments.manage',
    params: idParamsSchema,
    response: 'file',
    async handle({ services, actor: { companyId }, params }) {
      const records = await readSnapshot(services, companyId, findReceiptRecords(params.id));
      if (!hasReceipt(records.payment)) {
        throw new DomainError('not_found');
      }
      const content = await renderReceiptPdf(await loadLetterhead(services, companyId), records);
      return { contentType: pdfContentType, content };
    },
  }),
  ...sizingReportOperations,
];
