import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import {
  layOutWellDrawing,
  type LevelName,
  type WellDrawingGeometry,
  type WellLevels,
} from '../../domain/customers/wellDrawing';
import { formatNumber } from '../../domain/format';
import { usePalette } from '../../hooks/useThemedStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout } from '../../styles/layout';
import { maxFontScales } from '../../styles/tokens';

const drawingWidth = 132;
const narrowDrawingWidth = 96;
const groundWidth = 104;
const casing = { left: 32, width: 40, top: 10 };
const casingRight = casing.left + casing.width;
const centerX = casing.left + casing.width / 2;
const pumpHeight = 30;

interface CrossSectionProps {
  geometry: WellDrawingGeometry;
  height: number;
  /** Narrower than `drawingWidth` on a small phone, which compresses the drawing sideways. */
  width: number;
}

function CrossSection({ geometry, height, width }: CrossSectionProps): ReactElement {
  const palette = usePalette();
  const { groundY, bottomY, marks } = geometry;
  const findY = (name: LevelName): number | undefined => marks.find(mark => mark.name === name)?.y;
  const waterLevelYs = [findY('staticLevelFt'), findY('pumpingLevelFt')].filter(
    y => y !== undefined,
  );
  const pumpY = findY('pumpSetFt');
  const casingBox = {
    x: casing.left,
    width: casing.width,
    y: casing.top,
    height: bottomY - casing.top,
  };
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${drawingWidth} ${height}`}
      preserveAspectRatio="none"
    >
      <Rect
        y={groundY}
        width={groundWidth}
        height={height - groundY}
        rx={6}
        fill={palette.inputFill}
      />
      <Line
        x1={0}
        x2={groundWidth}
        y1={groundY}
        y2={groundY}
        stroke={palette.success}
        strokeWidth={3}
      />
      <Rect {...casingBox} fill={palette.surface} />
      {waterLevelYs.map((y, index) => (
        <Rect
          key={index}
          {...casingBox}
          y={y}
          height={bottomY - y}
          fill={palette.link}
          opacity={0.28}
        />
      ))}
      <Rect {...casingBox} fill="none" stroke={palette.muted} strokeWidth={2} />
      <Rect
        x={casing.left - 5}
        y={casing.top - 7}
        width={casing.width + 10}
        height={9}
        rx={3}
        fill={palette.primary}
      />
      {pumpY !== undefined && (
        <>
          <Path
            d={`M${groundWidth - 4} ${groundY + 12} H${centerX} V${pumpY}`}
            stroke={palette.primary}
            strokeWidth={4}
            fill="none"
          />
          <Rect
            x={centerX - 8}
            y={Math.min(pumpY - pumpHeight / 2, bottomY - pumpHeight - 2)}
            width={16}
            height={pumpHeight}
            rx={4}
            fill={palette.primary}
          />
        </>
      )}
      {marks.map(({ name, y, labelY }) => (
        <Path
          key={name}
          d={`M${casingRight + 4} ${y} H${groundWidth} L${drawingWidth - 6} ${labelY}`}
          stroke={palette.muted}
          strokeDasharray="2 3"
          fill="none"
        />
      ))}
    </Svg>
  );
}

/** A cross-section to scale. Its labels are text, so a screen reader reads the levels in order. */
export function WellDrawing({ levels }: { levels: WellLevels }): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const { isNarrow } = useWindowLayout();
  const fontScale = Math.min(Math.max(1, window.fontScale), maxFontScales.compact);
  const height = 216 * fontScale;
  const labelHeight = 24 * fontScale;
  const geometry = layOutWellDrawing(levels, { height, labelHeight });
  return (
    <View style={styles.drawing}>
      <View accessible role="img" aria-label={t('customers.drawing.label')}>
        <CrossSection
          geometry={geometry}
          height={height}
          width={isNarrow ? narrowDrawingWidth : drawingWidth}
        />
      </View>
      <View style={styles.labels}>
        {geometry.marks.map(({ name, feet, labelY }) => (
          <View
            key={name}
            accessible
            style={[
              layout.spreadRow,
              styles.label,
              { top: labelY - labelHeight / 2, height: labelHeight },
            ]}
          >
            <AppText
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.compact}
              style={layout.shrink}
            >
              {t(`customers.fields.${name}`)}
            </AppText>
            <AppText variant="sectionTitle" maxFontSizeMultiplier={maxFontScales.compact}>
              {t('common.feet', { value: formatNumber(feet) })}
            </AppText>
          </View>
        ))}
        {geometry.marks.length === 0 && (
          <AppText color="muted">{t('customers.drawing.empty')}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flexDirection: 'row' },
  labels: { flex: 1, justifyContent: 'center' },
  label: { position: 'absolute', left: 0, right: 0 },
});
