import type { Customer, Site, Well } from '@domain/customers/records';

const titles = [
  'Wellhead customer ID',
  'Customer name',
  'Phone',
  'Email',
  'Customer notes',
  'Customer archived',
  'Customer created',
  'Wellhead site ID',
  'Site address',
  'Latitude',
  'Longitude',
  'Access notes',
  'Site archived',
  'Wellhead well ID',
  'Well name',
  'Well depth (ft)',
  'Static level (ft)',
  'Pumping level (ft)',
  'Casing (in)',
  'Yield (gpm)',
  'Year drilled',
  'Well notes',
  'Well archived',
] as const;

export type WellheadTitle = (typeof titles)[number];

/** The header of the customers file of a full export. The importer reads this layout verbatim. */
export const wellheadHeader: WellheadTitle[] = [...titles];

// The leading apostrophes are matched too, so that text such as `'=1` survives the round trip.
const formulaPattern = /^'*[=+\-@\t\r＝＋－＠]/;

function escapeFormula(text: string): string {
  return formulaPattern.test(text) ? `'${text}` : text;
}

/** Removes the apostrophe that keeps a spreadsheet from evaluating `text` as a formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && formulaPattern.test(text) ? text.slice(1) : text;
}

function formatCell(value: string | number | boolean | null | undefined): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'string' ? escapeFormula(value) : String(value ?? '');
}

/**
 * One row under `wellheadHeader`, with its text already formula-escaped. A file has one row for
 * each well, each site without wells and each customer without sites.
 */
export function buildWellheadRow(
  customer: Customer,
  site?: Site | null,
  well?: Well | null,
): string[] {
  return [
    customer.id,
    customer.name,
    customer.phone,
    customer.email,
    customer.notes,
    customer.archived,
    customer.createdAt,
    site?.id,
    site?.address,
    site?.lat,
    site?.lng,
    site?.accessNotes,
    site?.archived,
    well?.id,
    well?.name,
    well?.depthFt,
    well?.staticLevelFt,
    well?.pumpingLevelFt,
    well?.casingIn,
    well?.yieldGpm,
    well?.drilledYear,
    well?.notes,
    well?.archived,
  ].map(formatCell);
}
