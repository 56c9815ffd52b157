import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { formatNumber } from '../../domain/format';
import type { ChartPoint, CurveChartGeometry } from '../../domain/pumps/curveChart';
import { usePalette } from '../../hooks/useThemedStyles';
import { fonts } from '../../styles/tokens';

// SVG text cannot be measured before it is drawn, so the width comes from the character count.
const callout = { characterWidth: 6.3, padding: 16, height: 26, offset: 14 };

export function ChartAxes({ geometry }: { geometry: CurveChartGeometry }): ReactElement {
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

interface DutyMarkerProps {
  plot: CurveChartGeometry['plot'];
  dutyPoint: ChartPoint;
  /** `null` leaves out the callout, which would cover compared curves. */
  label: string | null;
}

export function DutyMarker({ plot, dutyPoint, label }: DutyMarkerProps): ReactElement {
  const palette = usePalette();
  const calloutWidth = (label?.length ?? 0) * callout.characterWidth + callout.padding;
  const calloutX = Math.max(plot.left + 2, dutyPoint.x - calloutWidth - 6);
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
        r={5.5}
        fill={palette.error}
        stroke={palette.surface}
        strokeWidth={1}
      />
      {label !== null && (
        <>
          <Rect
            x={calloutX}
            y={calloutY}
            width={calloutWidth}
            height={callout.height}
            rx={6}
            fill={palette.text}
          />
          <Text
            x={calloutX + calloutWidth / 2}
            y={calloutY + 17}
            textAnchor="middle"
            fontFamily={fonts.semiBold}
            fontSize={12}
            fill={palette.surface}
          >
            {label}
          </Text>
        </>
      )}
    </G>
  );
}
