import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { DayPlan } from '../../domain/jobs/dayPlan';
import { isJobFinished } from '../../domain/jobs/status';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { useCrews } from '../crews/useCrews';
import { JobRow } from '../jobs/JobRow';
import { JobStatusBadge } from '../jobs/JobStatusBadge';
import { formatArrivalWindow } from '../jobs/jobText';
import { CurrentJobCard } from './CurrentJobCard';

function StopNumber({ position }: { position: number }): ReactElement {
  return (
    <View style={useThemedStyles(createStyles).circle}>
      <AppText variant="sectionTitle" color="primary" allowFontScaling={false}>
        {position}
      </AppText>
    </View>
  );
}

/** The day of someone who works the jobs: the current one, then the rest in Board order. */
export function CrewDay({ plan }: { plan: DayPlan }): ReactElement {
  const { jobs, currentJob, nextJobs, finishedJobs } = plan;
  const { t } = useTranslation();
  if (!currentJob) {
    return <Notice tone="success" text={t('today.allDone', { count: jobs.length })} />;
  }
  return (
    <>
      <Section
        title={t('today.currentJob')}
        note={t('today.progress', { doneCount: finishedJobs.length, count: jobs.length })}
      >
        <CurrentJobCard job={currentJob} />
      </Section>
      {nextJobs.length > 0 && (
        <Section title={t('today.upNext')}>
          <RowGroup>
            {nextJobs.map(job => (
              <JobRow
                key={job.id}
                job={job}
                detail={formatArrivalWindow(job)}
                leading={<StopNumber position={jobs.indexOf(job) + 1} />}
                trailing={job.status === 'in_progress' && <JobStatusBadge status={job.status} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

/** The day of someone who dispatches: every crew's jobs, with their status. */
export function DispatchDay({ plan }: { plan: DayPlan }): ReactElement {
  const { t } = useTranslation();
  const crews = useCrews();
  const groups = [{ id: null, name: t('jobs.unassigned') }, ...crews]
    .map(crew => ({ ...crew, jobs: plan.jobs.filter(job => job.crewId === crew.id) }))
    .filter(({ jobs }) => jobs.length > 0);
  return (
    <>
      {groups.map(({ id, name, jobs }) => (
        <Section
          key={String(id)}
          title={name}
          note={t('today.progress', {
            doneCount: jobs.filter(isJobFinished).length,
            count: jobs.length,
          })}
        >
          <RowGroup>
            {jobs.map(job => (
              <JobRow
                key={job.id}
                job={job}
                detail={formatArrivalWindow(job)}
                trailing={<JobStatusBadge status={job.status} />}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    circle: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.primaryTint,
    },
  });
