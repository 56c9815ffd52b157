import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { useToday } from '../../hooks/useToday';
import { selectHasDueCheckup } from '../../store/homeowners/dueCheckups';
import { useAppSelector } from '../../store/hooks';

/** Renders nothing unless one of the customer's wells is on the list of due checkups. */
export function CheckupDueBadge({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const isDue = useAppSelector(state => selectHasDueCheckup(state, customerId, today));
  return isDue ? <StatusBadge tone="warning" label={t('homeowners.checkups.badge')} /> : null;
}
