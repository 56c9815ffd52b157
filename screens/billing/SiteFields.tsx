import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerButton } from '../../components/forms/PickerButton';
import { SelectField } from '../../components/forms/SelectField';
import { useAppNavigation } from '../../navigation/routes';
import { useCustomerSites, useSiteWells } from '../customers/useCustomerRecords';

/** Replaces a choice that its parent no longer offers: with the only option, or with none. */
function useValidChoice(name: 'siteId' | 'wellId', optionIds: string[]): void {
  const { setValue, clearErrors } = useFormContext();
  const value: string | null = useWatch({ name });
  const isValid = value === null || optionIds.includes(value);
  const fallback = (optionIds.length === 1 && optionIds[0]) || '';
  useEffect(() => {
    if (!isValid && value !== fallback) {
      setValue(name, fallback);
      clearErrors(name);
    }
  }, [isValid, value, fallback, name, setValue, clearErrors]);
}

/** Chooses the form's `siteId` among the sites of its customer. An empty string is no choice. */
export function SiteField(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getFieldState, formState } = useFormContext();
  const [customerId, siteId] = useWatch({ name: ['customerId', 'siteId'] });
  const sites = useCustomerSites(customerId).filter(site => !site.archived || site.id === siteId);
  useValidChoice(
    'siteId',
    sites.map(site => site.id),
  );

  if (customerId === '') {
    return null;
  }
  if (sites.length === 0) {
    return (
      <PickerButton
        label={t('billing.editor.site')}
        valueText={undefined}
        placeholder={t('billing.editor.addSite')}
        errorText={getFieldState('siteId', formState).error?.message}
        onPress={() => navigation.navigate('SiteEditor', { customerId })}
      />
    );
  }
  return (
    <SelectField
      name="siteId"
      label={t('billing.editor.site')}
      options={sites.map(site => ({ value: site.id, label: site.address }))}
    />
  );
}

/** Chooses the form's `wellId` among the wells of its site. `null` is a choice of no well. */
export function WellField(): ReactElement | null {
  const { t } = useTranslation();
  const [siteId, wellId] = useWatch({ name: ['siteId', 'wellId'] });
  const wells = useSiteWells(siteId).filter(well => !well.archived || well.id === wellId);
  useValidChoice(
    'wellId',
    wells.map(well => well.id),
  );

  if (wells.length === 0) {
    return null;
  }
  return (
    <SelectField<string | null>
      name="wellId"
      label={t('billing.editor.well')}
      options={[
        ...wells.map(well => ({ value: well.id, label: well.name })),
        { value: null, label: t('billing.editor.noWell') },
      ]}
    />
  );
}
