import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ExpandableRows } from '../../components/ExpandableRows';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { addMonths } from '../../domain/calendar';
import { formatCents, joinDetails } from '../../domain/format';
import { sumCostCents } from '../../domain/mechanics/maintenanceRules';
import type { MaintenanceEntry } from '../../domain/mechanics/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { sortNewestFirst } from '../../utils/sorting';
import { formatMeters } from './shopText';
import { useShopAccess } from './useShopAccess';

function MaintenanceRow({ entry }: { entry: MaintenanceEntry }): ReactElement {
  const navigation = useAppNavigation();
  const { canEdit } = useShopAccess();
  const { formatDay } = useDateFormat();
  const member = useRecord('member', entry.memberId);
  return (
    <ListRow
      title={entry.description}
      subtitle={joinDetails(formatDay(entry.date), formatMeters(entry), member?.name)}
      trailing={
        entry.costCents !== null && (
          <AppText variant="amount">{formatCents(entry.costCents)}</AppText>
        )
      }
      onPress={
        canEdit ? () => navigation.navigate('MaintenanceEditor', { entryId: entry.id }) : undefined
      }
    />
  );
}

export function MaintenanceSection({ truckId }: { truckId: string }): ReactElement {
  const { t } = useTranslation();
  const yearAgo = addMonths(useToday(), -12);
  const entries = sortNewestFirst(
    useRecordsBy('maintenanceEntry', 'truckId', truckId),
    entry => entry.date,
  );
  const costCents = sumCostCents(entries.filter(entry => entry.date > yearAgo));
  return (
    <Section
      title={t('mechanics.log.title')}
      note={
        costCents > 0 ? t('mechanics.log.yearCost', { amount: formatCents(costCents) }) : undefined
      }
    >
      {entries.length === 0 ? (
        <EmptySectionText text={t('mechanics.log.empty')} />
      ) : (
        <ExpandableRows
          items={entries}
          renderRow={entry => <MaintenanceRow key={entry.id} entry={entry} />}
        />
      )}
    </Section>
  );
}
