import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { toCalendarDate } from '../../domain/calendar';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { formatDateAs } from '../../utils/format';
import { AccountingErrorNotice } from '../accounting/AccountingErrorNotice';
import { CustomerBillingSection } from '../billing/CustomerBillingSection';
import { HomeownerLinkSection } from '../homeowners/HomeownerLinkSection';
import { CustomerJobsSection } from '../jobs/CustomerJobsSection';
import { ContactCard } from './ContactCard';
import { ArchivedNotice, RecordMenu } from './RecordActions';
import { SiteCard } from './SiteCard';
import { useCustomerSites } from './useCustomerRecords';

export function CustomerDetail({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCompany();
  const { isTwoPane } = useWindowLayout();
  const canEdit = usePermission('customers.edit');
  const customer = useRecord('customer', customerId);
  const sites = useCustomerSites(customerId);

  if (!customer) {
    return <UnavailableScreen title={t('customers.customer')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={customer.name}
      subtitle={t('customers.detail.added', {
        date: formatDateAs(toCalendarDate(customer.createdAt, timeZone), 'monthYear'),
      })}
      actions={
        <RecordMenu
          type="customer"
          record={customer}
          name={customer.name}
          onEdit={() => navigation.navigate('CustomerEditor', { customerId })}
        />
      }
      body="refresh"
    >
      <ArchivedNotice type="customer" record={customer} />
      <AccountingErrorNotice recordIds={[customerId]} />
      <TwoPane
        first={
          <>
            <ContactCard customer={customer} />
            <Section
              title={t('customers.detail.sites')}
              note={canEdit ? t('customers.detail.addSite') : undefined}
              onNotePress={() => navigation.navigate('SiteEditor', { customerId })}
            >
              {sites.map(site => (
                <SiteCard key={site.id} site={site} />
              ))}
              {sites.length === 0 && <EmptySectionText text={t('customers.detail.noSites')} />}
            </Section>
            {isTwoPane && <HomeownerLinkSection customerId={customerId} />}
          </>
        }
        second={
          <>
            <CustomerJobsSection customerId={customerId} />
            <CustomerBillingSection customerId={customerId} />
            {!isTwoPane && <HomeownerLinkSection customerId={customerId} />}
          </>
        }
      />
    </ScreenLayout>
  );
}
