import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { maxFontScales, spacing } from '../../styles/tokens';
import { WellSummary } from '../equipment/WellSummary';
import { JobStatusBadge } from '../jobs/JobStatusBadge';
import { formatArrivalWindow } from '../jobs/jobText';
import { VisitButtons } from '../jobs/VisitButtons';

/** A longer title would wrap onto three or more lines beside the badges. */
const maxInlineTitleLength = 32;

export function CurrentJobCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customer = useRecord('customer', job.customerId);
  const site = useRecord('site', job.siteId);
  const { isLargeText } = useWindowLayout();
  const isStacked = isLargeText || job.title.length > maxInlineTitleLength;
  const arrivalWindow = formatArrivalWindow(job);
  return (
    <Card>
      <View>
        <View style={isStacked ? styles.stackedHeading : styles.heading}>
          <View style={!isStacked && layout.fill}>
            <AppText variant="pushedTitle" maxFontSizeMultiplier={maxFontScales.body}>
              {job.title}
            </AppText>
            <AppText>{customer?.name}</AppText>
          </View>
          <View style={isStacked ? layout.wrappingRow : styles.badges}>
            <JobStatusBadge status={job.status} />
            {job.isEmergency && <StatusBadge tone="error" label={t('jobs.emergency')} />}
          </View>
        </View>
        {arrivalWindow && <AppText>{t('jobs.detail.arrive', { arrivalWindow })}</AppText>}
        <AppText variant="secondary" numberOfLines={3}>
          {joinDetails(site?.address, site?.accessNotes)}
        </AppText>
      </View>
      {job.wellId !== null && <WellSummary wellId={job.wellId} />}
      <VisitButtons customer={customer} site={site}>
        <ActionButton
          title={t('today.openJob')}
          isCompact
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      </VisitButtons>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.small, marginBottom: 2 },
  stackedHeading: { flexDirection: 'column-reverse', gap: spacing.small },
  badges: { alignItems: 'flex-end', gap: 2 },
});
