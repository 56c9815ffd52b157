import { formatCents } from '@domain/format';
import { quoteValue } from '../reading/rowError';

const labelsByField: Record<string, string> = {
  lat: 'Latitude',
  lng: 'Longitude',
  accessNotes: 'Access notes',
  depthFt: 'Well depth',
  staticLevelFt: 'Static level',
  pumpingLevelFt: 'Pumping level',
  casingIn: 'Casing',
  yieldGpm: 'Yield',
  drilledYear: 'Year drilled',
  flowGpm: 'Pump flow',
  hp: 'Horsepower',
  settingDepthFt: 'Pump setting',
  gallons: 'Tank size',
  priceCents: 'Price',
  unitCents: 'Opening balance',
};

/** Names a field of a record and its value for the user, such as `Well depth “240”`. */
export function describeValue(field: string, value: unknown): string {
  const label = labelsByField[field] ?? field.charAt(0).toUpperCase() + field.slice(1);
  if (value === null || value === undefined || value === '') {
    return label;
  }
  if (typeof value === 'boolean') {
    return `${label} ${quoteValue(value ? 'Yes' : 'No')}`;
  }
  return `${label} ${quoteValue(field.endsWith('Cents') ? formatCents(Number(value)) : value)}`;
}
