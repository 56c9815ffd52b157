import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { countLoadedItems } from '../../domain/mechanics/loadListRules';
import type { LoadItem } from '../../domain/mechanics/records';

export function LoadProgress({ items }: { items: LoadItem[] }): ReactElement {
  const { t } = useTranslation();
  const loadedCount = countLoadedItems(items);
  if (items.length === 0) {
    return <StatusBadge label={t('mechanics.loads.noItems')} />;
  }
  return loadedCount === items.length ? (
    <StatusBadge tone="success" label={t('mechanics.loads.loaded')} />
  ) : (
    <StatusBadge
      tone="warning"
      label={t('mechanics.loads.progress', { loadedCount, totalCount: items.length })}
    />
  );
}
