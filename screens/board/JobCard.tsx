import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import type { Job } from '../../domain/jobs/records';
import { canTransitionJob } from '../../domain/jobs/status';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { JobStatusBadge } from '../jobs/JobStatusBadge';
import { cardSpacing, selectCardLayoutGetter, type CardContext } from './cardLayout';

interface JobCardProps {
  job: Job;
  context: CardContext;
  /** Leaves a dashed outline where the job was lifted from. */
  isLifted?: boolean;
  onMove(job: Job): void;
}

export const JobCard = memo(function JobCard({
  job,
  context,
  isLifted,
  onMove,
}: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const styles = useThemedStyles(createStyles);
  const card = useAppSelector(state => selectCardLayoutGetter(state, context)(job));
  const { height } = card;
  const isStatusImplied = canTransitionJob(job, 'start');
  const statusBadge = card.hasStatusBadge ? <JobStatusBadge status={job.status} /> : null;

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
            numberOfLines={card.titleLineCount}
            style={card.hasHandle && styles.titleBesideHandle}
          >
            {job.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={card.locationLineCount}>
            {card.location}
          </AppText>
        </View>
        <View style={[styles.badges, { height: card.badgesHeight }]}>
          {/* The layout has no room for a sync badge, so it replaces a status that is implied. */}
          <RecordSyncBadge type="job" id={job.id} fallback={isStatusImplied ? statusBadge : null} />
          {!isStatusImplied && statusBadge}
          {job.isEmergency && <StatusBadge tone="error" label={t('jobs.emergency')} />}
          {card.arrivalTime && <AppText variant="secondary">{card.arrivalTime}</AppText>}
        </View>
      </Pressable>
      {card.hasHandle && (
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
    row: { paddingTop: cardSpacing.margin, paddingHorizontal: cardSpacing.margin },
    card: {
      flex: 1,
      gap: cardSpacing.gap,
      paddingVertical: cardSpacing.paddingVertical,
      paddingHorizontal: cardSpacing.paddingHorizontal,
      overflow: 'hidden',
      borderWidth: cardSpacing.borderWidth,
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
    titleBesideHandle: { marginRight: cardSpacing.handleWidth },
    badges: { ...layout.wrappingRow, gap: cardSpacing.gap, overflow: 'hidden' },
    handle: { position: 'absolute', top: cardSpacing.margin, right: cardSpacing.margin },
  });
