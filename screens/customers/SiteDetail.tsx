import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Card, RowGroup } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { openSiteInMaps } from '../../utils/externalLinks';
import { ArchivedNotice, RecordMenu } from './RecordActions';
import { useSiteWells } from './useCustomerRecords';
import { WellRow } from './WellRow';

export function SiteDetail({ route }: ScreenProps<'SiteDetail'>): ReactElement {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('customers.edit');
  const site = useRecord('site', siteId);
  const customer = useRecord('customer', site?.customerId);
  const wells = useSiteWells(siteId);

  if (!site) {
    return <UnavailableScreen title={t('customers.site')} reason="missing" />;
  }
  const locationCard = (
    <Card>
      <DetailText label={t('customers.fields.address')} value={site.address} />
      <DetailText
        label={t('customers.detail.coordinates')}
        value={site.lat === null ? t('customers.detail.noCoordinates') : `${site.lat}, ${site.lng}`}
      />
      <DetailText label={t('customers.fields.accessNotes')} value={site.accessNotes} />
      <ActionButton
        title={t('customers.detail.openInMaps')}
        icon="navigate-outline"
        isCompact
        onPress={() => openSiteInMaps(site)}
      />
    </Card>
  );
  const wellSection = (
    <Section
      title={t('customers.detail.wells')}
      note={canEdit ? t('customers.detail.addWell') : undefined}
      onNotePress={() => navigation.navigate('WellEditor', { siteId })}
    >
      {wells.length === 0 ? (
        <EmptySectionText text={t('customers.detail.noWells')} />
      ) : (
        <RowGroup>
          {wells.map(well => (
            <WellRow key={well.id} well={well} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
  return (
    <ScreenLayout
      title={site.address}
      subtitle={customer?.name}
      actions={
        <RecordMenu
          type="site"
          record={site}
          name={site.address}
          onEdit={() => navigation.navigate('SiteEditor', { siteId })}
        />
      }
      body="refresh"
    >
      <ArchivedNotice type="site" record={site} />
      <TwoPane first={locationCard} second={wellSection} />
    </ScreenLayout>
  );
}
