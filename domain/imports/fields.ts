export const importKinds = ['customers', 'items'] as const;
export type ImportKind = (typeof importKinds)[number];

/** What a column of a spreadsheet can mean. */
export const fieldsByKind = {
  customers: [
    'name',
    'firstName',
    'lastName',
    'companyName',
    'sourceId',
    'phone',
    'email',
    'notes',
    'archived',
    'openingBalance',
    'street',
    'city',
    'state',
    'zip',
    'billingAddress',
    'lat',
    'lng',
    'accessNotes',
    'wellName',
    'depthFt',
    'staticLevelFt',
    'pumpingLevelFt',
    'casingIn',
    'yieldGpm',
    'drilledYear',
    'wellNotes',
    'pumpMake',
    'pumpModel',
    'pumpSerial',
    'pumpFlowGpm',
    'hp',
    'volts',
    'settingDepthFt',
    'installedAt',
    'motorMake',
    'motorModel',
    'motorSerial',
    'tankMake',
    'tankModel',
    'tankSerial',
    'tankGallons',
    'controlMake',
    'controlModel',
    'controlSerial',
  ],
  items: ['itemName', 'description', 'unit', 'price', 'taxable'],
} as const;

export const importFields = [...fieldsByKind.customers, ...fieldsByKind.items] as const;
export type ImportField = (typeof importFields)[number];

/** The types of record that an import adds, each before those that refer to it. */
export const importedTypes = [
  'customer',
  'site',
  'well',
  'equipment',
  'invoice',
  'priceItem',
] as const;
export type ImportedType = (typeof importedTypes)[number];

/** `flagged` selects the added and matched rows that have a message. */
export const rowFilters = ['skipped', 'flagged', 'added', 'matched'] as const;
export type RowFilter = (typeof rowFilters)[number];
