import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { ledgerRecordTypes } from '../../domain/accounting/records';
import { toWallTime } from '../../domain/calendar';
import { formatNumber } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRecordsBy } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { layout } from '../../styles/layout';
import type { Tone } from '../../styles/tokens';
import { formatTimeOfDay } from '../../utils/format';
import { recordIcons } from './recordIcons';

export type SyncState = 'unavailable' | 'disconnected' | 'syncing' | 'failed' | 'synced';

const appearances: Record<SyncState, { icon: IconName; tone: Tone }> = {
  unavailable: { icon: 'ban-outline', tone: 'neutral' },
  disconnected: { icon: 'swap-horizontal-outline', tone: 'primary' },
  syncing: { icon: 'sync-outline', tone: 'primary' },
  failed: { icon: 'warning-outline', tone: 'warning' },
  synced: { icon: 'checkmark-circle-outline', tone: 'success' },
};

export function SyncStateCard({
  state,
  lastSyncedAt,
}: {
  state: SyncState;
  lastSyncedAt?: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { formatDayOfInstant } = useDateFormat();
  const { icon, tone } = appearances[state];
  return (
    <Card>
      <View style={layout.spreadRow}>
        <IconTile icon={icon} tone={tone} />
        <StatusBadge tone={tone} label={t(`accounting.badges.${state}`)} />
      </View>
      <AppText role="heading" variant="metric">
        {t(`accounting.headings.${state}`)}
      </AppText>
      <AppText color="muted">{t(`accounting.messages.${state}`)}</AppText>
      {lastSyncedAt ? (
        <AppText variant="label">
          {t('accounting.lastSync', {
            day: formatDayOfInstant(lastSyncedAt),
            time: formatTimeOfDay(toWallTime(lastSyncedAt, timeZone)),
          })}
        </AppText>
      ) : null}
    </Card>
  );
}

export function SyncContents({ isConnected }: { isConnected: boolean }): ReactElement {
  const { t } = useTranslation();
  const syncedLinks = useRecordsBy('accountingLink', 'status', 'synced');
  return (
    <Section title={t(isConnected ? 'accounting.sentRecords' : 'accounting.contents')}>
      <RowGroup>
        {ledgerRecordTypes.map(type => (
          <ListRow
            key={type}
            title={t(`accounting.recordTypes.${type}.title`)}
            subtitle={t(`accounting.recordTypes.${type}.message`)}
            leading={<IconTile icon={recordIcons[type]} />}
            trailing={
              isConnected && (
                <AppText variant="metric">
                  {formatNumber(syncedLinks.filter(link => link.recordType === type).length)}
                </AppText>
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
