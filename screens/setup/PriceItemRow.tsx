import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import type { PriceItem } from '../../domain/company/records';
import { formatCents, joinDetails } from '../../domain/format';
import { AmountColumn } from '../billing/AmountColumn';

interface PriceItemRowProps {
  item: PriceItem;
  onPress?(item: PriceItem): void;
}

export const PriceItemRow = memo(function PriceItemRow({
  item,
  onPress,
}: PriceItemRowProps): ReactElement {
  const { t } = useTranslation();
  const isSoldEach = item.unit === t('setup.priceItem.defaultUnit');
  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails(
        isSoldEach ? t('setup.priceBook.each') : t('setup.priceBook.perUnit', { unit: item.unit }),
        !item.taxable && t('setup.priceBook.noTax'),
      )}
      trailing={
        <AmountColumn>
          <AppText variant="amount">{formatCents(item.priceCents)}</AppText>
          <RecordSyncBadge type="priceItem" id={item.id} />
        </AmountColumn>
      }
      onPress={onPress && (() => onPress(item))}
    />
  );
});
