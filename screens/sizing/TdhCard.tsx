import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatNumber, formatTenths } from '../../domain/format';
import { calculateDesignTdh, type SystemDesign } from '../../domain/pumps/design';
import { usePalette } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';

export function TdhCard({ design }: { design: SystemDesign | null }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!design) {
    return (
      <Card>
        <AppText variant="secondary">{t('sizing.tdh.title')}</AppText>
        <AppText color="muted">{t('sizing.tdh.incomplete')}</AppText>
      </Card>
    );
  }

  const { inputs } = design;
  const { pressureFt, frictionFt, tdhFt } = calculateDesignTdh(design);
  const parts = [
    { label: t('sizing.tdh.lift'), feet: inputs.pumpLevelFt, color: palette.primary },
    { label: t('sizing.tdh.rise'), feet: inputs.elevFt, color: palette.chartGreen },
    { label: t('sizing.tdh.pressure'), feet: pressureFt, color: palette.chartBlue },
    { label: t('sizing.tdh.friction'), feet: frictionFt, color: palette.chartAmber },
  ];
  return (
    <Card>
      <View accessible aria-live="polite">
        <AppText variant="secondary">{t('sizing.tdh.title')}</AppText>
        <AppText variant="headline" color="primary">
          {formatTenths(tdhFt)}
          <AppText
            variant="rowTitle"
            color="muted"
          >{` ${t('sizing.tdh.atFlow', { flow: formatNumber(inputs.flowGpm) })}`}</AppText>
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(part => part.feet > 0)
          .map(({ label, feet, color }) => (
            <View key={label} style={{ flexGrow: feet, backgroundColor: color }} />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, feet, color }) => (
          <View key={label} accessible style={styles.part}>
            <View style={styles.partLabel}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <AppText variant="secondary">{label}</AppText>
            </View>
            <AppText variant="sectionTitle">
              {t('common.feet', { value: formatTenths(feet) })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 12,
    marginTop: -spacing.tiny,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  legend: { ...layout.wrappingRow, columnGap: spacing.tiny },
  part: { flexGrow: 1 },
  partLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
