import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { OverflowMenu } from '../../components/MenuSheet';
import { addMonths } from '../../domain/calendar';
import { joinDetails } from '../../domain/format';
import type { WellCareFields } from '../../domain/homeowners/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { useDeleteAndGoBack } from '../wellTests/useDeleteAndGoBack';
import { ConnectOffNotice } from './ConnectOffNotice';
import { useImpliedDueDate } from './useImpliedDueDate';
import { useWellCare } from './useWellCare';

const intervalChoices = [1, 3, 6, 12, 18, 24, 36, 60];
const defaultIntervalMonths = 12;

export function WellCareEditor({ route }: ScreenProps<'WellCareEditor'>): ReactElement {
  const { wellId, rejectedId } = route.params;
  const { t } = useTranslation();
  const deleteAndGoBack = useDeleteAndGoBack();
  const today = useToday();
  const { well, customer } = useWellWithParents(wellId);
  const care = useWellCare(wellId);
  const editor = useRecordEditor<WellCareFields>({
    record: care,
    blankFields: {
      intervalMonths: defaultIntervalMonths,
      dueDate: addMonths(today, defaultIntervalMonths),
    },
    rejectedId,
    buildCreate: fields => ({ type: 'setWellCare', input: { ...fields, id: wellId } }),
    buildUpdate: changes => ({ type: 'setWellCare', input: { ...changes, id: wellId } }),
  });
  const { intervalMonths, dueDate } = editor.initialFields;
  const form = useForm({ defaultValues: { intervalMonths, dueDate } });
  useImpliedDueDate(form, care);

  function handleStop(): void {
    form.reset();
    deleteAndGoBack({ type: 'stopWellCare', input: { id: wellId } });
  }

  return (
    <FormScreen
      title={t('homeowners.care.title')}
      subtitle={joinDetails(customer?.name, well?.name)}
      actions={
        <OverflowMenu
          title={t('homeowners.care.title')}
          items={[
            care !== undefined && {
              title: t('homeowners.care.stop'),
              icon: 'close-circle-outline',
              isDestructive: true,
              confirmation: {
                title: t('homeowners.care.stopTitle'),
                message: t('homeowners.care.stopMessage'),
              },
              onPress: handleStop,
            },
          ]}
        />
      }
      form={form}
      onSave={editor.save}
    >
      <ConnectOffNotice />
      <SelectField
        name="intervalMonths"
        label={t('homeowners.care.intervalLabel')}
        options={[...new Set([...intervalChoices, intervalMonths])].map(count => ({
          value: count,
          label: t('homeowners.care.interval', { count }),
        }))}
      />
      <DateTimeField
        name="dueDate"
        mode="date"
        label={t('homeowners.care.nextCheckup')}
        hint={t('homeowners.care.nextCheckupHint')}
      />
    </FormScreen>
  );
}
