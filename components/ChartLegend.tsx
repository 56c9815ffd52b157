import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from './AppText';
import { usePalette } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';
import type { ColorName } from '../theme';

export interface LineStyle {
  color: ColorName;
  width: number;
  dashes?: string;
  opacity?: number;
}

export interface LegendEntry {
  label: string;
  lineStyle: LineStyle;
}

const keySize = { width: 18, height: 10 };

export function ChartLegend({ entries }: { entries: LegendEntry[] }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, lineStyle }, index) => (
        <View key={index} style={styles.entry}>
          <Svg {...keySize}>
            <Line
              x1={0}
              x2={keySize.width}
              y1={keySize.height / 2}
              y2={keySize.height / 2}
              stroke={palette[lineStyle.color]}
              strokeWidth={lineStyle.width}
              strokeDasharray={lineStyle.dashes}
              opacity={lineStyle.opacity}
            />
          </Svg>
          <AppText variant="secondary" style={layout.shrink}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.medium,
  },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
