import { formatNumber, joinDetails } from '../../domain/format';
import type {
  LoadItemFields,
  MeterReadings,
  ServiceInterval,
  Truck,
} from '../../domain/mechanics/records';
import type { ServiceStatus } from '../../domain/mechanics/serviceStatus';
import { i18n } from '../../i18n';

const maxSummaryItemCount = 2;

export function formatTruckName({ unitNumber }: Truck): string {
  return i18n.t('mechanics.truckName', { unitNumber });
}

function formatAmount(unit: ServiceStatus['unit'] | 'months', count: number | null): string | null {
  return count === null
    ? null
    : i18n.t(`mechanics.amounts.${unit}`, { count, value: formatNumber(count) });
}

export function formatMeters({ odometerMiles, engineHours }: MeterReadings): string {
  return joinDetails(formatAmount('miles', odometerMiles), formatAmount('hours', engineHours));
}

export function formatPeriods({ everyMiles, everyHours, everyMonths }: ServiceInterval): string {
  const periods = [
    formatAmount('miles', everyMiles),
    formatAmount('hours', everyHours),
    formatAmount('months', everyMonths),
  ];
  return i18n.t('mechanics.intervals.every', {
    periods: periods.filter(Boolean).join(i18n.t('mechanics.intervals.periodSeparator')),
  });
}

export function formatRemaining({ unit, remaining }: ServiceStatus): string {
  if (remaining === 0) {
    return i18n.t('mechanics.intervals.dueNow');
  }
  const amount = formatAmount(unit, Math.abs(remaining));
  return i18n.t(remaining < 0 ? 'mechanics.intervals.past' : 'mechanics.intervals.left', {
    amount,
  });
}

/** Such as "Oil filter · Drop pipe · +3 more". */
export function formatItemSummary(items: readonly { desc: string }[]): string {
  const remainingCount = items.length - maxSummaryItemCount;
  return joinDetails(
    ...items.slice(0, maxSummaryItemCount).map(item => item.desc),
    remainingCount > 0 && i18n.t('mechanics.moreItems', { count: remainingCount }),
  );
}

export function formatQuantity({ qty, unit }: LoadItemFields): string {
  return `${formatNumber(qty)} ${unit}`.trim();
}
