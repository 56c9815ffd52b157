import type { ImportField, ImportKind } from '@domain/imports/fields';

/** The first pattern that matches a normalized column title wins. `null` leaves the column out. */
type TitlePatterns = [RegExp, ImportField | null][];

const customerPatterns: TitlePatterns = [
  [/^is |\b(fax|country|county|created|type|sent|received|subscribed|opt)\b|^billing$/, null],
  // These name a value, and hold something else about it: `Static date`, `Credit balance`.
  [/^(?!.*(install|drill)).*\b(date|year)$|^credit\b/, null],
  [/\be ?mails?\b/, 'email'],
  [/\b(phones?|telephone|tel|mobile|cell)\b|^(home|work|contact) (number|no)$/, 'phone'],
  [
    /^(billing|bill to|mailing)\b.*\b(address|street|city|state|province|zip|postal)\b|^bill to( \d)?$/,
    'billingAddress',
  ],
  [
    /^(j |customer |client |account |cust )?id$|^(customer|client|account|acct|cust) (number|no)$/,
    'sourceId',
  ],
  [/^(first|given)( ?name)?$/, 'firstName'],
  [/^(last( ?name)?|family name|surname)$/, 'lastName'],
  [/^(company|business|organization)( name)?$/, 'companyName'],
  [/^((customer|client|display|full|owner|homeowner|account) ?)*(name)?$/, 'name'],
  [/^(archived|inactive)$/, 'archived'],
  [/\bbalance\b|^(amount )?(due|owed)$/, 'openingBalance'],
  [/^motor (make|brand|manufacturer|mfr)$/, 'motorMake'],
  [/^motor( model.*)?$/, 'motorModel'],
  [/^motor (serial|s n|sn)\b/, 'motorSerial'],
  [/\btank (make|brand|manufacturer|mfr)$/, 'tankMake'],
  [/^(pressure )?tank( model.*)?$/, 'tankModel'],
  [/\btank (serial|s n|sn)\b/, 'tankSerial'],
  [/\btank (size|gal|gallons|capacity)\b/, 'tankGallons'],
  [/^control(ler| box)? (make|brand|manufacturer|mfr)$/, 'controlMake'],
  [/^control(ler| box)?( model.*)?$/, 'controlModel'],
  [/^control(ler| box)? (serial|s n|sn)\b/, 'controlSerial'],
  [/^(pump )?(make|brand|manufacturer|mfr)$/, 'pumpMake'],
  [/^pump$|^(pump )?model\b/, 'pumpModel'],
  [/^(pump )?(serial|s n|sn)\b/, 'pumpSerial'],
  [/^pump (gpm|flow)\b/, 'pumpFlowGpm'],
  [/\b(hp|horsepower)\b/, 'hp'],
  [/\b(volts?|voltage)\b/, 'volts'],
  [
    /^(pump )?(setting|set at|set depth)\b|^pump depth\b|^depth (to |of )?(pump|set)\b/,
    'settingDepthFt',
  ],
  [/^(pump |date )?install(ed|ation)?( date| on)?$/, 'installedAt'],
  [/^static\b|^swl\b|^water level\b|^depth to (water|static)\b/, 'staticLevelFt'],
  [/^pumping (water )?level\b|^pwl\b/, 'pumpingLevelFt'],
  // A well log also has such columns as `Depth to bedrock` and `Depth of casing`.
  [/^(well |total )*depth\b(?! (to|of) (?!well|bottom))/, 'depthFt'],
  [/^(well )?(casing( size| diameter| dia)?|diameter)( in| inches)?$/, 'casingIn'],
  [/^(well )?(yield|gpm|flow)\b/, 'yieldGpm'],
  [/^(year |date )?drilled( year| date)?$|^drill (year|date)$/, 'drilledYear'],
  [/^well( name| number| no)?$/, 'wellName'],
  [/^(well|pump) (notes?|comments?)$/, 'wellNotes'],
  [/^(access|gate|directions)\b|^(address|site|property)( \d+)? notes?$/, 'accessNotes'],
  [/^(customer |client )?(notes?|comments?|memo|remarks|tags)$/, 'notes'],
  [/\b(lat|latitude)$/, 'lat'],
  [/\b(lng|lon|long|longitude)$/, 'lng'],
  [/\b(zip|zipcode|postal|postcode)\b/, 'zip'],
  [/\b(city|town)\b/, 'city'],
  [/\b(state|province)$|^st$/, 'state'],
  [
    /\bstreet\b|\b(address|addr)( line)?( \d)?$|^(site|location|property)$|^ship to( \d)?$/,
    'street',
  ],
];

const itemPatterns: TitlePatterns = [
  [/\b(purchase|cost|account|includes|tax rate)\b/, null],
  [/^((product|service|item|part|full) ?)*(name)?$/, 'itemName'],
  [/\bdesc(ription)?$/, 'description'],
  [/\b(price|rate|amount)\b/, 'price'],
  [/^(units?|uom|u m|unit of measure|per)$/, 'unit'],
  [/^(is )?(taxable|taxed|(sales )?tax( code)?)$/, 'taxable'],
];

export const titlePatternsByKind: Record<ImportKind, TitlePatterns> = {
  customers: customerPatterns,
  items: itemPatterns,
};
