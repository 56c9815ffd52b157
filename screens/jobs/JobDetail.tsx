import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { canTransitionJob, isJobOpen } from '../../domain/jobs/status';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { JobBillingSection } from '../billing/JobBillingSection';
import { JobEquipmentSection } from '../equipment/JobEquipmentSection';
import { JobLoadListSection } from '../mechanics/JobLoadListSection';
import { JobPieceWorkSection } from '../time/JobPieceWorkSection';
import { JobFactRows } from './JobFactRows';
import { JobLinesSection } from './JobLinesSection';
import { JobMenu } from './JobMenu';
import { JobNotesSection } from './JobNotesSection';
import { JobPhotosSection } from './JobPhotosSection';
import { JobSignatureSection } from './JobSignatureSection';
import { JobVisitCard } from './JobVisitCard';

function NextStepButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  return canTransitionJob(job, 'start') ? (
    <ActionButton
      title={t('jobs.actions.start')}
      icon="play-outline"
      onPress={() => submit({ type: 'startJob', input: { id: job.id } })}
    />
  ) : (
    <ActionButton
      title={t('jobs.actions.complete')}
      icon="checkmark"
      onPress={() => navigation.navigate('CompleteJob', { jobId: job.id })}
    />
  );
}

export function JobDetail({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = usePermission('jobs.edit');
  const job = useRecord('job', route.params.jobId);
  const customer = useRecord('customer', job?.customerId);
  const well = useRecord('well', job?.wellId);

  if (!job) {
    return <UnavailableScreen title={t('jobs.job')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={job.title}
      subtitle={joinDetails(customer?.name, well?.name)}
      actions={<JobMenu job={job} />}
      body="refresh"
      footer={canEdit && isJobOpen(job) && <NextStepButton job={job} />}
    >
      <TwoPane
        first={
          <>
            <JobVisitCard job={job} />
            <JobFactRows job={job} />
            <JobEquipmentSection job={job} />
            <JobLoadListSection job={job} />
          </>
        }
        second={
          <>
            <JobNotesSection jobId={job.id} />
            <JobPhotosSection jobId={job.id} />
            <JobLinesSection job={job} />
            <JobBillingSection job={job} />
            <JobPieceWorkSection job={job} />
            <JobSignatureSection jobId={job.id} />
          </>
        }
      />
    </ScreenLayout>
  );
}
