import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import type { SeatUsage } from '../../domain/team/seats';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';

export function SeatCard({
  usage,
  seatCount,
}: {
  usage: SeatUsage;
  seatCount: number;
}): ReactElement {
  const { memberCount, inviteCount, usedCount } = usage;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const freeCount = Math.max(0, seatCount - usedCount);
  return (
    <Card>
      <View style={styles.summary}>
        <View>
          <AppText variant="secondary">{t('team.seats.title')}</AppText>
          <AppText variant="headline">{t('team.seats.used', { usedCount, seatCount })}</AppText>
        </View>
        {freeCount > 0 ? (
          <StatusBadge tone="success" label={t('team.seats.free', { count: freeCount })} />
        ) : (
          <StatusBadge tone="warning" label={t('team.seats.full')} />
        )}
      </View>
      <View style={styles.track}>
        <View style={[styles.members, { flexGrow: memberCount }]} />
        <View style={[styles.invites, { flexGrow: inviteCount }]} />
        <View style={{ flexGrow: freeCount }} />
      </View>
      <AppText variant="secondary">
        {joinDetails(
          t('team.seats.members', { count: memberCount }),
          inviteCount > 0 && t('team.seats.invites', { count: inviteCount }),
        )}
      </AppText>
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    summary: { ...layout.spreadRow, flexWrap: 'wrap' },
    track: {
      height: 8,
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: palette.inputFill,
    },
    members: { backgroundColor: palette.primary },
    invites: { backgroundColor: palette.chartAmber },
  });
