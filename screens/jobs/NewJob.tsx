import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { NewJobInput } from '../../domain/jobs/jobDetailRules';
import type { ServiceRequest } from '../../domain/jobs/records';
import { customerText } from '../../i18n/customerText';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import type { OutboxEntry } from '../../store/outbox/entries';
import { selectOutboxEntry } from '../../store/outbox/selectors';
import { useRecord } from '../../store/records/hooks';
import { ProblemFieldset, ScheduleFieldset } from './JobFieldsets';
import { LocationFieldset } from './LocationFieldset';
import { buildNewJobMutations, getCustomerLocation, type NewJobValues } from './newJobValues';
import { useBlankJobValues } from './useBlankJobValues';

function getRejectedInput(entry: OutboxEntry | undefined): NewJobInput | undefined {
  return entry?.type === 'createJob' || entry?.type === 'convertServiceRequest'
    ? entry.input
    : undefined;
}

function getRequestValues({ message, isNoWater }: ServiceRequest): Partial<NewJobValues> {
  return {
    title: customerText.jobTitles[isNoWater ? 'noWater' : 'serviceCall'],
    description: message,
    isEmergency: isNoWater,
  };
}

/** Adds a job for an existing customer, from their page, a well or a service request. */
export function NewJob({ route }: ScreenProps<'NewJob'>): ReactElement {
  const { customerId, wellId, requestId, rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const tables = useAppSelector(state => state.replica.tables);
  const rejectedEntry = useAppSelector(state => selectOutboxEntry(state, rejectedId));
  const [rejectedInput] = useState(() => getRejectedInput(rejectedEntry));
  const [jobId] = useState(() => rejectedInput?.id ?? generateId());
  const rejectedSite = useRecord('site', rejectedInput?.siteId);
  const customer = useRecord('customer', customerId ?? rejectedSite?.customerId);
  const well = useRecord('well', wellId);
  const request = useRecord('serviceRequest', requestId);
  const form = useForm<NewJobValues>({
    defaultValues: {
      ...useBlankJobValues(),
      ...(customer && getCustomerLocation(tables, customer.id)),
      ...(well && { siteId: well.siteId, wellId: well.id }),
      ...(request && getRequestValues(request)),
      ...rejectedInput,
    },
  });

  if (!customer) {
    return <UnavailableScreen title={t('jobs.newJob')} reason="missing" />;
  }

  const handleSave = (values: NewJobValues): void => {
    // Correcting a conversion that a teammate made first keeps this job as a separate one.
    const isSeparateJob = rejectedInput !== undefined && request?.status === 'converted';
    const mutations = buildNewJobMutations(
      { ...values, requestId: isSeparateJob ? undefined : requestId },
      { jobId, customerId: customer.id, newSiteId: generateId() },
    );
    dispatch(submitMutations(mutations, rejectedId));
  };

  return (
    <FormScreen
      title={t('jobs.newJob')}
      subtitle={customer.name}
      form={form}
      fieldGroups={{ createSite: 'site' }}
      submitTitle={t('jobs.book')}
      onSave={handleSave}
      onSaved={() => navigation.replace('JobDetail', { jobId })}
    >
      <LocationFieldset customerId={customer.id} />
      <ProblemFieldset />
      <ScheduleFieldset />
    </FormScreen>
  );
}
