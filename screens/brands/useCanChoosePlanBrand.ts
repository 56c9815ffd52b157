import { selectHasPlanBrand } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';

export function useCanChoosePlanBrand(): boolean {
  const canEditSizing = usePermission('sizing.edit');
  const hasPlanBrand = useAppSelector(selectHasPlanBrand);
  return canEditSizing && !hasPlanBrand;
}
