import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { formatModelNames } from '../brands/modelNames';

interface LockedBrandRowProps {
  brand: string;
  /** The brand's matching models, or `undefined` when the server has not named them. */
  modelNames: string[] | undefined;
  onPress(): void;
}

export function LockedBrandRow({ brand, modelNames, onPress }: LockedBrandRowProps): ReactElement {
  const { t } = useTranslation();

  function formatMatches(names: string[]): string {
    return names.length === 0
      ? t('brands.noLockedMatches')
      : t('brands.lockedMatches', { count: names.length, names: formatModelNames(names) });
  }

  return (
    <ListRow
      title={brand}
      subtitle={modelNames ? formatMatches(modelNames) : t('brands.locked')}
      leading={<Icon name="lock-closed-outline" color="muted" />}
      trailing={<StatusBadge tone="primary" label={t('brands.statuses.locked')} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
