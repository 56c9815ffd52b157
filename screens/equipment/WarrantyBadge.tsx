import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import type { Equipment } from '../../domain/equipment/records';
import { isUnderWarranty } from '../../domain/equipment/warranty';
import { useToday } from '../../hooks/useToday';

/** Marks an item that is in warranty, or that was when it came out. */
export function WarrantyBadge({ item }: { item: Equipment }): ReactElement | null {
  const { t } = useTranslation();
  if (!isUnderWarranty(item, useToday())) {
    return null;
  }
  return item.status === 'installed' ? (
    <StatusBadge tone="success" label={t('equipment.warranty.active')} />
  ) : (
    <StatusBadge tone="warning" label={t('equipment.warranty.pulledInWarranty')} />
  );
}
