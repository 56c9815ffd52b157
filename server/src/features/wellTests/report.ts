import { toCalendarDate } from '@domain/calendar';
import type { Customer, Site, Well } from '@domain/customers/records';
import { formatFullDate, formatNumber, joinDetails } from '@domain/format';
import { findRecords, requireRecord, type RuleSteps } from '@domain/rule';
import { layOutDrawdownChart } from '@domain/wellTests/charts';
import { calculateFlowTestResults, roundSpecificCapacity } from '@domain/wellTests/flowTestResults';
import type { FlowMeasurement, FlowTest } from '@domain/wellTests/records';
import { drawHeading, drawKeyValues, drawParagraph, drawTextSection } from '../../pdf/blocks';
import type { Letterhead } from '../../pdf/letterhead';
import { drawLineChart } from '../../pdf/lineChart';
import { renderPdf } from '../../pdf/renderPdf';
import { page, type Pdf } from '../../pdf/theme';
import { drawMeasurementTables } from './measurementTables';

interface ReportRecords {
  test: FlowTest;
  measurements: readonly FlowMeasurement[];
  well: Well;
  site: Site;
  customer: Customer;
  testerName: string;
}

const lineStyles = {
  pumping: { label: 'Pumping', color: 'primary', isDashed: false },
  recovery: { label: 'Recovery', color: 'warning', isDashed: true },
} as const;

const methodText =
  'Levels are feet below the ground. Drawdown is the fall from the static level to the last level ' +
  'measured while pumping. Average flow is weighted by time, and specific capacity is the average ' +
  'flow per foot of drawdown. The results describe the well on the day of the test. They do not ' +
  'guarantee its future yield, and say nothing about water quality.';

export function* findReportRecords(flowTestId: string): RuleSteps<ReportRecords> {
  const test = yield* requireRecord('flowTest', flowTestId);
  const well = yield* requireRecord('well', test.wellId);
  const site = yield* requireRecord('site', well.siteId);
  return {
    test,
    well,
    site,
    customer: yield* requireRecord('customer', site.customerId),
    measurements: yield* findRecords('flowMeasurement', 'flowTestId', flowTestId),
    testerName: (yield* requireRecord('member', test.testedById)).name,
  };
}

/** Blank for `null`, which `drawKeyValues` leaves out. */
function formatQuantity(value: number | null, unit: string, decimalPlaces = 3): string {
  return value === null ? '' : `${formatNumber(value, decimalPlaces)} ${unit}`;
}

function drawProperty(pdf: Pdf, { well, site, customer, testerName }: ReportRecords): void {
  const wellFacts = joinDetails(
    well.depthFt !== null && `${formatQuantity(well.depthFt, 'ft')} deep`,
    well.casingIn !== null && `${formatQuantity(well.casingIn, 'in')} casing`,
    well.drilledYear !== null && `drilled ${well.drilledYear}`,
  );
  drawKeyValues(
    pdf,
    [
      { label: 'Prepared for', value: customer.name },
      { label: 'Property', value: site.address },
      { label: 'Well', value: `${well.name}\n${wellFacts}`.trim() },
      { label: 'Tested by', value: testerName },
    ],
    { columnCount: 2 },
  );
}

function drawResults(pdf: Pdf, { test, measurements }: ReportRecords): void {
  const { recovery, ...results } = calculateFlowTestResults(test, measurements);
  drawHeading(pdf, 'Results');
  drawKeyValues(
    pdf,
    [
      { label: 'Average flow', value: formatQuantity(results.averageFlowGpm, 'gpm', 1) },
      { label: 'Drawdown', value: formatQuantity(results.drawdownFt, 'ft', 2) },
      {
        label: 'Specific capacity',
        value: formatQuantity(roundSpecificCapacity(results.specificCapacity), 'gpm/ft'),
      },
      {
        label: `Recovery in ${formatQuantity(recovery && recovery.elapsedMinutes, 'min')}`,
        value: recovery ? `${formatNumber(recovery.percent, 0)}%` : '',
      },
    ],
    { valueStyle: 'figure' },
  );
  drawKeyValues(pdf, [
    { label: 'Static level', value: formatQuantity(test.staticLevelFt, 'ft') },
    { label: 'Final pumping level', value: formatQuantity(results.pumpingLevelFt, 'ft') },
    { label: 'Pumping time', value: formatQuantity(results.pumpingMinutes, 'min', 1) },
    { label: 'Water pumped', value: formatQuantity(results.gallonsPumped, 'gal', 0) },
  ]);
  if (results.drawdownFt === 0) {
    drawParagraph(pdf, 'The level did not drop, so there is no specific capacity to calculate.');
  }
}

function drawDrawdownChart(pdf: Pdf, { test, measurements }: ReportRecords): void {
  const size = { width: page.width, height: 200 };
  const axisTitleHeight = 14;
  const { plot, xTicks, yTicks, lines } = layOutDrawdownChart(test, measurements, size);
  const styledLines = lines
    .map((line, index) => ({ ...line, ...lineStyles[index === 0 ? 'pumping' : 'recovery'] }))
    .filter(({ markers }) => markers.length > 0);
  drawLineChart(pdf, {
    height: size.height + axisTitleHeight,
    plot,
    xAxis: { title: 'Minutes from the start', ticks: xTicks },
    yAxis: { title: 'Drawdown, ft', ticks: yTicks },
    lines: styledLines,
    markers: styledLines.flatMap(({ markers, color }) =>
      markers.map(point => ({ ...point, color })),
    ),
  });
}

export function renderFlowTestReport(
  letterhead: Letterhead,
  records: ReportRecords,
): Promise<Buffer> {
  const { test, measurements } = records;
  const subtitle = formatFullDate(toCalendarDate(test.startedAt, letterhead.company.timeZone));
  return renderPdf({ letterhead, title: 'Well flow test', subtitle }, pdf => {
    drawProperty(pdf, records);
    drawResults(pdf, records);
    if (measurements.length > 0) {
      drawDrawdownChart(pdf, records);
    }
    drawTextSection(pdf, 'Notes', test.notes);
    drawParagraph(pdf, methodText, 'secondary');
    drawMeasurementTables(pdf, test, measurements);
  });
}
