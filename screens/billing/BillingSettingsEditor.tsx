import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Mutation } from '../../domain/mutations';
import { parseNumberInput } from '../../domain/numberInput';
import type { ScreenProps } from '../../navigation/routes';
import { useBillingSettings } from '../../store/billing/hooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { selectOutboxEntry } from '../../store/outbox/selectors';
import { usePermission } from '../../store/session/hooks';
import { formatNumberInput } from '../../utils/format';
import { RemindersField } from '../documents/RemindersField';

type NumberName = 'defaultDueDays' | 'nextQuoteNumber' | 'nextInvoiceNumber';
type SettingsValues = Record<NumberName, string> & { hasOverdueReminders: boolean };

export function BillingSettingsEditor({
  route,
}: ScreenProps<'BillingSettingsEditor'>): ReactElement {
  const { rejectedId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canEdit = usePermission('prices.edit');
  const canRaiseNumbers = usePermission('company.edit');
  const rejectedEntry = useAppSelector(state => selectOutboxEntry(state, rejectedId));
  // Compared with the settings as they were opened, since a teammate can take a number meanwhile.
  const [original] = useState(useBillingSettings());
  const initialSettings = { ...original, ...rejectedEntry?.input };
  const form = useForm<SettingsValues>({
    defaultValues: {
      defaultDueDays: formatNumberInput(initialSettings.defaultDueDays),
      hasOverdueReminders: initialSettings.hasOverdueReminders,
      nextQuoteNumber: formatNumberInput(initialSettings.nextQuoteNumber),
      nextInvoiceNumber: formatNumberInput(initialSettings.nextInvoiceNumber),
    },
  });

  function handleSave(values: SettingsValues): void {
    function pickChange(name: NumberName): Record<string, number> {
      const value = parseNumberInput(values[name]) ?? NaN;
      return value === original[name] ? {} : { [name]: value };
    }
    const { hasOverdueReminders } = values;
    const reminderChange =
      hasOverdueReminders === original.hasOverdueReminders ? {} : { hasOverdueReminders };
    const mutations: Mutation[] = [
      {
        type: 'updateBillingPreferences',
        input: { ...pickChange('defaultDueDays'), ...reminderChange },
      },
      {
        type: 'raiseNextNumbers',
        input: { ...pickChange('nextQuoteNumber'), ...pickChange('nextInvoiceNumber') },
      },
    ];
    const changes = mutations.filter(({ input }) => Object.keys(input).length > 0);
    dispatch(submitMutations(changes, rejectedId));
  }

  if (!canEdit) {
    return <UnavailableScreen title={t('billing.settings.title')} reason="forbidden" />;
  }
  return (
    <FormScreen title={t('billing.settings.title')} form={form} onSave={handleSave}>
      <TextField
        name="defaultDueDays"
        label={t('billing.settings.dueDays')}
        hint={t('billing.settings.dueDaysHint')}
        kind="integer"
        unit={t('common.units.days')}
        selectTextOnFocus
      />
      <RemindersField />
      {canRaiseNumbers && (
        <>
          <FieldRow>
            <TextField
              name="nextQuoteNumber"
              label={t('billing.settings.nextQuoteNumber')}
              kind="integer"
              selectTextOnFocus
            />
            <TextField
              name="nextInvoiceNumber"
              label={t('billing.settings.nextInvoiceNumber')}
              kind="integer"
              selectTextOnFocus
            />
          </FieldRow>
          <AppText variant="secondary">{t('billing.settings.numbersHint')}</AppText>
        </>
      )}
    </FormScreen>
  );
}
