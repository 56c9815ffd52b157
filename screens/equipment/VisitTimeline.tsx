import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Section } from '../../components/Section';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { JobStatusBadge } from '../jobs/JobStatusBadge';
import { formatJobChanges } from './equipmentText';
import { useExpandableList } from './useExpandableList';
import { useWellJobs } from './useWellRecords';

function VisitRow({ job, isLast }: { job: Job; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { formatDay } = useDateFormat();
  const crew = useRecord('crew', job.crewId);
  const pulledItems = useRecordsBy('equipment', 'pullJobId', job.id);
  const installedItems = useRecordsBy('equipment', 'installJobId', job.id);
  const photoCount = useRecordsBy('jobPhoto', 'jobId', job.id).length;
  const lineStyle = useWindowLayout().isLargeText ? styles.stackedLine : layout.spreadRow;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={({ pressed }) => [styles.row, pressed && layout.pressed]}
    >
      <View style={styles.rail}>
        <View style={styles.dot} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View style={lineStyle}>
          <AppText variant="rowTitle" style={layout.shrink}>
            {job.title}
          </AppText>
          <AppText variant="secondary">
            {job.date ? formatDay(job.date) : t('equipment.well.notScheduled')}
          </AppText>
        </View>
        <View style={lineStyle}>
          <AppText variant="secondary" style={layout.shrink}>
            {joinDetails(
              crew?.name,
              formatJobChanges(pulledItems, installedItems),
              photoCount > 0 && t('equipment.well.photoCount', { count: photoCount }),
            )}
          </AppText>
          <JobStatusBadge status={job.status} />
        </View>
      </View>
    </Pressable>
  );
}

export function VisitTimeline({ wellId }: { wellId: string }): ReactElement {
  const { t } = useTranslation();
  const { shownItems: jobs, ...expansion } = useExpandableList(useWellJobs(wellId), 5);
  return (
    <Section title={t('equipment.well.visits')} {...expansion}>
      {jobs.length === 0 ? (
        <EmptySectionText text={t('equipment.well.noVisits')} />
      ) : (
        <View>
          {jobs.map((job, index) => (
            <VisitRow key={job.id} job={job} isLast={index === jobs.length - 1} />
          ))}
        </View>
      )}
    </Section>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.medium },
    rail: { alignItems: 'center', gap: spacing.tiny, paddingTop: spacing.tiny },
    dot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: palette.primary },
    line: { flex: 1, width: 2, backgroundColor: palette.border },
    stackedLine: { alignItems: 'flex-start' },
    content: { flex: 1, gap: 2, paddingBottom: spacing.medium },
  });
