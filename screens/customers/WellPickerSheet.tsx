import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ModalSheet } from '../../components/ModalSheet';
import type { Site } from '../../domain/customers/records';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { useToggle, type Toggle } from '../../hooks/useToggle';
import { CustomerPickerSheet } from './CustomerPickerSheet';
import { useCustomerSites, useSiteWells } from './useCustomerRecords';
import { WellRow } from './WellRow';

function SiteWells({
  site,
  onSelect,
}: {
  site: Site;
  onSelect(wellId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const wells = useSiteWells(site.id).filter(well => !well.archived);
  return (
    <View>
      <AppText variant="label" color="primary">
        {site.address}
      </AppText>
      {wells.map(well => (
        <WellRow key={well.id} well={well} onPress={() => onSelect(well.id)} />
      ))}
      {wells.length === 0 && <AppText color="muted">{t('customers.detail.noWells')}</AppText>}
    </View>
  );
}

interface WellPickerSheetProps {
  /** Controls the first step, the customer sheet. */
  toggle: Toggle;
  onSelect(wellId: string): void;
}

/** Chooses a customer, then one of their wells. */
export function WellPickerSheet({ toggle, onSelect }: WellPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const wellSheet = useToggle();
  const { choose, onHidden } = useSheetChoice(wellSheet.close);
  const [customerId, setCustomerId] = useState('');
  const sites = useCustomerSites(customerId).filter(site => !site.archived);

  function handleCustomerSelect(id: string): void {
    setCustomerId(id);
    wellSheet.open();
  }

  return (
    <>
      <CustomerPickerSheet
        isOpen={toggle.isOpen}
        onClose={toggle.close}
        onSelect={handleCustomerSelect}
      />
      <ModalSheet
        title={t('customers.picker.chooseWell')}
        isOpen={wellSheet.isOpen}
        onClose={wellSheet.close}
        onHidden={onHidden}
      >
        {sites.map(site => (
          <SiteWells
            key={site.id}
            site={site}
            onSelect={wellId => choose(() => onSelect(wellId))}
          />
        ))}
        {sites.length === 0 && <AppText color="muted">{t('customers.picker.noWells')}</AppText>}
        <ActionButton
          title={t('customers.picker.otherCustomer')}
          variant="secondary"
          onPress={() => choose(toggle.open)}
        />
      </ModalSheet>
    </>
  );
}
