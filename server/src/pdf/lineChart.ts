import type { Tick } from '@domain/chartScale';
import { formatNumber } from '@domain/format';
import { reserveHeight } from './blocks';
import { applyTextStyle, colors, page, spacing, type ColorName, type Pdf } from './theme';

interface ChartAxis {
  title: string;
  ticks: Tick[];
}

/** Positions are relative to the top left of a box that is `page.width` wide and `height` tall. */
export interface LineChart {
  height: number;
  plot: { left: number; top: number; right: number; bottom: number };
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  /** `path` is SVG path data. */
  lines: { label: string; path: string; color: ColorName; isDashed?: boolean }[];
  /** Points without a `label` stay out of the legend. */
  markers?: { label?: string; x: number; y: number; color: ColorName }[];
  /** A tinted range of the x axis. */
  band?: { label: string; left: number; right: number };
}

const legendHeight = 16;
const swatchWidth = 14;

function drawText(pdf: Pdf, text: string, x: number, y: number, anchorFraction = 0): void {
  applyTextStyle(pdf, 'secondary');
  pdf.text(text, x - pdf.widthOfString(text) * anchorFraction, y, { lineBreak: false });
}

function drawLine(pdf: Pdf, { path, color, isDashed }: LineChart['lines'][number]): void {
  pdf.save().lineWidth(2).lineJoin('round');
  if (isDashed) {
    pdf.dash(4, { space: 3 });
  }
  pdf.path(path).stroke(colors[color]).restore();
}

function drawMarker(pdf: Pdf, x: number, y: number, color: ColorName): void {
  pdf.circle(x, y, 4).lineWidth(1).fillAndStroke(colors[color], colors.surface);
}

function drawAxes(pdf: Pdf, { plot, xAxis, yAxis }: LineChart): void {
  drawText(pdf, yAxis.title, 0, 0);
  for (const { value, position } of yAxis.ticks) {
    pdf.moveTo(plot.left, position).lineTo(plot.right, position);
    pdf.lineWidth(0.75).stroke(colors.border);
    drawText(pdf, formatNumber(value), plot.left - spacing.small, position - 5.5, 1);
  }
  for (const { value, position } of xAxis.ticks) {
    drawText(pdf, formatNumber(value), position, plot.bottom + spacing.small, 0.5);
  }
  drawText(pdf, xAxis.title, (plot.left + plot.right) / 2, plot.bottom + spacing.large, 0.5);
}

function drawLegend(pdf: Pdf, { height, plot, lines, markers = [], band }: LineChart): void {
  const y = height + legendHeight / 2;
  let x = plot.left;
  function drawLabel(label: string): void {
    drawText(pdf, label, x + swatchWidth + 4, y - 5.5);
    x += swatchWidth + pdf.widthOfString(label) + spacing.large;
  }
  for (const line of lines) {
    drawLine(pdf, { ...line, path: `M${x} ${y} L${x + swatchWidth} ${y}` });
    drawLabel(line.label);
  }
  for (const { label, color } of markers) {
    if (label) {
      drawMarker(pdf, x + swatchWidth / 2, y, color);
      drawLabel(label);
    }
  }
  if (band) {
    pdf.rect(x, y - 4, swatchWidth, 8).fill(colors.successTint);
    drawLabel(band.label);
  }
}

export function drawLineChart(pdf: Pdf, chart: LineChart): void {
  const { height, plot, lines, markers = [], band } = chart;
  reserveHeight(pdf, height + legendHeight);
  const top = pdf.y;
  pdf.save().translate(page.left, top);
  if (band) {
    pdf.rect(band.left, plot.top, band.right - band.left, plot.bottom - plot.top);
    pdf.fill(colors.successTint);
  }
  drawAxes(pdf, chart);
  lines.forEach(line => drawLine(pdf, line));
  markers.forEach(({ x, y, color }) => drawMarker(pdf, x, y, color));
  drawLegend(pdf, chart);
  pdf.restore();
  pdf.y = top + height + legendHeight + spacing.medium;
}
