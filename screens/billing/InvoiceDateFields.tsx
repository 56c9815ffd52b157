import { useEffect, useRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { addDays, countDaysBetween, type CalendarDate } from '../../domain/calendar';

/** Edits the form's `issueDate` and `dueDate`. Moving the first keeps the days between them. */
export function InvoiceDateFields(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const issueDate: CalendarDate = useWatch({ name: 'issueDate' });
  const previousIssueDate = useRef(issueDate);

  useEffect(() => {
    const offsetDays = countDaysBetween(previousIssueDate.current, issueDate);
    previousIssueDate.current = issueDate;
    setValue('dueDate', addDays(getValues('dueDate'), offsetDays));
  }, [issueDate, getValues, setValue]);

  return (
    <FieldRow>
      <DateTimeField name="issueDate" label={t('billing.editor.issueDate')} mode="date" />
      <DateTimeField name="dueDate" label={t('billing.editor.dueDate')} mode="date" />
    </FieldRow>
  );
}
