import { idSchema, instantSchema } from '../../../http/schemas';
import { unescapeFormula, wellheadHeader, type WellheadTitle } from '../wellheadLayout';
import { buildCellError, readBoolean } from './cells';
import type { Column } from './columns';
import type { CustomerDraft, SiteDraft, WellDraft } from './drafts';
import type { SheetRow } from './sheet';

type TextReader = (title: WellheadTitle) => string;

export function isWellheadLayout(columns: Column[]): boolean {
  return wellheadHeader.every(title => columns.some(column => column.title === title));
}

function readNumber(readText: TextReader, title: WellheadTitle): number | null {
  const text = readText(title).trim();
  if (Number.isNaN(Number(text))) {
    throw buildCellError({ title, text }, 'not_number');
  }
  return text === '' ? null : Number(text);
}

/** A row that was typed into the export has no ID, and is matched like that of any other file. */
function readId(readText: TextReader, title: WellheadTitle): string | undefined {
  const text = readText(title);
  const id = idSchema.safeParse(text).data;
  if (text && !id) {
    throw buildCellError({ title, text }, 'changed_id');
  }
  return id;
}

function readArchived(readText: TextReader, title: WellheadTitle): boolean {
  return readBoolean({ title, text: readText(title) || 'No' }) === true;
}

function readWell(readText: TextReader): WellDraft | null {
  const fields = {
    name: readText('Well name'),
    depthFt: readNumber(readText, 'Well depth (ft)'),
    staticLevelFt: readNumber(readText, 'Static level (ft)'),
    pumpingLevelFt: readNumber(readText, 'Pumping level (ft)'),
    casingIn: readNumber(readText, 'Casing (in)'),
    yieldGpm: readNumber(readText, 'Yield (gpm)'),
    drilledYear: readNumber(readText, 'Year drilled'),
    notes: readText('Well notes'),
  };
  const id = readId(readText, 'Wellhead well ID');
  const archived = readArchived(readText, 'Well archived');
  return Object.values(fields).some(Boolean) ? { id, fields, archived, equipment: [] } : null;
}

function readSites(readText: TextReader): SiteDraft[] {
  const fields = {
    address: readText('Site address'),
    lat: readNumber(readText, 'Latitude'),
    lng: readNumber(readText, 'Longitude'),
    accessNotes: readText('Access notes'),
  };
  const id = readId(readText, 'Wellhead site ID');
  const archived = readArchived(readText, 'Site archived');
  const well = readWell(readText);
  return well || Object.values(fields).some(Boolean) ? [{ id, fields, archived, well }] : [];
}

/** Reads a row of `buildWellheadRow` verbatim, with none of the normalization that other files get. */
export function readWellheadRow({ cells }: SheetRow, columns: Column[]): CustomerDraft {
  const readText: TextReader = title =>
    unescapeFormula(cells[columns.findIndex(column => column.title === title)] ?? '');
  return {
    id: readId(readText, 'Wellhead customer ID'),
    fields: {
      name: readText('Customer name'),
      phone: readText('Phone'),
      email: readText('Email'),
      notes: readText('Customer notes'),
    },
    archived: readArchived(readText, 'Customer archived'),
    createdAt: instantSchema.safeParse(readText('Customer created')).data,
    balanceCents: 0,
    sites: readSites(readText),
    messages: [],
  };
}
