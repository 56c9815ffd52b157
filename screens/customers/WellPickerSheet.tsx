import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { SearchField } from '../../components/SearchField';
import type { Site } from '../../domain/customers/records';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { useAppNavigation } from '../../navigation/routes';
import { CustomerSearchResults } from './CustomerSearchResults';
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

/** Chooses a customer, then one of their wells. */
export function WellPickerSheet({
  isOpen,
  onClose,
  onSelect,
}: SheetProps & { onSelect(wellId: string): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { choose, onHidden } = useSheetChoice(onClose);
  const [query, setQuery] = useState('');
  const [customerId, setCustomerId] = useState('');
  const sites = useCustomerSites(customerId).filter(site => !site.archived);
  const sheet = { isOpen, onClose, onHidden };

  if (customerId === '') {
    return (
      <ModalSheet
        {...sheet}
        title={t('customers.picker.chooseCustomer')}
        header={
          <SearchField value={query} onChange={setQuery} placeholder={t('customers.list.search')} />
        }
        footer={
          <ActionButton
            title={t('customers.list.add')}
            icon="add"
            variant="secondary"
            onPress={() => choose(() => navigation.navigate('NewCustomer'))}
          />
        }
      >
        <CustomerSearchResults query={query} onSelect={setCustomerId} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet {...sheet} title={t('customers.picker.chooseWell')}>
      {sites.map(site => (
        <SiteWells key={site.id} site={site} onSelect={wellId => choose(() => onSelect(wellId))} />
      ))}
      {sites.length === 0 && <AppText color="muted">{t('customers.picker.noWells')}</AppText>}
      <ActionButton
        title={t('customers.picker.otherCustomer')}
        variant="secondary"
        onPress={() => setCustomerId('')}
      />
    </ModalSheet>
  );
}
