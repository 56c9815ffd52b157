import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hairline } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { selectUsableBrands } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { RestoreButton } from '../brands/RestoreButton';
import { SubscriptionOffer } from '../brands/SubscriptionOffer';
import { useCanChoosePlanBrand } from '../brands/useCanChoosePlanBrand';
import { PlanBrandButton } from './PlanBrandButton';

interface UnlockSheetProps extends SheetProps {
  brand: string;
  modelNames: string[] | undefined;
}

export function UnlockSheet({
  brand,
  modelNames = [],
  isOpen,
  onClose,
}: UnlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const canChoosePlanBrand = useCanChoosePlanBrand();
  const isUnlocked = useAppSelector(state => selectUsableBrands(state).includes(brand));
  const modelCount = useAppSelector(
    state => state.catalog.brands.find(({ name }) => name === brand)?.modelCount ?? 0,
  );

  // A restore, or a payment that was pending, unlocks the brand through the next sync.
  useEffect(() => {
    if (isOpen && isUnlocked) {
      onClose();
    }
  }, [isOpen, isUnlocked, onClose]);

  return (
    <ModalSheet title={t('brands.unlockTitle', { brand })} isOpen={isOpen} onClose={onClose}>
      <ListRow
        title={t('brands.curveCount', { count: modelCount })}
        subtitle={t('brands.curvesWorkOffline')}
        leading={<IconTile icon="analytics-outline" />}
      />
      <DetailText label={t('brands.matchingModels')} value={modelNames.join(', ')} />
      {canChoosePlanBrand && <PlanBrandButton brand={brand} onChosen={onClose} />}
      <Hairline />
      <SubscriptionOffer
        brand={brand}
        variant={canChoosePlanBrand ? 'secondary' : 'primary'}
        onUnlocked={onClose}
      />
      <RestoreButton variant="plain" />
    </ModalSheet>
  );
}
