import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/MenuSheet';
import type { Job } from '../../domain/jobs/records';
import { canTransitionJob } from '../../domain/jobs/status';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';

export function JobMenu({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const canEdit = usePermission('jobs.edit');
  const canCancel = usePermission('board.edit') && canTransitionJob(job, 'cancel');
  const canCompleteUnstarted = canEdit && canTransitionJob(job, 'start');
  const canReopen = canEdit && canTransitionJob(job, 'reopen');
  return (
    <OverflowMenu
      title={job.title}
      items={[
        canEdit && {
          title: t('jobs.actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('JobEditor', { jobId: job.id }),
        },
        canCompleteUnstarted && {
          title: t('jobs.actions.complete'),
          icon: 'checkmark-circle-outline',
          onPress: () => navigation.navigate('CompleteJob', { jobId: job.id }),
        },
        canReopen && {
          title: t('jobs.actions.reopen'),
          icon: 'refresh-outline',
          onPress: () => submit({ type: 'reopenJob', input: { id: job.id } }),
        },
        canCancel && {
          title: t('jobs.actions.cancel'),
          icon: 'close-circle-outline',
          isDestructive: true,
          confirmation: {
            title: t('jobs.cancel.title'),
            message: t('jobs.cancel.message'),
            cancelTitle: t('jobs.cancel.keep'),
          },
          onPress: () => submit({ type: 'cancelJob', input: { id: job.id } }),
        },
      ]}
    />
  );
}
