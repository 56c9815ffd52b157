import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { CalendarDate } from '../../domain/calendar';
import type { Equipment } from '../../domain/equipment/records';
import { joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';

interface EventRowProps {
  title: string;
  date: CalendarDate | null;
  detail?: string | null;
  jobId?: string | null;
}

function EventRow({ title, date, detail, jobId }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useDateFormat();
  const job = useRecord('job', jobId);
  return (
    <ListRow
      title={joinDetails(title, date ? formatDay(date) : t('equipment.detail.dateUnknown'))}
      subtitle={joinDetails(job?.title, detail)}
      onPress={job && (() => navigation.navigate('JobDetail', { jobId: job.id }))}
    />
  );
}

export function EquipmentHistorySection({ item }: { item: Equipment }): ReactElement {
  const { t } = useTranslation();
  const { installedAt, installJobId, warrantyEndsAt, pulledAt, pullJobId, failureReason } = item;
  return (
    <Section title={t('equipment.detail.history')}>
      <RowGroup>
        <EventRow
          title={t('equipment.fields.installedAt')}
          date={installedAt}
          jobId={installJobId}
          detail={installJobId ? null : t('equipment.detail.alreadyInWell')}
        />
        {pulledAt !== null && (
          <EventRow
            title={t('equipment.fields.pulledAt')}
            date={pulledAt}
            jobId={pullJobId}
            detail={failureReason && t(`equipment.failureReasons.${failureReason}`)}
          />
        )}
        {warrantyEndsAt !== null && (
          <EventRow title={t('equipment.fields.warrantyEndsAt')} date={warrantyEndsAt} />
        )}
      </RowGroup>
    </Section>
  );
}
