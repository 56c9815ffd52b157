import type { CustomerFields, Site, Well, WellFields } from '../customers/records';
import { normalizePhone, normalizeText } from '../customers/searchText';
import type { Equipment } from '../equipment/records';
import { normalizeSerial } from '../equipment/serial';

const abbreviationsByWord = new Map(
  Object.entries({
    avenue: 'ave',
    boulevard: 'blvd',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    highway: 'hwy',
    lane: 'ln',
    place: 'pl',
    road: 'rd',
    route: 'rt',
    street: 'st',
    trail: 'trl',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

function listAddressWords(text: string): string[] {
  return normalizeText(text)
    .split(' ')
    .filter(Boolean)
    .map(word => abbreviationsByWord.get(word) ?? word);
}

function isEqualAddress(first: string, second: string): boolean {
  return listAddressWords(first).join() === listAddressWords(second).join();
}

/** True also when one address stops short of the other's town, state or ZIP code. */
export function isSameAddress(first: string, second: string): boolean {
  const secondWords = listAddressWords(second);
  const isPrefix = listAddressWords(first)
    .slice(0, secondWords.length)
    .every((word, index) => word === secondWords[index]);
  const getStreet = (address: string): string => address.split(',')[0] ?? '';
  return (
    isPrefix &&
    (isEqualAddress(getStreet(first), getStreet(second)) || isEqualAddress(first, second))
  );
}

export function findMatchingSite(sites: readonly Site[], address: string): Site | undefined {
  return (
    sites.find(site => site.address === address) ??
    sites.find(site => isSameAddress(site.address, address))
  );
}

/** The keys that identify a customer: the name with the phone number, and with the email address. */
export function listContactKeys({ name, phone, email }: CustomerFields): string[] {
  return [normalizePhone(phone), email.toLowerCase()]
    .filter(Boolean)
    .map(contact => `${normalizeText(name)}|${contact}`);
}

/** Namesakes with no contact key in common are different people if both have a phone or an email. */
export function hasComparableContact(first: CustomerFields, second: CustomerFields): boolean {
  return Boolean((first.phone && second.phone) || (first.email && second.email));
}

/** Without a name, a well is recognized by the facts that do not change over the years. */
export function findMatchingWell(wells: readonly Well[], fields: WellFields): Well | undefined {
  const isCompatible = (well: Well): boolean =>
    (['depthFt', 'casingIn', 'drilledYear'] as const).every(
      fact => well[fact] === null || fields[fact] === null || well[fact] === fields[fact],
    );
  return fields.name
    ? wells.find(well => normalizeText(well.name) === normalizeText(fields.name))
    : wells.find(isCompatible);
}

type EquipmentIdentity = Pick<Equipment, 'type' | 'make' | 'model' | 'serial'>;

export function isSameEquipment(first: EquipmentIdentity, second: EquipmentIdentity): boolean {
  const getKey = ({ serial, make, model }: EquipmentIdentity): string =>
    normalizeSerial(serial) || normalizeText(`${make} ${model}`);
  return first.type === second.type && getKey(first) === getKey(second);
}

/** Punctuation is kept, because `1/2 hp` and `1.2 hp` are different items. */
export function getPriceItemKey(name: string): string {
  return name.toLowerCase().replace(/\s+/g, ' ');
}
