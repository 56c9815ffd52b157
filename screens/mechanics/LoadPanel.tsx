import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/FilterChips';
import { addDays } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { formatDateHeading } from '../../utils/format';
import { DayLoads } from './DayLoads';

const dayCount = 7;

export function LoadPanel(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dayOffset, setDayOffset] = useState(1);
  const relativeLabels = [t('common.today'), t('mechanics.loads.tomorrow')];
  const options = Array.from({ length: dayCount }, (_item, value) => ({
    value,
    label: relativeLabels[value] ?? formatDateHeading(addDays(today, value), 'weekdayDay'),
  }));
  return (
    <>
      <FilterChips options={options} value={dayOffset} onChange={setDayOffset} />
      <DayLoads date={addDays(today, dayOffset)} />
    </>
  );
}
