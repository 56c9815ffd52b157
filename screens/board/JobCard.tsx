import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import { canMoveJob } from '../../domain/crews/rules';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { canTransitionJob } from '../../domain/jobs/status';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatTimeOfDay } from '../../utils/format';
import { JobStatusBadge } from '../jobs/JobStatusBadge';
import { useCardLayout } from './useCardLayout';

interface JobCardProps {
  job: Job;
  /** Leaves a dashed outline where the job was lifted from. */
  isLifted?: boolean;
  onMove(job: Job): void;
}

export const JobCard = memo(function JobCard({
  job,
  isLifted,
  onMove,
}: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const styles = useThemedStyles(createStyles);
  const { height, lineCount, wrapsBadges } = useCardLayout();
  const canMove = usePermission('board.edit') && canMoveJob(job);
  const customer = useRecord('customer', job.customerId);
  const site = useRecord('site', job.siteId);
  // Only the column of undated jobs mixes crews.
  const crew = useRecord('crew', job.date === null ? job.crewId : null);
  // The card's position already says that a job is scheduled, and Emergency needs the width.
  const hasStatusBadge = !(job.isEmergency && canTransitionJob(job, 'start'));

  if (isLifted) {
    return (
      <View style={[styles.row, { height }]}>
        <View style={styles.outline} />
      </View>
    );
  }
  return (
    <View style={[styles.row, { height }]}>
      <Pressable
        role="button"
        onPress={() => navigate('JobDetail', { jobId: job.id })}
        style={({ pressed }) => [styles.card, pressed && layout.pressed]}
      >
        <View>
          <AppText
            variant="rowTitle"
            numberOfLines={lineCount}
            style={canMove && styles.titleBesideHandle}
          >
            {job.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={lineCount}>
            {joinDetails(customer?.name, site?.address)}
          </AppText>
        </View>
        <View style={[styles.badges, wrapsBadges && styles.wrappingBadges]}>
          {hasStatusBadge && <JobStatusBadge status={job.status} />}
          {job.isEmergency && <StatusBadge tone="error" label={t('board.emergency')} />}
          <RecordSyncBadge type="job" id={job.id} />
          <AppText variant="secondary" numberOfLines={1} style={layout.shrink}>
            {joinDetails(crew?.name, job.arrivalStart && formatTimeOfDay(job.arrivalStart))}
          </AppText>
        </View>
      </Pressable>
      {canMove && (
        <View style={styles.handle}>
          <IconAction
            icon="reorder-two-outline"
            variant="plain"
            color="muted"
            label={t('board.move.button', { title: job.title })}
            onPress={() => onMove(job)}
          />
        </View>
      )}
    </View>
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { paddingTop: spacing.small, paddingHorizontal: spacing.small },
    card: {
      flex: 1,
      justifyContent: 'space-between',
      paddingVertical: 10,
      paddingHorizontal: spacing.medium,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radii.card,
      backgroundColor: palette.surface,
    },
    outline: {
      flex: 1,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: palette.muted,
      borderRadius: radii.card,
      opacity: 0.5,
    },
    titleBesideHandle: { marginRight: spacing.large + spacing.tiny },
    badges: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    wrappingBadges: { flexWrap: 'wrap' },
    handle: { position: 'absolute', top: spacing.small, right: spacing.small },
  });
