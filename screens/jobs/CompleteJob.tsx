import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Mutation } from '../../domain/mutations';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { trimValues } from '../../utils/formValues';
import { LineRow } from '../lines/LineRow';
import { SubtotalRow, useJobLines } from './JobLinesSection';
import { SignatureField } from './SignatureField';

/** Shows the customer what was done, takes their optional signature, and completes the job. */
export function CompleteJob({ route }: ScreenProps<'CompleteJob'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const job = useRecord('job', jobId);
  const customer = useRecord('customer', job?.customerId);
  const lines = useJobLines(jobId);
  const form = useForm({ defaultValues: { signerName: customer?.name ?? '', svgPath: '' } });

  function handleSave(values: { signerName: string; svgPath: string }): void {
    // A separate mutation, so that the signature is kept even when the completion is rejected.
    const signature: Mutation = {
      type: 'addJobSignature',
      input: { ...trimValues(values), id: generateId(), jobId },
    };
    const completion: Mutation = { type: 'completeJob', input: { id: jobId } };
    dispatch(submitMutations(values.svgPath === '' ? [completion] : [signature, completion]));
  }

  if (!job) {
    return <UnavailableScreen title={t('jobs.job')} reason="missing" />;
  }
  return (
    <FormScreen
      title={t('jobs.actions.complete')}
      subtitle={job.title}
      form={form}
      submitTitle={t('jobs.actions.confirmComplete')}
      onSave={handleSave}
    >
      {lines.length > 0 && (
        <RowGroup>
          {lines.map(line => (
            <LineRow key={line.id} line={line} />
          ))}
          <SubtotalRow lines={lines} />
        </RowGroup>
      )}
      <TextField name="signerName" label={t('jobs.signature.signerName')} kind="name" />
      <SignatureField name="svgPath" />
    </FormScreen>
  );
}
