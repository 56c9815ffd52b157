import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Mutation } from '../../domain/mutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { trimValues } from '../../utils/formValues';
import { CallerFieldset } from './CallerFieldset';
import { ProblemFieldset, ScheduleFieldset } from './JobFieldsets';
import { LocationFieldset } from './LocationFieldset';
import { buildNewJobMutations, getCustomerLocation, type NewJobValues } from './newJobValues';
import { useBlankJobValues } from './useBlankJobValues';

interface NewCallValues extends NewJobValues {
  customer: { name: string; phone: string };
}

/** Books a phone call on one form: the customer and site when they are new, and the job. */
export function NewCall({ route }: ScreenProps<'NewCall'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const tables = useAppSelector(state => state.replica.tables);
  const [jobId] = useState(() => generateId());
  const [existingCustomerId, setExistingCustomerId] = useState<string | null>(null);
  const existingCustomer = useRecord('customer', existingCustomerId);
  const blankValues = useBlankJobValues();
  const form = useForm<NewCallValues>({
    defaultValues: {
      ...blankValues,
      customer: { name: '', phone: '' },
      date: route.params.date ?? blankValues.date,
      crewId: route.params.crewId ?? blankValues.crewId,
    },
  });

  function selectCustomer(customerId: string | null): void {
    const location = customerId === null ? blankValues : getCustomerLocation(tables, customerId);
    setExistingCustomerId(customerId);
    form.setValue('siteId', location.siteId);
    form.setValue('wellId', location.wellId);
    form.clearErrors();
  }

  function handleSave({ customer, ...values }: NewCallValues): void {
    const customerId = existingCustomerId ?? generateId();
    const customerMutations: Mutation[] = existingCustomerId
      ? []
      : [{ type: 'createCustomer', input: { ...trimValues(customer), id: customerId } }];
    const ids = { jobId, customerId, newSiteId: generateId() };
    dispatch(submitMutations([...customerMutations, ...buildNewJobMutations(values, ids)]));
  }

  return (
    <FormScreen
      title={t('jobs.newCall.title')}
      form={form}
      fieldGroups={{ createCustomer: 'customer', createSite: 'site' }}
      submitTitle={t('jobs.book')}
      onSave={handleSave}
      onSaved={() => navigation.replace('JobDetail', { jobId })}
    >
      {existingCustomer ? (
        <>
          <RowGroup>
            <ListRow
              title={existingCustomer.name}
              subtitle={existingCustomer.phone}
              leading={<InitialsTile name={existingCustomer.name} />}
              trailing={
                <ActionButton
                  title={t('jobs.newCall.changeCustomer')}
                  variant="plain"
                  isCompact
                  onPress={() => selectCustomer(null)}
                />
              }
            />
          </RowGroup>
          <LocationFieldset customerId={existingCustomer.id} />
        </>
      ) : (
        <CallerFieldset onSelectCustomer={selectCustomer} />
      )}
      <ProblemFieldset />
      <ScheduleFieldset />
    </FormScreen>
  );
}
