import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hairline, RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LegalLinks } from '../../components/LegalLinks';
import { ListRow } from '../../components/ListRow';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { selectUsableBrands } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatModelNames } from './modelNames';
import { RestoreButton } from './RestoreButton';
import { SubscriptionOffer } from './SubscriptionOffer';
import { useCanChoosePlanBrand } from './useCanChoosePlanBrand';
import { PlanBrandButton } from './PlanBrandButton';

interface UnlockSheetProps extends SheetProps {
  brand: string;
  /** The brand's models that match the open sizing. */
  modelNames?: string[];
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
      <RowGroup>
        <ListRow
          title={t('brands.curveCount', { count: modelCount })}
          subtitle={t('brands.curvesWorkOffline')}
          leading={<IconTile icon="analytics-outline" />}
        />
        {modelNames.length > 0 && (
          <ListRow
            title={t('brands.matchCount', { count: modelNames.length })}
            subtitle={formatModelNames(modelNames)}
            leading={<IconTile icon="checkmark-outline" tone="success" />}
          />
        )}
      </RowGroup>
      {canChoosePlanBrand && (
        <>
          <PlanBrandButton brand={brand} onChosen={onClose} />
          <Hairline />
        </>
      )}
      <SubscriptionOffer
        brand={brand}
        variant={canChoosePlanBrand ? 'secondary' : 'primary'}
        onUnlocked={onClose}
      />
      <RestoreButton variant="plain" />
      <LegalLinks />
    </ModalSheet>
  );
}
