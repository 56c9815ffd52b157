import type { AppNavigation } from '../../navigation/routes';
import type { Corrections } from '../sync/corrections';

function openLogCorrection(navigation: AppNavigation, _input: unknown, rejectedId: string): void {
  navigation.navigate('EquipmentLogCorrection', { rejectedId });
}

export const equipmentCorrections: Corrections = {
  installEquipment: openLogCorrection,
  pullEquipment: openLogCorrection,
  pullUnlistedEquipment: openLogCorrection,
  replaceEquipment: openLogCorrection,
  updateEquipment: (navigation, { id }, rejectedId) =>
    navigation.navigate('EquipmentEditor', { equipmentId: id, rejectedId }),
};
