import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { ChartLegend, type LineStyle } from '../../components/ChartLegend';
import { formatNumber } from '../../domain/format';
import type { ChartSize, LineChartGeometry } from '../../domain/wellTests/charts';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePalette } from '../../hooks/useThemedStyles';
import { fonts } from '../../styles/tokens';

interface LineChartProps<XValue> {
  layOut(size: ChartSize): LineChartGeometry<XValue>;
  formatX(value: XValue): string;
  axisTitle: string;
  /** One for each line of the geometry. */
  lineLabels: string[];
  /** The text alternative, which is shown under the chart. */
  description: string;
}

const height = 210;
const firstLineStyle: LineStyle = { color: 'primary', width: 2.5 };
const secondLineStyle: LineStyle = { color: 'chartAmber', width: 2.5, dashes: '6 3' };

const getLineStyle = (index: number): LineStyle => (index === 0 ? firstLineStyle : secondLineStyle);

export function LineChart<XValue>(props: LineChartProps<XValue>): ReactElement {
  const { layOut, formatX, axisTitle, lineLabels, description } = props;
  const palette = usePalette();
  const [width, handleLayout] = useMeasuredWidth();
  const { plot, xTicks, yTicks, lines } = layOut({ width, height });
  const font = { fontFamily: fonts.regular, fontSize: 11, fill: palette.muted };

  function getTextAnchor(x: number): 'start' | 'middle' | 'end' {
    if (x <= plot.left) {
      return 'start';
    }
    return x >= plot.right ? 'end' : 'middle';
  }

  return (
    <>
      <View aria-hidden onLayout={handleLayout} style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={height}>
            <Text {...font} x={0} y={11}>
              {axisTitle}
            </Text>
            {yTicks.map(({ value, position: y }) => (
              <Fragment key={value}>
                <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.border} />
                <Text {...font} x={plot.left - 8} y={y + 4} textAnchor="end">
                  {formatNumber(value)}
                </Text>
              </Fragment>
            ))}
            {xTicks.map(({ value, position: x }, index) => (
              <Text key={index} {...font} x={x} y={plot.bottom + 18} textAnchor={getTextAnchor(x)}>
                {formatX(value)}
              </Text>
            ))}
            {lines.map(({ path, markers }, lineIndex) => {
              const { color, width: strokeWidth, dashes } = getLineStyle(lineIndex);
              return (
                <Fragment key={lineIndex}>
                  <Path
                    d={path}
                    fill="none"
                    stroke={palette[color]}
                    strokeWidth={strokeWidth}
                    strokeDasharray={dashes}
                    strokeLinejoin="round"
                  />
                  {markers.map(({ x, y }, index) => (
                    <Circle key={index} cx={x} cy={y} r={3.5} fill={palette[color]} />
                  ))}
                </Fragment>
              );
            })}
          </Svg>
        )}
      </View>
      {lines.filter(({ markers }) => markers.length > 0).length > 1 && (
        <ChartLegend
          entries={lineLabels.map((label, index) => ({ label, lineStyle: getLineStyle(index) }))}
        />
      )}
      <AppText variant="secondary">{description}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ plot: { height } });
