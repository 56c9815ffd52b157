import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { IconAction } from '../../components/IconAction';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { normalizePhone } from '../../domain/customers/searchText';
import { joinDetails } from '../../domain/format';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { useToggle } from '../../hooks/useToggle';
import { selectActiveDirectory } from '../../store/customers/directory';
import { useAppSelector } from '../../store/hooks';
import { CustomerSearchResults } from '../customers/CustomerSearchResults';

const maxOfferedCount = 3;

interface CallerFieldsetProps {
  onSelectCustomer(customerId: string): void;
}

function PhoneMatches({ onSelectCustomer }: CallerFieldsetProps): ReactElement {
  const { t } = useTranslation();
  const phoneDigits = normalizePhone(useWatch({ name: 'customer.phone' }));
  const directory = useAppSelector(selectActiveDirectory);
  const matches = phoneDigits ? directory.filter(entry => entry.phoneDigits === phoneDigits) : [];
  return (
    <>
      {matches.slice(0, maxOfferedCount).map(({ customer, address }) => (
        <Notice
          key={customer.id}
          tone="primary"
          icon="person-circle-outline"
          text={joinDetails(t('jobs.newCall.phoneMatch', { name: customer.name }), address)}
          trailingText={t('jobs.newCall.useCustomer')}
          onPress={() => onSelectCustomer(customer.id)}
        />
      ))}
    </>
  );
}

/** The phone and name of a new caller, with two ways to choose an existing customer instead. */
export function CallerFieldset({ onSelectCustomer }: CallerFieldsetProps): ReactElement {
  const { t } = useTranslation();
  const searchSheet = useToggle();
  const { choose, onHidden } = useSheetChoice(searchSheet.close);
  const [query, setQuery] = useState('');
  return (
    <>
      <TextField
        name="customer.phone"
        label={t('customers.fields.phone')}
        kind="phone"
        action={
          <IconAction
            icon="search"
            label={t('jobs.newCall.findCustomer')}
            onPress={searchSheet.open}
          />
        }
      />
      <PhoneMatches onSelectCustomer={onSelectCustomer} />
      <TextField name="customer.name" label={t('customers.fields.name')} kind="name" />
      <TextField name="site.address" label={t('customers.fields.address')} kind="name" />
      <ModalSheet
        title={t('jobs.newCall.findCustomer')}
        isOpen={searchSheet.isOpen}
        onClose={searchSheet.close}
        onHidden={onHidden}
        header={
          <SearchField value={query} onChange={setQuery} placeholder={t('customers.list.search')} />
        }
      >
        <CustomerSearchResults
          query={query}
          onSelect={customerId => choose(() => onSelectCustomer(customerId))}
        />
      </ModalSheet>
    </>
  );
}
