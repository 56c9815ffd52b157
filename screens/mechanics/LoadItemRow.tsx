import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadItem } from '../../domain/mechanics/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useRecord } from '../../store/records/hooks';
import { CheckRow } from './CheckRow';
import { formatQuantity } from './shopText';
import { useShopAccess } from './useShopAccess';

export function LoadItemRow({ item }: { item: LoadItem }): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const { hasAddOn } = useShopAccess();
  const loader = useRecord('member', item.loadedByMemberId);
  return (
    <CheckRow
      title={item.desc}
      subtitle={loader && t('mechanics.loads.loadedBy', { name: loader.name })}
      trailingText={formatQuantity(item)}
      isChecked={item.loadedByMemberId !== null}
      isDisabled={!hasAddOn}
      onChange={isLoaded => submit({ type: 'setItemLoaded', input: { id: item.id, isLoaded } })}
    />
  );
}
