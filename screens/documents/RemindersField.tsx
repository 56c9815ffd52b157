import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/forms/SwitchField';
import { reminderLimits } from '../../domain/billing/reminders';

export function RemindersField(): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchField
      name="hasOverdueReminders"
      label={t('documents.reminders.label')}
      hint={t('documents.reminders.hint', reminderLimits)}
    />
  );
}
