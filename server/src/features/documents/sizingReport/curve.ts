import { formatNumber, formatTenths, joinDetails } from '@domain/format';
import { layOutCurveChart } from '@domain/pumps/curveChart';
import type { SystemDesign } from '@domain/pumps/design';
import { listSwitchDeliveries, type SwitchDelivery } from '@domain/pumps/operatingPoint';
import type { DesignModel } from '@domain/pumps/records';
import { drawParagraph } from '../../../pdf/blocks';
import { drawLineChart } from '../../../pdf/lineChart';
import { page, type Pdf } from '../../../pdf/theme';

const chartHeight = 230;
const settingNames = { cutIn: 'cut-in', cutOut: 'cut-out' };
const offCurveTexts = { tooWeak: 'out of reach', pastCurve: 'off its curve' };

function describeDelivery({ setting, psi, point }: SwitchDelivery): string {
  const flow =
    point.state === 'onCurve' ? `${formatTenths(point.gpm)} gpm` : offCurveTexts[point.state];
  return `At ${settingNames[setting]}, ${formatNumber(psi)} psi: ${flow}`;
}

export function drawCurve(pdf: Pdf, model: DesignModel, design: SystemDesign): void {
  const size = { width: page.width, height: chartHeight };
  const geometry = layOutCurveChart([model], design, size);
  const { curves, system } = geometry;
  drawLineChart(pdf, {
    height: chartHeight,
    plot: geometry.plot,
    xAxis: { title: 'Flow, gpm', ticks: geometry.flowTicks },
    yAxis: { title: 'Head, ft', ticks: geometry.headTicks },
    band: { label: 'Flow range', ...geometry.flowRange },
    lines: [
      ...curves.map(({ path }) => ({ label: 'Pump', path, color: 'primary' as const })),
      ...(system
        ? [{ label: 'Your system', path: system.path, color: 'warning' as const, isDashed: true }]
        : []),
    ],
    markers: [
      ...(system ? [{ label: 'Duty', ...system.dutyPoint, color: 'error' as const }] : []),
      ...curves.flatMap(({ operatingPoint: point }) =>
        point ? [{ label: 'Operating point', ...point, color: 'primary' as const }] : [],
      ),
    ],
  });
  const source = model.isCompanyCurve
    ? joinDetails('Curve entered by the contractor', model.source)
    : `Curve from: ${model.source}`;
  const deliveries = joinDetails(
    ...listSwitchDeliveries(model.curve, design).map(describeDelivery),
  );
  drawParagraph(pdf, [deliveries, source].filter(Boolean).join('\n'), 'secondary');
}
