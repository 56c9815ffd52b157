import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { blankJob } from '../../domain/jobs/jobDetailRules';
import type { JobFields } from '../../domain/jobs/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { trimValues } from '../../utils/formValues';
import { ArrivalFieldset, ProblemFieldset, WellField } from './JobFieldsets';

export function JobEditor({ route }: ScreenProps<'JobEditor'>): ReactElement {
  const { jobId, rejectedId } = route.params;
  const { t } = useTranslation();
  const job = useRecord('job', jobId);
  const customer = useRecord('customer', job?.customerId);
  const editor = useRecordEditor<JobFields>({
    record: job,
    blankFields: blankJob,
    rejectedId,
    buildUpdate: (changes, id) => ({ type: 'updateJob', input: { ...changes, id } }),
  });
  const form = useForm({ defaultValues: editor.initialFields });

  if (!job) {
    return <UnavailableScreen title={t('jobs.job')} reason="missing" />;
  }
  return (
    <FormScreen
      title={t('jobs.actions.edit')}
      subtitle={customer?.name}
      form={form}
      onSave={values => editor.save(trimValues(values))}
    >
      <ProblemFieldset />
      <WellField siteId={job.siteId} />
      <ArrivalFieldset />
    </FormScreen>
  );
}
