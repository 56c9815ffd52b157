import type { IconName } from '../../components/Icon';
import type { RatingName } from '../../domain/equipment/ratings';
import type { Equipment, EquipmentFields, EquipmentType } from '../../domain/equipment/records';
import { formatNumber, joinDetails } from '../../domain/format';
import { i18n } from '../../i18n';

export const iconsByType: Record<EquipmentType, IconName> = {
  pump: 'water-outline',
  motor: 'flash-outline',
  tank: 'cube-outline',
  control: 'toggle-outline',
  wire: 'git-commit-outline',
  pipe: 'remove-outline',
};

const unitKeysByRating = {
  flowGpm: 'common.units.gpm',
  hp: 'common.units.hp',
  volts: 'equipment.units.volts',
  settingDepthFt: 'common.units.feet',
  gallons: 'equipment.units.gallons',
  wireGauge: 'equipment.units.gauge',
  pipeSizeIn: 'common.units.inches',
  lengthFt: 'common.units.feet',
} as const;

/** The ratings by which a contractor names an item, as in "a 10 gpm, 1 hp pump". */
const titleRatingsByType: Record<EquipmentType, RatingName[]> = {
  pump: ['flowGpm', 'hp'],
  motor: ['hp', 'volts'],
  tank: ['gallons'],
  control: ['hp', 'volts'],
  wire: ['wireGauge', 'lengthFt'],
  pipe: ['pipeSizeIn', 'lengthFt'],
};

export function getRatingUnit(name: RatingName): string | undefined {
  return name === 'phase' ? undefined : i18n.t(unitKeysByRating[name]);
}

/** Without its unit. `null` when the rating is unknown. */
export function formatRating(item: EquipmentFields, name: RatingName): string | null {
  if (name === 'phase') {
    return item.phase && i18n.t(`equipment.phases.${item.phase}`);
  }
  const value = item[name];
  return typeof value === 'number' ? formatNumber(value, 2) : value;
}

export function formatType(type: EquipmentType): string {
  return i18n.t(`equipment.types.${type}`);
}

/** Such as "Pump · 10 gpm, 1 hp". */
export function formatItemTitle(item: EquipmentFields): string {
  const ratings = titleRatingsByType[item.type]
    .filter(name => item[name] !== null)
    .map(name => `${formatRating(item, name)}\u00a0${getRatingUnit(name)}`);
  return joinDetails(formatType(item.type), ratings.join(', '));
}

export function formatMakeAndModel({ make, model }: EquipmentFields): string {
  return `${make} ${model}`.trim();
}

export function formatSerial({ serial }: EquipmentFields): string {
  return serial && i18n.t('equipment.serial', { serial });
}

/** Such as "Grundfos 10S10-15 · SN K2719044". */
export function formatItemIdentity(item: EquipmentFields): string {
  return joinDetails(formatMakeAndModel(item), formatSerial(item));
}

/** Such as "pump out, pump in". `pulledItems` and `installedItems` are those of one job. */
export function formatJobChanges(pulledItems: Equipment[], installedItems: Equipment[]): string {
  return [
    ...pulledItems.map(({ type }) => i18n.t('equipment.well.itemOut', { type: formatType(type) })),
    ...installedItems.map(({ type }) =>
      i18n.t('equipment.well.itemIn', { type: formatType(type) }),
    ),
  ]
    .join(', ')
    .toLowerCase();
}
