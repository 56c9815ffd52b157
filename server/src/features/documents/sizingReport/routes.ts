import type { Actor } from '@domain/permissions';
import { calculateDesignTdh, checkDesign } from '@domain/pumps/design';
import { assertValid } from '@domain/validation';
import type { z } from 'zod';
import { defineOperation, type Operation } from '../../../http/operation';
import { idParamsSchema } from '../../../http/schemas';
import { pdfContentType } from '../../../pdf/renderPdf';
import { loadVisibleRecord } from '../../../records/readOperations';
import { sizingRunInputSchema } from '../../pumps/schemas';
import { renderSizingReport } from './pdf';
import type { ReportedSizing } from './reportRecords';

const unsavedSizingSchema = sizingRunInputSchema.omit({ id: true }).required();

function buildReportedSizing(
  sizing: z.infer<typeof unsavedSizingSchema>,
  { memberId }: Actor,
): ReportedSizing {
  assertValid(checkDesign(sizing));
  const { tdhFt } = calculateDesignTdh(sizing);
  assertValid({ pipeIdIn: Number.isFinite(tdhFt) ? null : { code: 'invalid' } });
  return { ...sizing, tdhFt, memberId, createdAt: new Date().toISOString() };
}

export const sizingReportOperations: Operation[] = [
  defineOperation({
    id: 'downloadSizingRunPdf',
    summary: "Download a saved sizing's report. A locked brand's curve and checks are left out.",
    method: 'get',
    path: '/sizing-runs/{id}/pdf',
    access: 'sizing.read',
    params: idParamsSchema,
    response: 'file',
    async handle({ services, actor, params }) {
      const run = await loadVisibleRecord(services.database, actor, 'sizingRun', params.id);
      return {
        contentType: pdfContentType,
        content: await renderSizingReport(services, actor, run),
      };
    },
  }),
  defineOperation({
    id: 'downloadUnsavedSizingPdf',
    summary: 'Download the report of a sizing that is not saved. Stores nothing.',
    method: 'post',
    path: '/sizing-report',
    access: 'sizing.read',
    body: unsavedSizingSchema,
    response: 'file',
    async handle({ services, actor, body }) {
      const run = buildReportedSizing(body, actor);
      return {
        contentType: pdfContentType,
        content: await renderSizingReport(services, actor, run),
      };
    },
  }),
];
