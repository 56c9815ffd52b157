import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { needsBooking } from '../../domain/homeowners/checkups';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useCompany, usePermission } from '../../store/session/hooks';
import { JobRow } from '../jobs/JobRow';
import { JobStatusBadge } from '../jobs/JobStatusBadge';
import { ConnectOffNotice } from './ConnectOffNotice';
import { CreateCheckupJobButton } from './CreateCheckupJobButton';
import { useWellCare, type CurrentWellCare } from './useWellCare';

const tonesByStatus = { due: 'warning', overdue: 'error', booked: 'success' } as const;

function CheckupRows({ care }: { care: CurrentWellCare }): ReactElement {
  const { dueDate, intervalMonths, status, job } = care;
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  return (
    <RowGroup>
      <ListRow
        title={t('homeowners.care.nextCheckupOn', { day: formatDay(dueDate) })}
        subtitle={t('homeowners.care.interval', { count: intervalMonths })}
        leading={<IconTile icon="calendar-outline" />}
        trailing={
          status !== 'upcoming' && (
            <StatusBadge
              tone={tonesByStatus[status]}
              label={t(`homeowners.care.statuses.${status}`)}
            />
          )
        }
      />
      {status === 'booked' && job && (
        <JobRow job={job} trailing={<JobStatusBadge status={job.status} />} />
      )}
    </RowGroup>
  );
}

/** A well's checkup interval and next checkup. */
export function WellCareSection({ wellId }: { wellId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPermitted = usePermission('homeowners.edit');
  const canEdit = useCompany().plan.connect && isPermitted;
  const care = useWellCare(wellId);

  if (!care && !isPermitted) {
    return null;
  }
  return (
    <Section
      title={t('homeowners.care.title')}
      note={canEdit ? t(care ? 'homeowners.care.edit' : 'homeowners.care.setUp') : undefined}
      onNotePress={() => navigation.navigate('WellCareEditor', { wellId })}
    >
      {isPermitted && <ConnectOffNotice />}
      {care ? <CheckupRows care={care} /> : <EmptySectionText text={t('homeowners.care.empty')} />}
      {canEdit && care && needsBooking(care) && <CreateCheckupJobButton wellId={wellId} />}
    </Section>
  );
}
