import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { QuoteDefaults } from '../../domain/company/records';
import { parseNumberInput } from '../../domain/numberInput';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useCompany, usePermission } from '../../store/session/hooks';
import { formatNumberInput } from '../../utils/format';

export function QuoteDefaultsEditor({ route }: ScreenProps<'QuoteDefaultsEditor'>): ReactElement {
  const { isGuided, rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();
  const canEdit = usePermission('prices.edit');
  const { initialFields, save } = useRecordEditor<QuoteDefaults>({
    record: company,
    blankFields: company,
    rejectedId,
    buildUpdate: changes => ({ type: 'updateQuoteDefaults', input: changes }),
  });
  const form = useForm({
    defaultValues: {
      taxRate: formatNumberInput(initialFields.taxRate),
      quoteValidDays: formatNumberInput(initialFields.quoteValidDays),
      quoteTerms: initialFields.quoteTerms,
      warrantyMonths: formatNumberInput(initialFields.warrantyMonths),
    },
  });

  if (!canEdit) {
    return <UnavailableScreen title={t('setup.quoteDefaults.title')} reason="forbidden" />;
  }
  return (
    <FormScreen
      title={t('setup.quoteDefaults.title')}
      subtitle={isGuided ? t('setup.step', { step: 3 }) : undefined}
      actions={
        isGuided && (
          <ActionButton
            title={t('setup.skip')}
            variant="plain"
            isCompact
            onPress={navigation.goBack}
          />
        )
      }
      form={form}
      submitTitle={isGuided ? t('setup.finish') : undefined}
      onSave={values =>
        save({
          taxRate: parseNumberInput(values.taxRate.replace(/%\s*$/, '')) ?? 0,
          quoteValidDays: parseNumberInput(values.quoteValidDays) ?? NaN,
          quoteTerms: values.quoteTerms.trim(),
          warrantyMonths: parseNumberInput(values.warrantyMonths) ?? 0,
        })
      }
    >
      <FieldRow>
        <TextField
          name="taxRate"
          label={t('setup.quoteDefaults.taxRate')}
          kind="decimal"
          unit="%"
          selectTextOnFocus
        />
        <TextField
          name="quoteValidDays"
          label={t('setup.quoteDefaults.validDays')}
          kind="integer"
          unit={t('common.units.days')}
          selectTextOnFocus
        />
      </FieldRow>
      <TextField
        name="quoteTerms"
        label={t('setup.quoteDefaults.terms')}
        placeholder={t('setup.quoteDefaults.termsPlaceholder')}
        kind="multiline"
      />
      <TextField
        name="warrantyMonths"
        label={t('setup.quoteDefaults.warranty')}
        hint={t('setup.quoteDefaults.warrantyHint')}
        kind="integer"
        unit={t('setup.quoteDefaults.months')}
        selectTextOnFocus
      />
    </FormScreen>
  );
}
