import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/calendar';
import { sortByBoardOrder } from '../../domain/crews/boardOrder';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { isJobOpen } from '../../domain/jobs/status';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { getRecord } from '../../store/records/queries';
import { layout } from '../../styles/layout';
import { LoadProgress } from './LoadProgress';
import { formatItemSummary, formatTruckName } from './shopText';
import { useLoadItems } from './useLoadItems';
import { useShopAccess } from './useShopAccess';
import { useTrucks } from './useTrucks';

function LoadListRow({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const customer = useRecord('customer', job.customerId);
  const items = useLoadItems(job.id);
  return (
    <ListRow
      title={job.title}
      subtitle={customer?.name}
      trailing={<LoadProgress items={items} />}
      onPress={() => navigation.navigate('LoadListDetail', { jobId: job.id })}
    >
      <AppText variant="secondary" color="text">
        {formatItemSummary(items)}
      </AppText>
    </ListRow>
  );
}

function UnlistedJobRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canEdit } = useShopAccess();
  const customer = useRecord('customer', job.customerId);
  const crew = useRecord('crew', job.crewId);
  return (
    <ListRow
      title={job.title}
      subtitle={joinDetails(customer?.name, crew?.name)}
      trailing={
        canEdit && (
          <AppText variant="label" color="link">
            {t('mechanics.loads.makeShort')}
          </AppText>
        )
      }
      onPress={() =>
        navigation.navigate(canEdit ? 'LoadListEditor' : 'JobDetail', { jobId: job.id })
      }
    />
  );
}

/** What goes on each truck on `date`: the day's open jobs, grouped by the truck of their list. */
export function DayLoads({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const trucks = useTrucks();
  const jobs = sortByBoardOrder(useRecordsBy('job', 'date', date).filter(isJobOpen));
  const lists = useAppSelector(
    ({ replica }) => jobs.map(job => getRecord(replica.tables, 'loadList', job.id)),
    shallowEqual,
  );
  const filterJobs = (truckId: string | null): Job[] =>
    jobs.filter((_job, index) => lists[index]?.truckId === truckId);
  const groups = [
    ...trucks.map(truck => ({
      key: truck.id,
      title: joinDetails(formatTruckName(truck), truck.description),
      jobs: filterJobs(truck.id),
      Row: LoadListRow,
    })),
    {
      key: 'noTruck',
      title: t('mechanics.loads.noTruckYet'),
      jobs: filterJobs(null),
      Row: LoadListRow,
    },
    {
      key: 'noList',
      title: t('mechanics.loads.noListYet'),
      jobs: jobs.filter((_job, index) => !lists[index]),
      Row: UnlistedJobRow,
    },
  ];

  if (jobs.length === 0) {
    return <EmptySectionText text={t('mechanics.loads.noJobs')} />;
  }
  return (
    <>
      {groups
        .filter(group => group.jobs.length > 0)
        .map(({ key, title, jobs: groupJobs, Row }) => (
          <View key={key} style={layout.tightStack}>
            <AppText role="heading" variant="label" color="muted">
              {title}
            </AppText>
            <RowGroup>
              {groupJobs.map(job => (
                <Row key={job.id} job={job} />
              ))}
            </RowGroup>
          </View>
        ))}
    </>
  );
}
