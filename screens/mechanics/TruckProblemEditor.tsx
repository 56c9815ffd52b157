import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { useRejectedInput } from '../../hooks/useRejectedInput';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { ShopForm } from './ShopForm';
import { formatTruckName } from './shopText';

export function TruckProblemEditor({ route }: ScreenProps<'TruckProblemEditor'>): ReactElement {
  const { truckId, rejectedId } = route.params;
  const { t } = useTranslation();
  const truck = useRecord('truck', truckId);
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const rejectedInput = useRejectedInput<'reportTruckProblem'>(rejectedId);
  const form = useForm({ defaultValues: { description: rejectedInput?.description ?? '' } });

  function handleSave({ description }: { description: string }): void {
    const input = {
      id: rejectedInput?.id ?? generateId(),
      truckId,
      description: description.trim(),
    };
    dispatch(submitMutations([{ type: 'reportTruckProblem', input }], rejectedId));
  }

  return (
    <ShopForm
      title={t('mechanics.problems.report')}
      subtitle={truck && formatTruckName(truck)}
      isMissing={!truck}
      form={form}
      submitTitle={t('mechanics.problems.send')}
      onSave={handleSave}
    >
      <TextField
        name="description"
        label={t('mechanics.problems.description')}
        hint={t('mechanics.problems.descriptionHint')}
        kind="multiline"
        autoFocus
      />
    </ShopForm>
  );
}
