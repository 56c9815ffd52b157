import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { StatusBadge } from '../../components/StatusBadge';
import { isUnderWarranty } from '../../domain/equipment/warranty';
import { summarizePump } from '../../domain/equipment/wellContents';
import { formatNumber, joinDetails } from '../../domain/format';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToday } from '../../hooks/useToday';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatType } from './equipmentText';
import { useInstalledItems } from './useWellRecords';

function formatKnown(value: number | null): string | null {
  return value === null ? null : formatNumber(value, 2);
}

/** What is in the well, in one strip: depth, pump setting, motor and warranty. */
export function WellSummary({ wellId }: { wellId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const well = useRecord('well', wellId);
  const items = useInstalledItems(wellId);
  if (!well) {
    return null;
  }
  const { settingDepthFt, hp, volts } = summarizePump(items);
  const coveredTypes = [
    ...new Set(items.filter(item => isUnderWarranty(item, today)).map(item => item.type)),
  ];
  const feet = t('common.units.feet');
  return (
    <View style={styles.strip}>
      <MetricRow>
        <MetricTile
          label={t('equipment.well.depth')}
          value={formatKnown(well.depthFt)}
          unit={feet}
        />
        <MetricTile
          label={t('equipment.well.pumpSet')}
          value={formatKnown(settingDepthFt)}
          unit={feet}
        />
        <MetricTile
          label={formatType('motor')}
          value={formatKnown(hp)}
          unit={joinDetails(
            t('common.units.hp'),
            volts !== null && `${volts} ${t('equipment.units.volts')}`,
          )}
        />
      </MetricRow>
      {coveredTypes.length > 0 && (
        <View style={layout.row}>
          <StatusBadge tone="success" label={t('equipment.warranty.active')} />
          <AppText variant="secondary" style={layout.fill}>
            {joinDetails(...coveredTypes.map(formatType))}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: {
      gap: spacing.small,
      padding: spacing.medium,
      borderRadius: radii.control,
      backgroundColor: palette.inputFill,
    },
  });
