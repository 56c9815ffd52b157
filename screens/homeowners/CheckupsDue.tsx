import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hairline, RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/forms/SwitchField';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { formatNumber } from '../../domain/format';
import { checkupLeadDays } from '../../domain/homeowners/checkups';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToday } from '../../hooks/useToday';
import { selectDueCheckups } from '../../store/homeowners/dueCheckups';
import { useAppSelector } from '../../store/hooks';
import { useRecord } from '../../store/records/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { CheckupRow } from './CheckupRow';
import { ConnectOffNotice } from './ConnectOffNotice';

function ReminderSetting({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const settings = useRecord('wellCareSettings', companyId);
  return (
    <RowGroup>
      <SwitchRow
        label={t('homeowners.checkups.reminders')}
        hint={t('homeowners.checkups.remindersHint')}
        value={settings?.hasReminders ?? false}
        onChange={hasReminders => submit({ type: 'setCheckupReminders', input: { hasReminders } })}
      />
    </RowGroup>
  );
}

export function CheckupsDue(): ReactElement {
  const { t } = useTranslation();
  const canRead = usePermission('homeowners.edit');
  const company = useCompany();
  const refreshControl = useSyncRefreshControl();
  const today = useToday();
  const checkups = useAppSelector(state => selectDueCheckups(state, today));

  if (!canRead) {
    return <UnavailableScreen title={t('homeowners.checkups.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout
      title={t('homeowners.checkups.title')}
      subtitle={t('homeowners.checkups.count', {
        count: checkups.length,
        formattedCount: formatNumber(checkups.length),
        dayCount: checkupLeadDays,
      })}
      body="fixed"
    >
      <FlashList
        data={checkups}
        keyExtractor={checkup => checkup.well.id}
        renderItem={({ item }) => <CheckupRow checkup={item} />}
        ItemSeparatorComponent={Hairline}
        refreshControl={refreshControl}
        ListHeaderComponent={
          company.plan.connect ? <ReminderSetting companyId={company.id} /> : <ConnectOffNotice />
        }
        ListEmptyComponent={
          <ListPlaceholder
            icon="calendar-outline"
            title={t('homeowners.checkups.emptyTitle')}
            message={t('homeowners.checkups.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
