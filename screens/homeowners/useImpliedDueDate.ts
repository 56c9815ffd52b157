import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { addMonths, type CalendarDate } from '../../domain/calendar';
import { getCheckupDate } from '../../domain/homeowners/checkups';
import type { WellCareFields } from '../../domain/homeowners/records';
import { useToday } from '../../hooks/useToday';
import { useCompany } from '../../store/session/hooks';
import type { CurrentWellCare } from './useWellCare';

/** Moves the form's `dueDate` with its `intervalMonths`, unless the user has chosen a date. */
export function useImpliedDueDate(
  form: UseFormReturn<WellCareFields>,
  care: CurrentWellCare | undefined,
): void {
  const today = useToday();
  const { timeZone } = useCompany();
  const chosenMonths = useWatch({ control: form.control, name: 'intervalMonths' });
  const previousMonths = useRef(chosenMonths);

  function getImpliedDate(intervalMonths: number): CalendarDate {
    return care
      ? getCheckupDate({ ...care, intervalMonths }, care.job, timeZone)
      : addMonths(today, intervalMonths);
  }

  const updateDueDate = useEffectEvent((intervalMonths: number) => {
    if (form.getValues('dueDate') === getImpliedDate(previousMonths.current)) {
      form.setValue('dueDate', getImpliedDate(intervalMonths));
    }
    previousMonths.current = intervalMonths;
  });
  useEffect(() => updateDueDate(chosenMonths), [chosenMonths]);
}
