import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { CheckListField } from './CheckRow';
import { ShopForm } from './ShopForm';
import { formatTruckName } from './shopText';
import { useTools } from './useTrucks';

export function ToolCheck({ route }: ScreenProps<'ToolCheck'>): ReactElement {
  const { truckId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const truck = useRecord('truck', truckId);
  const tools = useTools(truckId);
  const form = useForm<{ presentIds: string[] }>({ defaultValues: { presentIds: [] } });
  const presentIds = form.watch('presentIds');
  const results = tools.map(
    ({ id }) => ({ id, status: presentIds.includes(id) ? 'present' : 'missing' }) as const,
  );
  const missingCount = results.filter(({ status }) => status === 'missing').length;
  return (
    <ShopForm
      title={t('mechanics.tools.check')}
      subtitle={truck && formatTruckName(truck)}
      isMissing={!truck}
      form={form}
      submitTitle={
        missingCount === 0
          ? t('mechanics.tools.finish')
          : t('mechanics.tools.finishWithMissing', { count: missingCount })
      }
      onSave={() =>
        dispatch(submitMutations([{ type: 'recordToolCheck', input: { id: truckId, results } }]))
      }
    >
      <Section
        title={t('mechanics.tools.checkProgress', {
          presentCount: tools.length - missingCount,
          totalCount: tools.length,
        })}
        note={t('mechanics.tools.selectAll')}
        onNotePress={() =>
          form.setValue(
            'presentIds',
            tools.map(tool => tool.id),
            { shouldDirty: true },
          )
        }
      >
        <AppText variant="secondary">{t('mechanics.tools.checkHint')}</AppText>
        <CheckListField
          name="presentIds"
          options={tools.map(({ id, name, status }) => ({
            id,
            title: name,
            subtitle: status === 'missing' ? t('mechanics.tools.wasMissing') : undefined,
          }))}
        />
      </Section>
    </ShopForm>
  );
}
