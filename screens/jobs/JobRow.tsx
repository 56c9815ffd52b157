import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { isJobOpen } from '../../domain/jobs/status';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';

interface JobRowProps {
  job: Job;
  /** Replaces the customer and address. */
  subtitle?: string;
  /** A further line, such as the date or the crew. */
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function JobRow({ job, subtitle, detail, leading, trailing }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customer = useRecord('customer', job.customerId);
  const site = useRecord('site', job.siteId);
  return (
    <ListRow
      title={job.title}
      subtitle={subtitle ?? joinDetails(customer?.name, site?.address)}
      leading={leading}
      trailing={trailing}
      onPress={() => navigation.push('JobDetail', { jobId: job.id })}
    >
      <View style={layout.wrappingRow}>
        {job.isEmergency && isJobOpen(job) && (
          <StatusBadge tone="error" label={t('jobs.emergency')} />
        )}
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        <RecordSyncBadge type="job" id={job.id} />
      </View>
    </ListRow>
  );
}
