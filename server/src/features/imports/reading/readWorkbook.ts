import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import { DomainError } from '@domain/errors';
import { importLimits } from '@domain/imports/limits';
import yauzl from 'yauzl';
import { resolveServerPath } from '../../../paths';
import { maxSheetRowCount, type Sheet } from './sheet';

type CellValue = string | number | boolean | Date | null;

interface WorkbookSheet {
  name: string;
  rows: { number: number; cells: CellValue[] }[];
}

const maxWorkerHeapMb = 320;

async function assertUnzippedSize(content: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(content);
  let unzippedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unzippedBytes += entry.uncompressedSize;
    if (unzippedBytes > importLimits.unzippedBytes) {
      throw new DomainError('import_workbook_too_large');
    }
    // yauzl fails the stream of an entry that is larger than it declares.
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

async function parseInWorker(content: Buffer): Promise<WorkbookSheet[]> {
  const worker = new Worker(resolveServerPath('workers/readWorkbook.js'), {
    workerData: { content, maxRowCount: maxSheetRowCount },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: maxWorkerHeapMb },
  });
  const [sheets] = await once(worker, 'message');
  return sheets;
}

function formatCell(value: CellValue): string {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '';
  }
  // Excel shows 15 digits, which hides binary noise such as 162.50000000000003.
  return String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? ''));
}

function toSheet({ name, rows }: WorkbookSheet): Sheet {
  const numericColumnIndexes = new Set<number>();
  const textRows = rows.map(({ number, cells }) => ({
    number,
    cells: cells.map((cell, index) => {
      if (typeof cell === 'number') {
        numericColumnIndexes.add(index);
      }
      return formatCell(cell);
    }),
  }));
  return { name, rows: textRows, numericColumnIndexes };
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    await assertUnzippedSize(content);
    return (await parseInWorker(content)).map(toSheet);
  } catch (error) {
    if (error instanceof DomainError) {
      throw error;
    }
    const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw new DomainError(isOutOfMemory ? 'import_workbook_too_large' : 'import_unreadable');
  }
}
