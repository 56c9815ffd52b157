import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { LegalLinks } from '../../components/LegalLinks';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { useRecords } from '../../store/records/hooks';
import { syncRequested } from '../../store/sync/slice';
import { openExternalUrl } from '../../utils/externalLinks';
import { BrandRow } from './BrandRow';
import { PlanBrandNotice } from './PlanBrandNotice';
import { RestoreButton } from './RestoreButton';
import { UnlockSheet } from './UnlockSheet';

export function PumpBrands(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { entitlements } = usePlatform();
  const brands = useAppSelector(state => state.catalog.brands);
  const hasSubscription = useRecords('brandUnlock').some(unlock => unlock.source === 'store');
  const unlockSheet = useToggle();
  const [selectedBrand, setSelectedBrand] = useState('');

  function handleUnlock(brand: string): void {
    setSelectedBrand(brand);
    unlockSheet.open();
  }

  if (brands.length === 0) {
    return (
      <ScreenLayout title={t('brands.title')}>
        <ListPlaceholder
          icon="analytics-outline"
          title={t('brands.emptyTitle')}
          message={t('brands.emptyMessage')}
        >
          <ActionButton title={t('common.retry')} onPress={() => dispatch(syncRequested())} />
        </ListPlaceholder>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('brands.title')}
      subtitle={t('brands.subtitle')}
      body="refresh"
      isSingleColumn
    >
      <PlanBrandNotice />
      <RowGroup>
        {brands.map(brand => (
          <BrandRow key={brand.name} brand={brand} onUnlock={() => handleUnlock(brand.name)} />
        ))}
      </RowGroup>
      <AppText variant="secondary">{t('brands.perPerson')}</AppText>
      <RestoreButton variant="secondary" />
      {hasSubscription && (
        <ActionButton
          title={t('brands.manage')}
          icon="open-outline"
          variant="plain"
          onPress={() => openExternalUrl(entitlements.managementUrl)}
        />
      )}
      <LegalLinks />
      <UnlockSheet brand={selectedBrand} isOpen={unlockSheet.isOpen} onClose={unlockSheet.close} />
    </ScreenLayout>
  );
}
