import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { joinDetails } from '../../domain/format';
import type { ServiceRequest } from '../../domain/jobs/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { ContactCard } from '../customers/ContactCard';
import { SiteRow } from '../customers/SiteRow';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { WellRow } from '../customers/WellRow';
import { RequestPhotos } from '../homeowners/RequestPhotos';
import { JobRow } from './JobRow';
import { JobStatusBadge } from './JobStatusBadge';
import { formatAge } from './jobText';

const tonesByStatus = { new: 'primary', converted: 'success', closed: 'neutral' } as const;

function MessageCard({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.wrappingRow}>
        <StatusBadge
          tone={tonesByStatus[request.status]}
          label={t(`jobs.requests.statuses.${request.status}`)}
        />
        {request.isNoWater && <StatusBadge tone="error" label={t('jobs.requests.noWater')} />}
      </View>
      <AppText variant="input" selectable>
        {request.message}
      </AppText>
    </Card>
  );
}

function RequestActions({ request }: { request: ServiceRequest }): ReactElement {
  const { id, customerId, wellId, status } = request;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();

  function handleClose(): void {
    if (submit({ type: 'closeServiceRequest', input: { id } })) {
      navigation.goBack();
    }
  }

  return (
    <ButtonRow>
      {status === 'new' && (
        <ActionButton title={t('jobs.requests.close')} variant="secondary" onPress={handleClose} />
      )}
      <ActionButton
        title={t('jobs.requests.convert')}
        onPress={() =>
          navigation.navigate('NewJob', { customerId, wellId: wellId ?? undefined, requestId: id })
        }
      />
    </ButtonRow>
  );
}

export function ServiceRequestDetail({ route }: ScreenProps<'ServiceRequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const request = useRecord('serviceRequest', route.params.requestId);
  const customer = useRecord('customer', request?.customerId);
  const { well, site } = useWellWithParents(request?.wellId);
  const job = useRecord('job', request?.jobId);

  if (!request || !customer) {
    return <UnavailableScreen title={t('jobs.requests.request')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={t('jobs.requests.request')}
      subtitle={joinDetails(customer.name, formatAge(request.createdAt))}
      footer={request.status !== 'converted' && <RequestActions request={request} />}
    >
      <TwoPane
        first={
          <>
            <MessageCard request={request} />
            <RequestPhotos requestId={request.id} />
            {job && (
              <Section title={t('jobs.job')}>
                <RowGroup>
                  <JobRow job={job} trailing={<JobStatusBadge status={job.status} />} />
                </RowGroup>
              </Section>
            )}
          </>
        }
        second={
          <>
            <Section
              title={customer.name}
              note={t('homeowners.openCustomer')}
              onNotePress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
            >
              <ContactCard customer={customer} />
            </Section>
            {well && site && (
              <RowGroup>
                <SiteRow site={site} />
                <WellRow well={well} />
              </RowGroup>
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
