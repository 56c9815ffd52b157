import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/MenuSheet';
import { buildReadingFields } from '../../domain/wellTests/flowTestResults';
import type { FlowMeasurement, FlowTest } from '../../domain/wellTests/records';
import { useAppNavigation } from '../../navigation/routes';
import { useCompany } from '../../store/session/hooks';

interface FlowTestMenuProps {
  test: FlowTest;
  measurements: FlowMeasurement[];
  onDelete(): void;
}

export function FlowTestMenu({ test, measurements, onDelete }: FlowTestMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCompany();

  function handleSaveAsReading(): void {
    const prefill = buildReadingFields(test, measurements, timeZone);
    navigation.navigate('WellReadingEditor', { wellId: test.wellId, prefill });
  }

  return (
    <OverflowMenu
      title={t('wellTests.test.title')}
      items={[
        {
          title: t('wellTests.test.editTitle'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('FlowTestEditor', { flowTestId: test.id }),
        },
        test.pumpStoppedAt !== null && {
          title: t('wellTests.test.saveAsReading'),
          icon: 'analytics-outline',
          onPress: handleSaveAsReading,
        },
        {
          title: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          confirmation: {
            title: t('wellTests.test.deleteTitle'),
            message: t('wellTests.test.deleteMessage'),
          },
          onPress: onDelete,
        },
      ]}
    />
  );
}
