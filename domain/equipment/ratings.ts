import type { EquipmentRatings, EquipmentType } from './records';

export type RatingName = keyof EquipmentRatings;

export const ratingNamesByType: Record<EquipmentType, RatingName[]> = {
  pump: ['flowGpm', 'hp', 'volts', 'phase', 'settingDepthFt'],
  motor: ['hp', 'volts', 'phase'],
  tank: ['gallons'],
  control: ['hp', 'volts'],
  wire: ['wireGauge', 'lengthFt'],
  pipe: ['pipeSizeIn', 'lengthFt'],
};

/** The ratings that every item of one model shares, unlike its setting depth or its length. */
export const modelRatingNames: RatingName[] = [
  'flowGpm',
  'hp',
  'volts',
  'phase',
  'gallons',
  'wireGauge',
  'pipeSizeIn',
];

export const blankRatings: EquipmentRatings = {
  flowGpm: null,
  hp: null,
  volts: null,
  phase: null,
  settingDepthFt: null,
  gallons: null,
  wireGauge: null,
  pipeSizeIn: null,
  lengthFt: null,
};

/** Returns the ratings that `type` has, with `null` for every other. */
export function pickRatings(type: EquipmentType, ratings: EquipmentRatings): EquipmentRatings {
  const entries = ratingNamesByType[type].map(name => [name, ratings[name]]);
  return { ...blankRatings, ...Object.fromEntries(entries) };
}
