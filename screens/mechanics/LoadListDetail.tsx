import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { IconAction } from '../../components/IconAction';
import { OverflowMenu } from '../../components/MenuSheet';
import { ScreenLayout } from '../../components/ScreenLayout';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { JobRow } from '../jobs/JobRow';
import { AddOnNotice } from './AddOnNotice';
import { LoadItemRow } from './LoadItemRow';
import { LoadProgress } from './LoadProgress';
import { formatTruckName } from './shopText';
import { useLoadItems } from './useLoadItems';
import { useShopAccess } from './useShopAccess';

function LoadListMenu({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();

  function handleDelete(): void {
    if (submit({ type: 'deleteLoadList', input: { id: jobId } })) {
      navigation.goBack();
    }
  }

  return (
    <OverflowMenu
      title={t('mechanics.loads.title')}
      items={[
        {
          title: t('mechanics.loads.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('LoadListEditor', { jobId }),
        },
        {
          title: t('mechanics.loads.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          confirmation: {
            title: t('common.question', { action: t('mechanics.loads.delete') }),
            message: t('mechanics.loads.deleteMessage'),
            confirmTitle: t('common.delete'),
          },
          onPress: handleDelete,
        },
      ]}
    />
  );
}

export function LoadListDetail({ route }: ScreenProps<'LoadListDetail'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasAddOn, canEdit } = useShopAccess();
  const { formatDay } = useDateFormat();
  const job = useRecord('job', jobId);
  const list = useRecord('loadList', jobId);
  const truck = useRecord('truck', list?.truckId);
  const items = useLoadItems(jobId);

  if (!job || !list) {
    return <UnavailableScreen title={t('mechanics.loads.title')} reason="missing" />;
  }
  return (
    <ScreenLayout
      isSingleColumn
      title={t('mechanics.loads.title')}
      subtitle={
        truck
          ? joinDetails(formatTruckName(truck), truck.description)
          : t('mechanics.loads.noTruckYet')
      }
      actions={canEdit && <LoadListMenu jobId={jobId} />}
      body="refresh"
    >
      <AddOnNotice />
      <RowGroup>
        <JobRow job={job} detail={job.date && formatDay(job.date)} />
      </RowGroup>
      {items.length === 0 ? (
        <EmptySectionText text={t('mechanics.loads.empty')} />
      ) : (
        <>
          <View style={layout.spreadRow}>
            <AppText role="heading" variant="sectionTitle" color="primary">
              {t('mechanics.items')}
            </AppText>
            <LoadProgress items={items} />
          </View>
          <RowGroup>
            {items.map(item => (
              <View key={item.id} style={layout.row}>
                <View style={layout.fill}>
                  <LoadItemRow item={item} />
                </View>
                {canEdit && (
                  <IconAction
                    icon="create-outline"
                    variant="plain"
                    color="muted"
                    label={t('mechanics.loads.editNamedItem', { name: item.desc })}
                    onPress={() => navigation.navigate('LoadItemEditor', { itemId: item.id })}
                  />
                )}
              </View>
            ))}
          </RowGroup>
        </>
      )}
      <ButtonRow>
        {canEdit && (
          <ActionButton
            title={t('mechanics.addItem')}
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('LoadItemEditor', { jobId })}
          />
        )}
        {hasAddOn && (
          <ActionButton
            title={t('mechanics.orders.request')}
            icon="cart-outline"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('ShopOrderEditor', { jobId })}
          />
        )}
      </ButtonRow>
    </ScreenLayout>
  );
}
