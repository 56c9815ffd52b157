import { formatNumber } from '@domain/format';
import {
  calculateFlowTestResults,
  calculateRecovery,
  getDrawdownFt,
  listPhaseMeasurements,
} from '@domain/wellTests/flowTestResults';
import type { FlowMeasurement, FlowTest } from '@domain/wellTests/records';
import { drawHeading } from '../../pdf/blocks';
import { drawTable } from '../../pdf/table';
import type { Pdf } from '../../pdf/theme';

interface Column {
  title: string;
  formatCell(measurement: FlowMeasurement): string;
}

function countDecimalPlaces(value: number | null): number {
  return formatNumber(value ?? 0).split('.')[1]?.length ?? 0;
}

/** Every cell has the decimals of the most precise of `measurements`, which aligns the digits. */
function buildNumberColumn(
  title: string,
  unit: string,
  measurements: readonly FlowMeasurement[],
  getValue: (measurement: FlowMeasurement) => number | null,
): Column {
  const decimalPlaces = Math.max(0, ...measurements.map(getValue).map(countDecimalPlaces));
  const numberFormat = new Intl.NumberFormat('en-US', {
    minimumFractionDigits: decimalPlaces,
    maximumFractionDigits: decimalPlaces,
  });
  return {
    title,
    formatCell(measurement) {
      const value = getValue(measurement);
      return value === null ? '' : `${numberFormat.format(value)} ${unit}`;
    },
  };
}

function buildTimeColumn(title: string): Column {
  return { title, formatCell: ({ elapsedMinutes }) => `${formatNumber(elapsedMinutes)} min` };
}

function drawPhaseTable(
  pdf: Pdf,
  heading: string,
  measurements: FlowMeasurement[],
  columns: Column[],
): void {
  if (measurements.length === 0) {
    return;
  }
  drawHeading(pdf, heading, 120);
  drawTable(
    pdf,
    columns.map(({ title }, index) => ({ title, align: index === 0 ? 'left' : 'right' })),
    measurements.map(measurement => columns.map(column => column.formatCell(measurement))),
  );
}

export function drawMeasurementTables(
  pdf: Pdf,
  test: FlowTest,
  measurements: readonly FlowMeasurement[],
): void {
  const { drawdownFt } = calculateFlowTestResults(test, measurements);
  const levelColumns = [
    buildNumberColumn('Water level', 'ft', measurements, ({ levelFt }) => levelFt),
    buildNumberColumn('Drawdown', 'ft', measurements, row => getDrawdownFt(test, row)),
  ];
  drawPhaseTable(pdf, 'Pumping', listPhaseMeasurements(measurements, 'pumping'), [
    buildTimeColumn('Since the pump started'),
    ...levelColumns,
    buildNumberColumn('Flow', 'gpm', measurements, ({ flowGpm }) => flowGpm),
  ]);
  drawPhaseTable(pdf, 'Recovery', listPhaseMeasurements(measurements, 'recovery'), [
    buildTimeColumn('Since the pump stopped'),
    ...levelColumns,
    {
      title: 'Regained',
      formatCell(measurement) {
        const recovery = calculateRecovery(test, drawdownFt, measurement);
        return recovery ? `${formatNumber(recovery.percent, 0)}%` : '';
      },
    },
  ]);
}
