import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Job } from '../../domain/jobs/records';
import { isJobOpen } from '../../domain/jobs/status';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { LoadItemRow } from './LoadItemRow';
import { LoadProgress } from './LoadProgress';
import { OrderSection } from './OrderSection';
import { formatTruckName } from './shopText';
import { useLoadItems } from './useLoadItems';
import { useShopAccess } from './useShopAccess';

/** What goes on the truck for a job, and the parts on order for it. */
export function JobLoadListSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasAddOn, canEdit } = useShopAccess();
  const params = { jobId: job.id };
  const list = useRecord('loadList', job.id);
  const truck = useRecord('truck', list?.truckId);
  const items = useLoadItems(job.id);
  const orders = useRecordsBy('shopOrder', 'jobId', job.id);
  const canPrepare = hasAddOn && isJobOpen(job);
  return (
    <>
      {(list || canPrepare) && (
        <Section
          title={t('mechanics.loads.title')}
          note={canPrepare ? t('mechanics.orders.request') : undefined}
          onNotePress={() => navigation.navigate('ShopOrderEditor', params)}
        >
          {list ? (
            <RowGroup>
              <ListRow
                title={truck ? formatTruckName(truck) : t('mechanics.loads.noTruckYet')}
                subtitle={truck?.description}
                leading={<IconTile icon="car-outline" />}
                trailing={<LoadProgress items={items} />}
                onPress={() => navigation.navigate('LoadListDetail', params)}
              />
              {items.map(item => (
                <LoadItemRow key={item.id} item={item} />
              ))}
            </RowGroup>
          ) : (
            <RowGroup>
              <ListRow
                title={t(canEdit ? 'mechanics.loads.make' : 'mechanics.loads.noListYet')}
                subtitle={t(canEdit ? 'mechanics.loads.makeHint' : 'mechanics.loads.noListHint')}
                leading={<IconTile icon="cube-outline" tone={canEdit ? 'primary' : 'neutral'} />}
                onPress={canEdit ? () => navigation.navigate('LoadListEditor', params) : undefined}
              />
            </RowGroup>
          )}
        </Section>
      )}
      <OrderSection title={t('mechanics.orders.title')} orders={orders} />
    </>
  );
}
