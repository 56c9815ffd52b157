import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailText } from '../../components/DetailText';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { selectHasPlanBrand } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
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
  const hasPlanBrand = useAppSelector(selectHasPlanBrand);
  return (
    <ModalSheet title={t('sizing.brands.unlockTitle', { brand })} isOpen={isOpen} onClose={onClose}>
      <DetailText label={t('sizing.brands.matchingModels')} value={modelNames.join(', ')} />
      {hasPlanBrand ? (
        <Notice tone="primary" text={t('sizing.brands.planBrandUsed')} />
      ) : (
        <PlanBrandButton brand={brand} onChosen={onClose} />
      )}
    </ModalSheet>
  );
}
