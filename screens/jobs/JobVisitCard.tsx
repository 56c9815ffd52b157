import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { Notice } from '../../components/Notice';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import type { Job } from '../../domain/jobs/records';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { maxFontScales } from '../../styles/tokens';
import { startTextMessage } from '../../utils/externalLinks';
import { WellSummary } from '../equipment/WellSummary';
import { JobStatusBadge } from './JobStatusBadge';
import { VisitButtons } from './VisitButtons';

/** A longer title can be cut off in the heading of a small phone. */
const maxHeadingTitleLength = 36;

/** What a crew needs on the way: where, how to get in, the problem, and what is in the well. */
export function JobVisitCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const customer = useRecord('customer', job.customerId);
  const site = useRecord('site', job.siteId);
  return (
    <Card>
      <View style={layout.wrappingRow}>
        <JobStatusBadge status={job.status} />
        {job.isEmergency && <StatusBadge tone="error" label={t('jobs.emergency')} />}
        <RecordSyncBadge type="job" id={job.id} />
      </View>
      <AppText variant="pushedTitle" maxFontSizeMultiplier={maxFontScales.body} selectable>
        {site?.address}
      </AppText>
      <VisitButtons customer={customer} site={site}>
        {customer?.phone ? (
          <ActionButton
            title={t('customers.detail.text')}
            icon="chatbubble-outline"
            variant="secondary"
            isCompact
            onPress={() => startTextMessage(customer.phone)}
          />
        ) : null}
      </VisitButtons>
      {site?.accessNotes ? (
        <Notice tone="primary" icon="key-outline" text={site.accessNotes} />
      ) : null}
      {job.wellId !== null && <WellSummary wellId={job.wellId} />}
      {job.title.length > maxHeadingTitleLength && (
        <DetailText label={t('jobs.fields.title')} value={job.title} />
      )}
      <DetailText label={t('jobs.fields.description')} value={job.description} />
    </Card>
  );
}
