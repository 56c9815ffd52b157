import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { formatCents, formatNumber, joinDetails } from '../../domain/format';
import type { LineFields } from '../../domain/lines';
import { calculateLineCents } from '../../domain/money';
import { usePermission } from '../../store/session/hooks';

/** A line with its amount. A role that may not read prices sees only the quantity. */
export function LineRow({ line, onPress }: { line: LineFields; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const canReadPrices = usePermission('prices.read');
  const quantity = `${formatNumber(line.qty)} ${line.unit}`.trim();
  if (!canReadPrices) {
    return <ListRow title={line.desc} subtitle={quantity} />;
  }
  return (
    <ListRow
      title={line.desc}
      subtitle={joinDetails(
        t('jobs.lines.quantityAtPrice', { quantity, price: formatCents(line.unitCents) }),
        !line.taxable && t('jobs.lines.notTaxed'),
      )}
      trailing={<AppText variant="amount">{formatCents(calculateLineCents(line))}</AppText>}
      onPress={onPress}
    />
  );
}
