import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import type { LoadItemFields } from '../../domain/mechanics/records';
import { parseNumberInput } from '../../domain/numberInput';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatNumberInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';
import { ShopForm } from './ShopForm';

export function LoadItemEditor({ route }: ScreenProps<'LoadItemEditor'>): ReactElement {
  const { itemId, rejectedId } = route.params;
  const { t } = useTranslation();
  const item = useRecord('loadItem', itemId);
  const jobId = item?.jobId ?? route.params.jobId ?? '';
  const job = useRecord('job', jobId);
  const editor = useRecordEditor<LoadItemFields>({
    record: item,
    blankFields: { desc: '', qty: 1, unit: '' },
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'addLoadItem', input: { ...fields, id, jobId } }),
    buildUpdate: (changes, id) => ({ type: 'updateLoadItem', input: { ...changes, id } }),
  });
  const { desc, qty, unit } = editor.initialFields;
  const form = useForm({ defaultValues: { desc, qty: formatNumberInput(qty), unit } });
  return (
    <ShopForm
      title={t(itemId ? 'mechanics.loads.editItem' : 'mechanics.addItem')}
      subtitle={job?.title}
      isMissing={!job}
      deletion={
        itemId
          ? {
              title: t('mechanics.loads.deleteItem'),
              message: t('mechanics.loads.deleteItemMessage'),
              mutation: { type: 'deleteLoadItem', input: { id: itemId } },
            }
          : undefined
      }
      form={form}
      onSave={values =>
        editor.save({ ...trimValues(values), qty: parseNumberInput(values.qty) ?? NaN })
      }
    >
      <TextField name="desc" label={t('mechanics.item')} autoFocus={!itemId} />
      <FieldRow>
        <TextField name="qty" label={t('mechanics.quantity')} kind="decimal" selectTextOnFocus />
        <TextField name="unit" label={t('mechanics.loads.unit')} autoCapitalize="none" />
      </FieldRow>
    </ShopForm>
  );
}
