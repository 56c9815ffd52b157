import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptySectionText } from '../../components/EmptySectionText';
import { SelectField } from '../../components/forms/SelectField';
import { Section } from '../../components/Section';
import { isLoadableLine } from '../../domain/mechanics/loadListRules';
import { useRejectedInput } from '../../hooks/useRejectedInput';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { CheckListField } from './CheckRow';
import { ShopForm } from './ShopForm';
import { formatQuantity } from './shopText';
import { useLoadItems } from './useLoadItems';
import { useTruckOptions, useTrucks } from './useTrucks';

export function LoadListEditor({ route }: ScreenProps<'LoadListEditor'>): ReactElement {
  const { jobId, rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const job = useRecord('job', jobId);
  const list = useRecord('loadList', jobId);
  const [isNew] = useState(!list);
  const items = useLoadItems(jobId);
  const lines = useRecordsBy('jobLine', 'jobId', jobId)
    .filter(line => !items.some(item => item.id === line.id))
    .sort((first, second) => first.order - second.order);
  const crewTruck = useTrucks().find(
    ({ archived, crewId }) => !archived && crewId !== null && crewId === job?.crewId,
  );
  const rejectedInput = useRejectedInput<'saveLoadList'>(rejectedId);
  const blankInput = list
    ? { truckId: list.truckId, jobLineIds: [] }
    : {
        truckId: crewTruck?.id ?? null,
        jobLineIds: lines.filter(isLoadableLine).map(line => line.id),
      };
  const { truckId, jobLineIds } = rejectedInput ?? blankInput;
  const form = useForm({ defaultValues: { truckId, jobLineIds } });
  const truckOptions = useTruckOptions(truckId);
  return (
    <ShopForm
      title={t(isNew ? 'mechanics.loads.make' : 'mechanics.loads.edit')}
      subtitle={job?.title}
      isMissing={!job}
      form={form}
      onSave={values =>
        dispatch(
          submitMutations([{ type: 'saveLoadList', input: { ...values, id: jobId } }], rejectedId),
        )
      }
      onSaved={isNew ? () => navigation.replace('LoadListDetail', { jobId }) : undefined}
    >
      <SelectField
        name="truckId"
        label={t('mechanics.truck')}
        hint={list?.truckId ? t('mechanics.loads.moveHint') : undefined}
        options={truckOptions}
      />
      <Section title={t('mechanics.loads.fromJob')}>
        {lines.length === 0 ? (
          <EmptySectionText text={t('mechanics.loads.noLines')} />
        ) : (
          <>
            <AppText variant="secondary">{t('mechanics.loads.fromJobHint')}</AppText>
            <CheckListField
              name="jobLineIds"
              options={lines.map(line => ({
                id: line.id,
                title: line.desc,
                trailingText: formatQuantity(line),
              }))}
            />
          </>
        )}
      </Section>
    </ShopForm>
  );
}
