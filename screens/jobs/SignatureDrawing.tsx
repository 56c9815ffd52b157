import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { signatureSize } from '../../domain/jobs/signature';
import { usePalette, useThemedStyles } from '../../hooks/useThemedStyles';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';

const { width, height } = signatureSize;
const baselineY = height * 0.75;
const baselineMargin = 30;

export function SignatureDrawing({
  svgPath,
  label,
}: {
  svgPath: string;
  label: string;
}): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Line
          x1={baselineMargin}
          x2={width - baselineMargin}
          y1={baselineY}
          y2={baselineY}
          stroke={palette.muted}
          strokeDasharray="4 8"
        />
        <Path
          d={svgPath}
          fill="none"
          stroke={palette.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      aspectRatio: width / height,
      borderRadius: radii.control,
      backgroundColor: palette.inputFill,
    },
  });
