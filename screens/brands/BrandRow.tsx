import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import { getBrandAccess, type BrandAccess } from '../../domain/pumps/unlocks';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { CatalogBrand } from '../../store/catalog/slice';
import { useRecords } from '../../store/records/hooks';
import type { Tone } from '../../styles/tokens';

const badgeTones: Record<BrandAccess['status'], Tone> = {
  locked: 'primary',
  included: 'success',
  subscribed: 'success',
  expired: 'warning',
};

interface BrandRowProps {
  brand: CatalogBrand;
  onUnlock(): void;
}

export function BrandRow({ brand, onUnlock }: BrandRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const access = getBrandAccess(useRecords('brandUnlock'), brand.name, new Date());
  const isUsable = access.status === 'included' || access.status === 'subscribed';
  const expiryText =
    'expiresAt' in access &&
    t(`brands.expiry.${access.status}`, { date: formatDayOfInstant(access.expiresAt) });
  return (
    <ListRow
      title={brand.name}
      subtitle={joinDetails(t('brands.modelCount', { count: brand.modelCount }), expiryText)}
      leading={
        <IconTile
          icon={isUsable ? 'analytics-outline' : 'lock-closed-outline'}
          tone={isUsable ? 'primary' : 'neutral'}
        />
      }
      trailing={
        <StatusBadge
          tone={badgeTones[access.status]}
          label={t(`brands.statuses.${access.status}`)}
        />
      }
      hasChevron={false}
      onPress={isUsable ? undefined : onUnlock}
    />
  );
}
