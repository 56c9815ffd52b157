import { toCalendarDate } from '@domain/calendar';
import { formatFullDate, formatNumber, formatTenths, joinDetails } from '@domain/format';
import type { Actor } from '@domain/permissions';
import { evaluateModel, listFailedChecks, type PumpEvaluation } from '@domain/pumps/evaluation';
import type { ChosenModel } from '@domain/pumps/records';
import { drawKeyValues, drawNotice, drawParagraph } from '../../../pdf/blocks';
import { loadLetterhead } from '../../../pdf/letterhead';
import { renderPdf } from '../../../pdf/renderPdf';
import type { Pdf } from '../../../pdf/theme';
import { readSnapshot } from '../../../records/readSnapshot';
import type { Services } from '../../../services';
import { drawChecks } from './checks';
import { drawCurve } from './curve';
import { drawHead, drawInputs } from './inputs';
import { drawMaterials } from './materials';
import { findSubjectEntries, loadUsableModel, type ReportedSizing } from './reportRecords';

function drawPerformance(pdf: Pdf, run: ReportedSizing, chosenModel: ChosenModel): void {
  const { brand, model, hp, headFt, deliveredGpm } = chosenModel;
  drawParagraph(pdf, joinDetails(brand, model, `${formatNumber(hp)} hp`), 'name');
  drawKeyValues(
    pdf,
    [
      {
        label: 'Delivers',
        value: deliveredGpm === null ? 'Off its curve' : `${formatTenths(deliveredGpm)} gpm`,
      },
      { label: 'Flow needed', value: `${formatNumber(run.inputs.flowGpm)} gpm` },
      { label: 'Head needed', value: `${formatNumber(run.tdhFt, 0)} ft` },
      { label: 'Surplus', value: `+${formatNumber(headFt - run.tdhFt, 0)} ft` },
    ],
    { valueStyle: 'figure' },
  );
}

function drawWarning(pdf: Pdf, pump: PumpEvaluation): void {
  const failedCount = listFailedChecks(pump).length;
  if (failedCount > 0) {
    drawNotice(pdf, 'warning', `This pump fails ${failedCount} of the checks in this report.`);
  }
}

export async function renderSizingReport(
  services: Services,
  actor: Actor,
  run: ReportedSizing,
): Promise<Buffer> {
  const { chosenModel } = run;
  const letterhead = await loadLetterhead(services, actor.companyId);
  const subjectEntries = await readSnapshot(services, actor.companyId, findSubjectEntries(run));
  const model = chosenModel && (await loadUsableModel(services.database, actor, chosenModel.id));
  const pump = model && evaluateModel(model, run);
  const subtitle = formatFullDate(toCalendarDate(run.createdAt, letterhead.company.timeZone));

  return renderPdf({ letterhead, title: 'Pump sizing', subtitle }, pdf => {
    drawKeyValues(pdf, subjectEntries);
    if (chosenModel) {
      drawPerformance(pdf, run, chosenModel);
      if (pump) {
        drawWarning(pdf, pump);
        drawCurve(pdf, pump.model, run);
      } else {
        const note = 'These are the saved figures. The curve and the checks are not available.';
        drawParagraph(pdf, note, 'secondary');
      }
      drawMaterials(pdf, run, chosenModel);
    }
    if (pump) {
      drawChecks(pdf, pump, run);
    }
    drawHead(pdf, run);
    drawInputs(pdf, run);
  });
}
