import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Section } from '../../components/Section';
import type { Equipment } from '../../domain/equipment/records';
import type { Job } from '../../domain/jobs/records';
import { useToggle } from '../../hooks/useToggle';
import { useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { useSiteWells } from '../customers/useCustomerRecords';
import { EquipmentRow } from './EquipmentRow';
import { EquipmentSheet } from './EquipmentSheet';
import { newRecordId } from './logValues';

function ItemGroup({ title, items }: { title: string; items: Equipment[] }): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <RowGroup>
        {items.map(item => (
          <EquipmentRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </>
  );
}

/** The equipment that went in and came out on a job, with the action that logs more. */
export function JobEquipmentSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const sheet = useToggle();
  const canLog = usePermission('customers.edit') && job.status !== 'cancelled';
  const installedItems = useRecordsBy('equipment', 'installJobId', job.id);
  const pulledItems = useRecordsBy('equipment', 'pullJobId', job.id);
  const firstWell = useSiteWells(job.siteId).find(well => !well.archived);
  return (
    <Section title={t('equipment.title')}>
      <ItemGroup title={t('equipment.job.out')} items={pulledItems} />
      <ItemGroup title={t('equipment.job.in')} items={installedItems} />
      {installedItems.length + pulledItems.length === 0 && (
        <EmptySectionText text={t('equipment.job.none')} />
      )}
      {canLog && (
        <ActionButton
          title={t('equipment.sheet.title')}
          icon="swap-vertical"
          variant="secondary"
          isCompact
          onPress={sheet.open}
        />
      )}
      <EquipmentSheet
        siteId={job.siteId}
        defaultWellId={job.wellId ?? firstWell?.id ?? newRecordId}
        defaultJobId={job.id}
        job={job}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Section>
  );
}
