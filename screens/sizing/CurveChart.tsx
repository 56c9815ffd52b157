import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { ChartLegend, type LegendEntry, type LineStyle } from '../../components/ChartLegend';
import { formatNumber, formatTenths } from '../../domain/format';
import { layOutCurveChart, type ChartedPump } from '../../domain/pumps/curveChart';
import type { SystemDesign } from '../../domain/pumps/design';
import { createSystemCurve } from '../../domain/pumps/operatingPoint';
import { interpolateHead } from '../../domain/sizing';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePalette } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { ChartAxes, DutyMarker } from './ChartMarks';

interface CurveChartProps {
  pump: ChartedPump;
  comparedPumps?: ChartedPump[];
  /** Adds the system curve, the duty point and the operating points. */
  design?: SystemDesign;
}

const chartHeight = 260;
const mainLineStyle: LineStyle = { color: 'primary', width: 3 };
// Dashes tell the curves apart where color does not.
const comparedLineStyles: LineStyle[] = [
  { color: 'success', width: 2.5, dashes: '11 3' },
  { color: 'text', width: 2.5, dashes: '2 3' },
];
const systemLineStyle: LineStyle = { color: 'chartAmber', width: 2, dashes: '5 4' };
const flowRangeStyle: LineStyle = { color: 'success', width: 10, opacity: 0.3 };

/** Touching or dragging across the chart reads each curve's head at that flow. */
export function CurveChart({ pump, comparedPumps = [], design }: CurveChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, handleLayout] = useMeasuredWidth();
  const [touchedGpm, setTouchedGpm] = useState<number | null>(null);
  const pumps = [pump, ...comparedPumps] as const;
  const geometry = layOutCurveChart(pumps, design ?? null, { width, height: chartHeight });
  const { plot, flowRange, curves, system } = geometry;
  const getLineStyle = (index: number): LineStyle => comparedLineStyles[index - 1] ?? mainLineStyle;

  const series = [
    ...pumps.map(({ model, curve }, index) => ({
      label: pumps.length > 1 ? model : t('sizing.pump.curve'),
      lineStyle: getLineStyle(index),
      getHead: (gpm: number) => interpolateHead(curve, gpm),
    })),
    ...(design
      ? [
          {
            label: t('sizing.pump.system'),
            lineStyle: systemLineStyle,
            getHead: createSystemCurve(design),
          },
        ]
      : []),
  ];

  function listReadings(gpm: number): LegendEntry[] {
    return series.map(({ label, lineStyle, getHead }) => {
      const headFt = getHead(gpm);
      return {
        lineStyle,
        label:
          headFt === null
            ? t('sizing.pump.readingOffCurve', { label })
            : t('sizing.pump.reading', { label, head: formatNumber(headFt, 0) }),
      };
    });
  }

  function formatReadings(gpm: number): string {
    const readings = listReadings(gpm).map(reading => reading.label);
    return `${t('sizing.pump.touchedFlow', { flow: formatTenths(gpm) })}: ${readings.join(', ')}.`;
  }

  const { minGpm, maxGpm } = pump;
  const textAlternative = [
    t('sizing.pump.chartLabel', { model: pump.model, minFlow: minGpm, maxFlow: maxGpm }),
    ...[minGpm, system?.duty.gpm ?? (minGpm + maxGpm) / 2, maxGpm].map(formatReadings),
  ].join(' ');
  const legendEntries =
    touchedGpm === null
      ? [...series, { label: t('sizing.pump.flowRange'), lineStyle: flowRangeStyle }]
      : listReadings(touchedGpm);
  const touchedX =
    touchedGpm === null ? null : geometry.toChartPoint({ gpm: touchedGpm, headFt: 0 }).x;

  function handleTouch(event: GestureResponderEvent): void {
    setTouchedGpm(geometry.toFlowGpm(event.nativeEvent.locationX));
  }

  function renderPath(
    path: string,
    { color, width: strokeWidth, dashes }: LineStyle,
  ): ReactElement {
    return (
      <Path
        key={color}
        d={path}
        stroke={palette[color]}
        strokeWidth={strokeWidth}
        strokeDasharray={dashes}
        strokeLinejoin="round"
        fill="none"
      />
    );
  }

  return (
    <View style={layout.tightStack}>
      <View
        accessible
        role="img"
        aria-label={textAlternative}
        style={styles.plot}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={width} height={chartHeight}>
              <Rect
                x={flowRange.left}
                y={plot.top}
                width={flowRange.right - flowRange.left}
                height={plot.bottom - plot.top}
                fill={palette.successTint}
                opacity={0.75}
              />
              <ChartAxes geometry={geometry} />
              {system && renderPath(system.path, systemLineStyle)}
              {curves.map(({ path }, index) => renderPath(path, getLineStyle(index)))}
              {touchedX !== null && (
                <Line
                  x1={touchedX}
                  x2={touchedX}
                  y1={plot.top}
                  y2={plot.bottom}
                  stroke={palette.link}
                  strokeWidth={1.5}
                />
              )}
              {curves.map(
                ({ operatingPoint }, index) =>
                  operatingPoint && (
                    <Circle
                      key={index}
                      cx={operatingPoint.x}
                      cy={operatingPoint.y}
                      r={5}
                      fill={palette.surface}
                      stroke={palette[getLineStyle(index).color]}
                      strokeWidth={2.5}
                    />
                  ),
              )}
              {system && (
                <DutyMarker
                  plot={plot}
                  dutyPoint={system.dutyPoint}
                  label={
                    comparedPumps.length > 0
                      ? null
                      : t('sizing.pump.duty', {
                          flow: formatNumber(system.duty.gpm),
                          head: formatNumber(system.duty.headFt, 0),
                        })
                  }
                />
              )}
            </Svg>
          </View>
        )}
      </View>
      <ChartLegend entries={legendEntries} />
      <AppText
        variant={touchedGpm === null ? 'secondary' : 'label'}
        aria-live="polite"
        style={layout.centeredText}
      >
        {touchedGpm === null
          ? t('sizing.pump.touchHint')
          : t('sizing.pump.touchedFlow', { flow: formatTenths(touchedGpm) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: chartHeight },
  // `locationX` is relative to the touched view, so no shape inside may become the target.
  drawing: { pointerEvents: 'none' },
});
