import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { Section } from '../../components/Section';
import type { CustomerFields } from '../../domain/customers/records';
import { blankWell } from '../../domain/customers/wellRules';
import type { Mutation } from '../../domain/mutations';
import { customerText } from '../../i18n/customerText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { trimValues } from '../../utils/formValues';
import { CustomerFieldset } from './CustomerFieldset';
import {
  blankCustomer,
  blankSite,
  formatSiteValues,
  formatWellValues,
  parseSiteValues,
  parseWellValues,
  type SiteValues,
  type WellValues,
} from './formValues';
import { SiteFieldset } from './SiteFieldset';
import { WellFieldset } from './WellFieldset';

interface NewCustomerValues {
  customer: CustomerFields;
  site: SiteValues;
  hasWell: boolean;
  well: WellValues;
}

/** Adds a customer, with a site and a well when any of their fields is filled in. */
export function NewCustomer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const [customerId] = useState(() => generateId());
  const defaultWell = formatWellValues({
    ...blankWell,
    name: customerText.defaultWellName,
  });
  const form = useForm<NewCustomerValues>({
    defaultValues: {
      customer: blankCustomer,
      site: formatSiteValues(blankSite),
      hasWell: true,
      well: defaultWell,
    },
  });
  const hasWell = useWatch({ control: form.control, name: 'hasWell' });

  function handleSave({ customer, site, well }: NewCustomerValues): void {
    const isWellEdited = hasWell && JSON.stringify(well) !== JSON.stringify(defaultWell);
    const hasSite = isWellEdited || Object.values(site).some(value => value.trim() !== '');
    const siteId = generateId();
    const mutations: Mutation[] = [
      { type: 'createCustomer', input: { ...trimValues(customer), id: customerId } },
    ];
    if (hasSite) {
      mutations.push({
        type: 'createSite',
        input: { ...parseSiteValues(site), id: siteId, customerId },
      });
    }
    if (hasSite && hasWell) {
      mutations.push({
        type: 'createWell',
        input: { ...parseWellValues(well), id: generateId(), siteId },
      });
    }
    dispatch(submitMutations(mutations));
  }

  return (
    <FormScreen
      title={t('customers.editor.newCustomer')}
      form={form}
      fieldGroups={{ createCustomer: 'customer', createSite: 'site', createWell: 'well' }}
      onSave={handleSave}
      onSaved={() => navigation.replace('CustomerDetail', { customerId })}
    >
      <CustomerFieldset />
      <Section title={t('customers.site')} note={t('customers.editor.optional')}>
        <SiteFieldset />
      </Section>
      <SwitchField
        name="hasWell"
        label={t('customers.editor.hasWell')}
        hint={t('customers.editor.hasWellHint')}
      />
      {hasWell && <WellFieldset />}
    </FormScreen>
  );
}
