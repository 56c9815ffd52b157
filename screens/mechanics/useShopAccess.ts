import { useCompany, usePermission } from '../../store/session/hooks';

interface ShopAccess {
  /** Without the add-on every record is read-only, for every role. */
  hasAddOn: boolean;
  canEdit: boolean;
}

export function useShopAccess(): ShopAccess {
  const hasAddOn = useCompany().plan.mechanics;
  return { hasAddOn, canEdit: usePermission('mechanics.edit') && hasAddOn };
}
