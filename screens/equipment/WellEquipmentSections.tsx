import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Section } from '../../components/Section';
import { useRecordsBy } from '../../store/records/hooks';
import { sortNewestFirst } from '../../utils/sorting';
import { EquipmentRow } from './EquipmentRow';
import { useExpandableList } from './useExpandableList';
import { useInstalledItems } from './useWellRecords';

export function InstalledSection({ wellId }: { wellId: string }): ReactElement {
  const { t } = useTranslation();
  const items = useInstalledItems(wellId);
  return (
    <Section title={t('equipment.well.installed')}>
      {items.length === 0 ? (
        <EmptySectionText text={t('equipment.well.noneInstalled')} />
      ) : (
        <RowGroup>
          {items.map(item => (
            <EquipmentRow key={item.id} item={item} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function PulledSection({ wellId }: { wellId: string }): ReactElement | null {
  const { t } = useTranslation();
  const pulledItems = useRecordsBy('equipment', 'wellId', wellId).filter(
    item => item.status === 'pulled',
  );
  const { shownItems, ...expansion } = useExpandableList(
    sortNewestFirst(pulledItems, item => item.pulledAt ?? ''),
    2,
  );
  if (shownItems.length === 0) {
    return null;
  }
  return (
    <Section title={t('equipment.well.pulled')} {...expansion}>
      <RowGroup>
        {shownItems.map(item => (
          <EquipmentRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}
