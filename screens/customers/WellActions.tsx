import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import type { Well } from '../../domain/customers/records';
import { findCurrentJob } from '../../domain/equipment/visits';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';
import { EquipmentSheet } from '../equipment/EquipmentSheet';
import { useWellJobs } from '../equipment/useWellRecords';

export function WellActions({
  well,
  customerId,
}: {
  well: Well;
  customerId: string;
}): ReactElement {
  const { id: wellId, siteId } = well;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAddJob = usePermission('jobs.edit');
  const canSize = usePermission('sizing.edit');
  const canLog = usePermission('customers.edit');
  const currentJob = findCurrentJob(useWellJobs(wellId), useToday());
  const sheet = useToggle();
  return (
    <View>
      <ButtonRow>
        {canAddJob && (
          <ActionButton
            title={t('equipment.well.newJob')}
            icon="add"
            isCompact
            onPress={() => navigation.navigate('NewJob', { customerId, wellId })}
          />
        )}
        {canSize && (
          <ActionButton
            title={t('sizing.sizePump')}
            icon="speedometer-outline"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Sizing', { wellId })}
          />
        )}
        {canLog && (
          <ActionButton
            title={t('equipment.well.inOut')}
            icon="swap-vertical"
            variant="secondary"
            isCompact
            onPress={sheet.open}
          />
        )}
      </ButtonRow>
      <EquipmentSheet
        siteId={siteId}
        defaultWellId={wellId}
        defaultJobId={currentJob?.id ?? null}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </View>
  );
}
