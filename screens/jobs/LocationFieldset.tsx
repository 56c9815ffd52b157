import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerButton } from '../../components/forms/PickerButton';
import { TextField } from '../../components/forms/TextField';
import { OptionSheet } from '../../components/OptionSheet';
import { useToggle } from '../../hooks/useToggle';
import { useAppSelector } from '../../store/hooks';
import { useCustomerSites } from '../customers/useCustomerRecords';
import { WellField } from './JobFieldsets';
import { getSiteLocation, type NewJobValues } from './newJobValues';

/** One of the customer's sites with its well, or a new address. */
export function LocationFieldset({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<NewJobValues>();
  const siteId = useWatch<NewJobValues, 'siteId'>({ name: 'siteId' });
  const tables = useAppSelector(state => state.replica.tables);
  const sites = useCustomerSites(customerId).filter(site => !site.archived || site.id === siteId);
  const sheet = useToggle();
  const options = [
    ...sites.map(site => ({ value: site.id, label: site.address })),
    { value: null, label: t('jobs.fields.otherAddress') },
  ];

  function handleSelect(selectedId: string | null): void {
    setValue('siteId', selectedId, { shouldDirty: true });
    setValue('wellId', getSiteLocation(tables, selectedId).wellId);
  }

  return (
    <>
      {sites.length > 0 && (
        <PickerButton
          label={t('customers.site')}
          valueText={options.find(option => option.value === siteId)?.label}
          onPress={sheet.open}
        />
      )}
      {siteId === null ? (
        <TextField name="site.address" label={t('customers.fields.address')} kind="name" />
      ) : (
        <WellField siteId={siteId} />
      )}
      <OptionSheet
        title={t('customers.site')}
        options={options}
        selectedValue={siteId}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={handleSelect}
      />
    </>
  );
}
