import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { DomainError } from '@domain/errors';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { maxSheetRowCount, type Sheet, type SheetRow } from './sheet';

const sampleLength = 32_768;
const sliceLength = 16_384;
/** The height of an Excel sheet, which bounds the empty rows too. */
const maxRowNumber = 1_048_576;

function decodeText(content: Buffer): string {
  // chardet is too slow for a whole file, and ASCII bytes say nothing about the encoding.
  const sampleStart = Math.max(0, content.findIndex(byte => byte > 0x7f) - 1024);
  const encoding = chardet.detect(content.subarray(sampleStart, sampleStart + sampleLength)) ?? '';
  if (!iconv.encodingExists(encoding)) {
    throw new DomainError('import_unreadable');
  }
  return iconv.decode(content, encoding);
}

/** Yields to the event loop between slices, so that a long file delays no other request. */
async function* sliceText(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += sliceLength) {
    yield bytes.subarray(offset, offset + sliceLength);
    await setImmediate();
  }
}

export async function readDelimitedText(content: Buffer): Promise<Sheet> {
  const text = decodeText(content);
  if (text.includes('\0')) {
    throw new DomainError('import_unreadable');
  }
  const { meta } = Papa.parse(text.slice(0, sampleLength), { preview: 1, skipEmptyLines: true });
  const parser = parse({
    delimiter: meta.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });
  const rows: SheetRow[] = [];
  let number = 0;
  parser.on('data', (cells: string[]) => {
    number += 1;
    if (cells.some(cell => cell.trim() !== '')) {
      rows.push({ number, cells });
    }
    if (rows.length > maxSheetRowCount || number > maxRowNumber) {
      parser.destroy(new DomainError('import_too_many_rows'));
    }
  });
  try {
    await pipeline(sliceText(text), parser);
  } catch (error) {
    if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') {
      const limit = parser.info.records + 1;
      throw new DomainError('invalid_input', [{ field: 'file', code: 'unclosed_quote', limit }]);
    }
    throw error;
  }
  return { name: '', rows, numericColumnIndexes: new Set() };
}
