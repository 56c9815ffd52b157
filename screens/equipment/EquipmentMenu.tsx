import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/MenuSheet';
import type { Equipment } from '../../domain/equipment/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';
import { formatItemTitle } from './equipmentText';

export function EquipmentMenu({ item }: { item: Equipment }): ReactElement {
  const { id, status } = item;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const canEdit = usePermission('customers.edit');
  const canDelete = usePermission('customers.archive');

  function handleDelete(): void {
    if (submit({ type: 'deleteEquipment', input: { id } })) {
      navigation.goBack();
    }
  }

  return (
    <OverflowMenu
      title={formatItemTitle(item)}
      items={[
        canEdit && {
          title: t('equipment.detail.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('EquipmentEditor', { equipmentId: id }),
        },
        canEdit &&
          status === 'pulled' && {
            title: t('equipment.detail.undoPull'),
            icon: 'arrow-undo-outline',
            onPress: () => submit({ type: 'undoEquipmentPull', input: { id } }),
          },
        canDelete && {
          title: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          confirmation: {
            title: t('equipment.detail.deleteTitle'),
            message: t('equipment.detail.deleteMessage'),
          },
          onPress: handleDelete,
        },
      ]}
    />
  );
}
