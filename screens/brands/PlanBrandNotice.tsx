import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useToggle } from '../../hooks/useToggle';
import { PlanBrandSheet } from './PlanBrandSheet';
import { useCanChoosePlanBrand } from './useCanChoosePlanBrand';

/** Offers the plan's included brand until the member has one. */
export function PlanBrandNotice(): ReactElement {
  const { t } = useTranslation();
  const canChoosePlanBrand = useCanChoosePlanBrand();
  const sheet = useToggle();
  return (
    <>
      {canChoosePlanBrand && (
        <Notice
          tone="primary"
          icon="gift-outline"
          text={t('brands.planBrandAvailable')}
          trailingText={t('common.choose')}
          onPress={sheet.open}
        />
      )}
      <PlanBrandSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
