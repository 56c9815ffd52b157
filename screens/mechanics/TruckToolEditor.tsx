import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import type { TruckToolFields } from '../../domain/mechanics/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { ShopForm } from './ShopForm';
import { formatTruckName } from './shopText';

export function TruckToolEditor({ route }: ScreenProps<'TruckToolEditor'>): ReactElement {
  const { toolId, rejectedId } = route.params;
  const { t } = useTranslation();
  const tool = useRecord('truckTool', toolId);
  const truckId = tool?.truckId ?? route.params.truckId ?? '';
  const truck = useRecord('truck', truckId);
  const editor = useRecordEditor<TruckToolFields>({
    record: tool,
    blankFields: { name: '', status: 'present' },
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'addTruckTool', input: { ...fields, id, truckId } }),
    buildUpdate: (changes, id) => ({ type: 'updateTruckTool', input: { ...changes, id } }),
  });
  const { name, status } = editor.initialFields;
  const form = useForm({ defaultValues: { name, isMissing: status === 'missing' } });
  return (
    <ShopForm
      title={t(toolId ? 'mechanics.tools.edit' : 'mechanics.tools.add')}
      subtitle={truck && formatTruckName(truck)}
      isMissing={!truck}
      deletion={
        toolId
          ? {
              title: t('mechanics.tools.delete'),
              message: t('mechanics.tools.deleteMessage'),
              mutation: { type: 'deleteTruckTool', input: { id: toolId } },
            }
          : undefined
      }
      form={form}
      onSave={values =>
        editor.save({ name: values.name.trim(), status: values.isMissing ? 'missing' : 'present' })
      }
    >
      <TextField
        name="name"
        label={t('mechanics.tools.name')}
        placeholder={t('mechanics.tools.nameExample')}
        autoFocus={!toolId}
      />
      <SwitchField
        name="isMissing"
        label={t('mechanics.tools.missing')}
        hint={t('mechanics.tools.missingHint')}
      />
    </ShopForm>
  );
}
