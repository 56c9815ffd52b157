import { formatNumber, joinDetails } from '../../domain/format';
import type { ReadingQuantity, WellReading } from '../../domain/wellTests/records';
import { i18n } from '../../i18n';

const unitKeys = {
  staticLevelFt: 'common.units.feet',
  pumpingLevelFt: 'common.units.feet',
  flowGpm: 'common.units.gpm',
  amps: 'wellTests.units.amps',
  volts: 'wellTests.units.volts',
  insulationMegohms: 'wellTests.units.megohms',
} as const satisfies Record<ReadingQuantity, string>;

export function getQuantityUnit(quantity: ReadingQuantity): string {
  return i18n.t(unitKeys[quantity]);
}

export function formatQuantity(quantity: ReadingQuantity, value: number): string {
  return i18n.t('wellTests.valueWithUnit', {
    value: formatNumber(value),
    unit: getQuantityUnit(quantity),
  });
}

export function formatReading(reading: WellReading): string {
  const format = (quantity: ReadingQuantity): string | null => {
    const value = reading[quantity];
    return value === null ? null : formatQuantity(quantity, value);
  };
  const staticLevel = format('staticLevelFt');
  const pumpingLevel = format('pumpingLevelFt');
  return joinDetails(
    staticLevel && i18n.t('wellTests.readings.static', { value: staticLevel }),
    pumpingLevel && i18n.t('wellTests.readings.pumping', { value: pumpingLevel }),
    format('flowGpm'),
    format('amps'),
    format('volts'),
    format('insulationMegohms'),
  );
}

/** Formats as `4:05`, or as `1:04:05` from one hour. */
export function formatTimer(minutes: number): string {
  const seconds = Math.floor(Math.round(minutes * 60_000) / 1000);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minuteOfHour = Math.floor(seconds / 60) % 60;
  const leadingPart = hours > 0 ? `${hours}:${padDigits(minuteOfHour)}` : minuteOfHour;
  return `${leadingPart}:${padDigits(seconds % 60)}`;
}
