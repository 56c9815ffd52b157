import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { canMoveJob } from '../../domain/crews/rules';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { MoveJobSheet } from '../board/MoveJobSheet';
import { useActiveCrews } from '../crews/useCrews';
import { useSiteWells } from '../customers/useCustomerRecords';
import { WellRow } from '../customers/WellRow';
import { formatArrivalWindow } from './jobText';

function ScheduleRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const crew = useRecord('crew', job.crewId);
  const hasCrews = useActiveCrews().length > 0;
  const canMove = usePermission('board.edit') && canMoveJob(job);
  const moveSheet = useToggle();
  const arrivalWindow = formatArrivalWindow(job);
  return (
    <>
      <ListRow
        title={joinDetails(
          job.date === null ? t('jobs.noDate') : formatDay(job.date),
          crew?.name ?? (hasCrews && t('jobs.unassigned')),
        )}
        subtitle={arrivalWindow ? t('jobs.detail.arrive', { arrivalWindow }) : undefined}
        leading={<IconTile icon="calendar-outline" />}
        onPress={canMove ? moveSheet.open : undefined}
      />
      <MoveJobSheet job={job} isOpen={moveSheet.isOpen} onClose={moveSheet.close} />
    </>
  );
}

function MissingWellRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const canEdit = usePermission('jobs.edit');
  const wells = useSiteWells(job.siteId).filter(well => !well.archived);
  const wellMenu = useToggle();
  const openNewWell = (): void => navigation.navigate('NewJobWell', { jobId: job.id });
  const leading = <IconTile icon="water-outline" tone="warning" />;

  if (!canEdit) {
    return <ListRow title={t('jobs.detail.wellNotSet')} leading={leading} />;
  }
  return (
    <>
      <ListRow
        title={t(wells.length > 0 ? 'jobs.detail.chooseWell' : 'jobs.detail.addWell')}
        subtitle={t('jobs.detail.wellHint')}
        leading={leading}
        onPress={wells.length > 0 ? wellMenu.open : openNewWell}
      />
      <MenuSheet
        title={t('jobs.detail.chooseWell')}
        items={[
          ...wells.map((well): MenuItem => ({
            title: well.name,
            icon: 'water-outline',
            onPress: () => submit({ type: 'updateJob', input: { id: job.id, wellId: well.id } }),
          })),
          { title: t('jobs.detail.addOtherWell'), icon: 'add', onPress: openNewWell },
        ]}
        isOpen={wellMenu.isOpen}
        onClose={wellMenu.close}
      />
    </>
  );
}

/** The job's schedule, well and customer. Each row opens or changes what it shows. */
export function JobFactRows({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const customer = useRecord('customer', job.customerId);
  const well = useRecord('well', job.wellId);
  return (
    <RowGroup>
      <ScheduleRow job={job} />
      {well ? (
        <WellRow well={well} onPress={() => navigation.push('WellDetail', { wellId: well.id })} />
      ) : (
        <MissingWellRow job={job} />
      )}
      {customer && (
        <ListRow
          title={customer.name}
          subtitle={joinDetails(customer.phone, customer.notes)}
          leading={<IconTile icon="person-outline" />}
          onPress={() => navigation.push('CustomerDetail', { customerId: customer.id })}
        />
      )}
    </RowGroup>
  );
}
