import { DomainError } from '@domain/errors';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema } from '../../http/schemas';
import { loadLetterhead } from '../../pdf/letterhead';
import { pdfContentType } from '../../pdf/renderPdf';
import { readSnapshot } from '../../records/readSnapshot';
import { flowTestOperations } from './flowTestRoutes';
import { readingOperations } from './readingRoutes';
import { findReportRecords, renderFlowTestReport } from './report';

export const wellTestOperations: Operation[] = [
  ...readingOperations,
  ...flowTestOperations,
  defineOperation({
    id: 'downloadFlowTestPdf',
    summary: 'Download the report of a finished flow test as a PDF',
    method: 'get',
    path: '/flow-tests/{id}/pdf',
    access: 'customers.read',
    params: idParamsSchema,
    response: 'file',
    async handle({ services, actor: { companyId }, params }) {
      const records = await readSnapshot(services, companyId, findReportRecords(params.id));
      if (records.test.finishedAt === null) {
        throw new DomainError('flow_test_not_finished');
      }
      const content = await renderFlowTestReport(
        await loadLetterhead(services, companyId),
        records,
      );
      return { contentType: pdfContentType, content };
    },
  }),
];
