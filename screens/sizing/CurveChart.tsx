import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { layOutCurveChart, type CurveChartGeometry } from '../../domain/pumps/curveChart';
import type { CurvePoint, PumpModel } from '../../domain/sizing';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePalette } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { fonts, radii, spacing } from '../../styles/tokens';
import { formatNumber } from '../../utils/format';

const chartHeight = 270;
const callout = { width: 148, height: 26, offset: 14 };

function Axes({ geometry }: { geometry: CurveChartGeometry }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { plot, headTicks, flowTicks } = geometry;
  const font = { fontFamily: fonts.regular, fontSize: 11, fill: palette.muted };
  return (
    <G>
      <Text {...font} x={0} y={11}>
        {t('sizing.pump.headAxis')}
      </Text>
      {headTicks.map(({ value, position }) => (
        <Fragment key={value}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={palette.border}
          />
          <Text {...font} x={plot.left - 6} y={position + 4} textAnchor="end">
            {formatNumber(value)}
          </Text>
        </Fragment>
      ))}
      {flowTicks.map(({ value, position }) => (
        <Text key={value} {...font} x={position} y={plot.bottom + 16} textAnchor="middle">
          {formatNumber(value)}
        </Text>
      ))}
      <Text {...font} x={(plot.left + plot.right) / 2} y={plot.bottom + 33} textAnchor="middle">
        {t('sizing.pump.flowAxis')}
      </Text>
    </G>
  );
}

function DutyMarker({
  geometry,
  label,
}: {
  geometry: CurveChartGeometry;
  label: string;
}): ReactElement {
  const palette = usePalette();
  const { plot, dutyPoint } = geometry;
  const calloutX = Math.max(plot.left + 2, dutyPoint.x - callout.width - 6);
  const fitsBelow = dutyPoint.y + callout.offset + callout.height < plot.bottom;
  const calloutY = fitsBelow
    ? dutyPoint.y + callout.offset
    : dutyPoint.y - callout.offset - callout.height;
  return (
    <G>
      <Line
        x1={dutyPoint.x}
        x2={dutyPoint.x}
        y1={dutyPoint.y}
        y2={plot.bottom}
        stroke={palette.muted}
        strokeDasharray="2 3"
      />
      <Circle
        cx={dutyPoint.x}
        cy={dutyPoint.y}
        r={6}
        fill={palette.error}
        stroke={palette.surface}
        strokeWidth={2}
      />
      <Rect
        x={calloutX}
        y={calloutY}
        width={callout.width}
        height={callout.height}
        rx={6}
        fill={palette.text}
      />
      <Text
        x={calloutX + callout.width / 2}
        y={calloutY + 17}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={12}
        fill={palette.surface}
      >
        {label}
      </Text>
    </G>
  );
}

export function CurveChart({ model, duty }: { model: PumpModel; duty: CurvePoint }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, handleLayout] = useMeasuredWidth();
  const geometry = layOutCurveChart(model, duty, { width, height: chartHeight });
  const { plot, flowRange } = geometry;
  const dutyText = { flow: formatNumber(duty.gpm), head: formatNumber(duty.headFt, 0) };
  const description = t('sizing.pump.chartLabel', {
    ...dutyText,
    model: model.model,
    minFlow: model.minGpm,
    maxFlow: model.maxGpm,
  });
  const legend = [
    {
      label: t('sizing.pump.curve'),
      style: [styles.lineKey, { backgroundColor: palette.primary }],
    },
    {
      label: t('sizing.pump.dutyPoint'),
      style: [styles.dotKey, { backgroundColor: palette.error }],
    },
    {
      label: t('sizing.pump.flowRange'),
      style: [styles.bandKey, { backgroundColor: palette.success }],
    },
  ];
  return (
    <View accessible role="img" aria-label={description} style={layout.tightStack}>
      <View style={styles.plot} onLayout={handleLayout}>
        {width > 0 && (
          <Svg width={width} height={chartHeight}>
            <Rect
              x={flowRange.left}
              y={plot.top}
              width={flowRange.right - flowRange.left}
              height={plot.bottom - plot.top}
              fill={palette.successTint}
              opacity={0.75}
            />
            <Axes geometry={geometry} />
            <Path
              d={geometry.curvePath}
              stroke={palette.primary}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
            <DutyMarker geometry={geometry} label={t('sizing.pump.duty', dutyText)} />
          </Svg>
        )}
      </View>
      <View style={styles.legend}>
        {legend.map(({ label, style }) => (
          <View key={label} style={styles.legendItem}>
            <View style={style} />
            <AppText variant="secondary">{label}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: chartHeight },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.page,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  lineKey: { width: 12, height: 3 },
  dotKey: { width: 9, height: 9, borderRadius: radii.pill },
  bandKey: { width: 10, height: 10, opacity: 0.35 },
});
