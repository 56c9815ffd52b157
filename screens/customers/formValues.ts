import type { CustomerFields, SiteFields, WellFields } from '../../domain/customers/records';
import { parseInchesInput, parseNumberInput } from '../../domain/numberInput';
import { formatNumberInput } from '../../utils/format';

// Forms hold what was typed, as text. These convert between that and a record's fields.

export type SiteValues = Record<keyof SiteFields, string>;
export type WellValues = Record<keyof WellFields, string>;

export const blankCustomer: CustomerFields = { name: '', phone: '', email: '', notes: '' };
export const blankSite: SiteFields = { address: '', lat: null, lng: null, accessNotes: '' };

export function formatCustomerValues({
  name,
  phone,
  email,
  notes,
}: CustomerFields): CustomerFields {
  return { name, phone, email, notes };
}

export function formatSiteValues({ address, lat, lng, accessNotes }: SiteFields): SiteValues {
  return { address, accessNotes, lat: formatNumberInput(lat), lng: formatNumberInput(lng) };
}

export function parseSiteValues(values: SiteValues): SiteFields {
  return {
    address: values.address.trim(),
    accessNotes: values.accessNotes.trim(),
    lat: parseNumberInput(values.lat),
    lng: parseNumberInput(values.lng),
  };
}

export function formatWellValues(well: WellFields): WellValues {
  return {
    name: well.name,
    depthFt: formatNumberInput(well.depthFt),
    staticLevelFt: formatNumberInput(well.staticLevelFt),
    pumpingLevelFt: formatNumberInput(well.pumpingLevelFt),
    casingIn: formatNumberInput(well.casingIn),
    yieldGpm: formatNumberInput(well.yieldGpm),
    drilledYear: formatNumberInput(well.drilledYear),
    notes: well.notes,
  };
}

export function parseWellValues(values: WellValues): WellFields {
  return {
    name: values.name.trim(),
    depthFt: parseNumberInput(values.depthFt),
    staticLevelFt: parseNumberInput(values.staticLevelFt),
    pumpingLevelFt: parseNumberInput(values.pumpingLevelFt),
    casingIn: parseInchesInput(values.casingIn),
    yieldGpm: parseNumberInput(values.yieldGpm),
    drilledYear: parseNumberInput(values.drilledYear),
    notes: values.notes.trim(),
  };
}
