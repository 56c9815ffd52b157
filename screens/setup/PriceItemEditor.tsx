import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { OverflowMenu } from '../../components/MenuSheet';
import type { PriceItem } from '../../domain/company/records';
import { parseCentsInput } from '../../domain/numberInput';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatCentsInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';
import { PriceField } from '../lines/PriceField';

export function PriceItemEditor({ route }: ScreenProps<'PriceItemEditor'>): ReactElement {
  const { priceItemId, rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const editor = useRecordEditor<Omit<PriceItem, 'id'>>({
    record: useRecord('priceItem', priceItemId),
    blankFields: {
      name: '',
      unit: t('setup.priceItem.defaultUnit'),
      priceCents: NaN,
      taxable: true,
    },
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createPriceItem', input: { ...fields, id } }),
    buildUpdate: (changes, id) => ({ type: 'updatePriceItem', input: { ...changes, id } }),
  });
  const { name, unit, priceCents, taxable } = editor.initialFields;
  const form = useForm({
    defaultValues: { name, unit, taxable, priceCents: formatCentsInput(priceCents) },
  });
  const title = t(priceItemId ? 'setup.priceItem.editTitle' : 'setup.priceItem.newTitle');

  function handleDelete(): void {
    if (submit({ type: 'deletePriceItem', input: { id: editor.recordId } })) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={title}
      actions={
        priceItemId && (
          <OverflowMenu
            title={title}
            items={[
              {
                title: t('setup.priceItem.delete'),
                icon: 'trash-outline',
                isDestructive: true,
                confirmation: {
                  title: t('setup.priceItem.deleteTitle'),
                  message: t('setup.priceItem.deleteMessage'),
                  confirmTitle: t('common.delete'),
                },
                onPress: handleDelete,
              },
            ]}
          />
        )
      }
      form={form}
      onSave={values =>
        editor.save({
          ...trimValues(values),
          priceCents: parseCentsInput(values.priceCents) ?? NaN,
        })
      }
    >
      <TextField name="name" label={t('setup.priceItem.name')} />
      <FieldRow>
        <PriceField name="priceCents" label={t('setup.priceItem.price')} />
        <TextField
          name="unit"
          label={t('setup.priceItem.unit')}
          hint={t('setup.priceItem.unitHint')}
          autoCapitalize="none"
          selectTextOnFocus
        />
      </FieldRow>
      <SwitchField
        name="taxable"
        label={t('setup.priceItem.taxable')}
        hint={t('setup.priceItem.taxableHint')}
      />
    </FormScreen>
  );
}
