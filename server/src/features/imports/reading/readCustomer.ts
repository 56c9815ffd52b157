import { normalizePhone } from '@domain/customers/searchText';
import { formatCents } from '@domain/format';
import { isSameAddress } from '@domain/imports/matching';
import type { ImportMessage } from '@domain/imports/messages';
import { checkEmail, checkPhone } from '@domain/validation';
import { buildCellError, readBoolean, readIdentifier, type Cell, type RowCells } from './cells';
import type { DateOrder } from './dates';
import type { CustomerDraft, SiteDraft } from './drafts';
import { readCents, readQuantity } from './numbers';
import { readNotes, readWell } from './readWell';
import { quoteValue, RowError } from './rowError';

/** Collects what a row holds beyond the fields of a customer, so that none of it is lost. */
interface Remarks {
  noteLines: string[];
  messages: ImportMessage[];
}

export interface CustomerLayout {
  dateOrder: DateOrder;
  siteNumbers: number[];
}

const contactFormats = {
  phone: {
    separator: /[;,|\n]| \/ | or /,
    check: checkPhone,
    getKey: normalizePhone,
  },
  email: {
    separator: /[;,|\n]/,
    check: checkEmail,
    getKey: (email: string) => email.toLowerCase(),
  },
};

function joinFilled(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function readName(cells: RowCells, { noteLines }: Remarks): string {
  const personName = joinFilled([cells.getText('firstName'), cells.getText('lastName')], ' ');
  const companyName = cells.getText('companyName');
  const name = cells.getText('name') || companyName || personName;
  if (!/[\p{L}\d]/u.test(name)) {
    throw new RowError({ code: 'no_customer_name' });
  }
  if (companyName && !name.includes(companyName)) {
    noteLines.push(`Company: ${companyName}`);
  }
  if (personName && name === companyName && name !== personName) {
    noteLines.push(`Contact: ${personName}`);
  }
  return name.replace(/\s+/g, ' ');
}

/** Returns the first valid value of `field`. The others go to the notes. */
function readContact(cells: RowCells, field: 'phone' | 'email', remarks: Remarks): string {
  const { separator, check, getKey } = contactFormats[field];
  const validValuesByKey = new Map<string, string>();
  for (const cell of cells.list(field)) {
    for (const value of readIdentifier(cell)
      .split(separator)
      .map(part => part.trim())) {
      if (check(value)) {
        remarks.noteLines.push(`${cell.title}: ${value}`);
        remarks.messages.push({ code: `invalid_${field}`, values: { text: quoteValue(value) } });
      } else if (value && !validValuesByKey.has(getKey(value))) {
        validValuesByKey.set(getKey(value), value);
      }
    }
  }
  const [first = '', ...others] = validValuesByKey.values();
  remarks.noteLines.push(...others.map(value => `Other ${field}: ${value}`));
  return first;
}

/** Restores the leading zeros that a spreadsheet drops from a ZIP code. */
function formatZip(cell: Cell | undefined): string {
  const text = readIdentifier(cell);
  const [, zip, extension] = /^(\d{3,5})(?:-?(\d{4}))?$/.exec(text) ?? [];
  return zip ? joinFilled([zip.padStart(5, '0'), extension ?? ''], '-') : text;
}

function joinLines(addressCells: Cell[], separator: string): string {
  return addressCells.map(({ text }) => text.replace(/,?\n+/g, ', ')).join(separator);
}

function readSite(cells: RowCells, siteNumber: number, remarks: Remarks): SiteDraft[] {
  const street = joinLines(cells.list('street', siteNumber), ' ');
  const region = joinFilled(
    [cells.getText('state', siteNumber), formatZip(cells.find('zip', siteNumber))],
    ' ',
  );
  const town = joinFilled([cells.getText('city', siteNumber), region], ', ');
  const lat = readQuantity(cells.find('lat', siteNumber), 'degrees');
  const lng = readQuantity(cells.find('lng', siteNumber), 'degrees');
  const accessNotes = readNotes(cells, 'accessNotes', siteNumber).join('\n');
  if (street) {
    const address = joinFilled([street, town], ', ');
    return [{ fields: { address, lat, lng, accessNotes }, archived: false, well: null }];
  }
  const details = joinFilled([town, lat === null ? '' : `${lat}, ${lng ?? ''}`, accessNotes], '; ');
  if (details) {
    remarks.noteLines.push(`Location: ${details}`);
    remarks.messages.push({ code: 'no_street', values: { text: quoteValue(details) } });
  }
  return [];
}

/** The billing address is the site of a customer who has no other. */
function readSites(cells: RowCells, layout: CustomerLayout, remarks: Remarks): SiteDraft[] {
  const sites = layout.siteNumbers.flatMap(siteNumber => readSite(cells, siteNumber, remarks));
  const billingCells = cells.list('billingAddress');
  const address = joinLines(
    billingCells.map(cell =>
      /zip|postal/i.test(cell.title) ? { ...cell, text: formatZip(cell) } : cell,
    ),
    ', ',
  );
  if (
    sites.length === 0 &&
    billingCells.some(({ title }) => !/city|state|province|zip|postal/i.test(title))
  ) {
    return [
      { fields: { address, lat: null, lng: null, accessNotes: '' }, archived: false, well: null },
    ];
  }
  if (address && !sites.some(site => isSameAddress(site.fields.address, address))) {
    remarks.noteLines.push(`Billing address: ${address}`);
  }
  return sites;
}

/** Credit exists only as an overpayment, so a negative balance is reported and noted. */
function readBalanceCents(cells: RowCells, remarks: Remarks): number {
  const cents = readCents(cells.find('openingBalance')) ?? 0;
  if (cents < 0) {
    remarks.noteLines.push(`Credit before the import: ${formatCents(-cents)}`);
    remarks.messages.push({ code: 'credit_balance', values: { amount: formatCents(-cents) } });
  }
  return Math.max(0, cents);
}

function readSourceId(cells: RowCells): string {
  const cell = cells.find('sourceId');
  // Jobber writes `client_property`.
  return (cell && /^j\W?id$/i.test(cell.title) ? cell.text.split('_')[0] : cell?.text) ?? '';
}

export function readCustomer(cells: RowCells, layout: CustomerLayout): CustomerDraft {
  const remarks: Remarks = { noteLines: readNotes(cells, 'notes'), messages: [] };
  const nameCell = cells.find('name');
  if (nameCell && nameCell.text.split('\n').length > 2) {
    throw buildCellError(nameCell, 'multiline_name');
  }
  const name = readName(cells, remarks);
  const phone = readContact(cells, 'phone', remarks);
  const email = readContact(cells, 'email', remarks);
  const sites = readSites(cells, layout, remarks);
  const balanceCents = readBalanceCents(cells, remarks);
  const well = readWell(cells, layout.dateOrder);
  if (well && sites.length === 0) {
    throw new RowError({ code: 'no_well_address' });
  }
  return {
    sourceId: readSourceId(cells),
    fields: { name, phone, email, notes: remarks.noteLines.join('\n') },
    archived: readBoolean(cells.find('archived')) ?? false,
    balanceCents,
    sites: sites.map((site, index) => (index === 0 ? { ...site, well } : site)),
    messages: remarks.messages,
  };
}
