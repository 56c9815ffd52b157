import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ExpandableRows } from '../../components/ExpandableRows';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import type { TruckTool } from '../../domain/mechanics/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useShopAccess } from './useShopAccess';
import { useTools } from './useTrucks';

function ToolRow({ tool }: { tool: TruckTool }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canEdit } = useShopAccess();
  const { formatDayOfInstant } = useDateFormat();
  return (
    <ListRow
      title={tool.name}
      subtitle={
        tool.checkedAt
          ? t('mechanics.tools.checkedOn', { day: formatDayOfInstant(tool.checkedAt) })
          : t('mechanics.tools.neverChecked')
      }
      trailing={
        tool.status === 'missing' && (
          <StatusBadge tone="warning" label={t('mechanics.tools.missing')} />
        )
      }
      onPress={
        canEdit ? () => navigation.navigate('TruckToolEditor', { toolId: tool.id }) : undefined
      }
    />
  );
}

export function ToolSection({ truckId }: { truckId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canEdit } = useShopAccess();
  const tools = useTools(truckId);
  const missingTools = tools.filter(tool => tool.status === 'missing');
  const presentTools = tools.filter(tool => tool.status === 'present');
  return (
    <Section
      title={t('mechanics.tools.title')}
      note={canEdit ? t('mechanics.tools.add') : undefined}
      onNotePress={() => navigation.navigate('TruckToolEditor', { truckId })}
    >
      {tools.length === 0 ? (
        <EmptySectionText text={t('mechanics.tools.empty')} />
      ) : (
        <ExpandableRows
          items={[...missingTools, ...presentTools]}
          renderRow={tool => <ToolRow key={tool.id} tool={tool} />}
        />
      )}
      {canEdit && tools.length > 0 && (
        <ActionButton
          title={t('mechanics.tools.check')}
          icon="checkbox-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('ToolCheck', { truckId })}
        />
      )}
    </Section>
  );
}
