import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ledgerRecordTypes } from '../../domain/accounting/records';
import { toWallTime } from '../../domain/calendar';
import { formatNumber } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRecordsBy } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { formatTimeOfDay } from '../../utils/format';
import { ConnectionCard, type ConnectionAppearance } from '../payments/ConnectionCard';
import { recordIcons } from './recordIcons';

export type SyncState = 'unavailable' | 'disconnected' | 'syncing' | 'failed' | 'synced';

const appearances: Record<SyncState, ConnectionAppearance> = {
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
  return (
    <ConnectionCard
      {...appearances[state]}
      badgeLabel={t(`accounting.badges.${state}`)}
      heading={t(`accounting.headings.${state}`)}
      message={t(`accounting.messages.${state}`)}
    >
      {lastSyncedAt ? (
        <AppText variant="label">
          {t('accounting.lastSync', {
            day: formatDayOfInstant(lastSyncedAt),
            time: formatTimeOfDay(toWallTime(lastSyncedAt, timeZone)),
          })}
        </AppText>
      ) : null}
    </ConnectionCard>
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
