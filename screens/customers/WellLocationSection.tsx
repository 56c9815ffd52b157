import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Site } from '../../domain/customers/records';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { RecordStateBadge } from './RecordStateBadge';
import { SiteRow } from './SiteRow';

/** Leads to the site and the customer of a well that was opened from a search or a list. */
export function WellLocationSection({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customer = useRecord('customer', site.customerId);
  return (
    <Section title={t('customers.detail.siteAndCustomer')}>
      <RowGroup>
        <SiteRow site={site} />
        {customer && (
          <ListRow
            title={customer.name}
            subtitle={customer.phone}
            leading={<IconTile icon="person-outline" tone="neutral" />}
            trailing={<RecordStateBadge type="customer" record={customer} />}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
