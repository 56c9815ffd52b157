// read-excel-file parses synchronously, so it runs in a worker thread. This file is not compiled.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

const { content, maxRowCount } = workerData;
const sheets = await readExcelFile(Buffer.from(content), { trim: false });

// One row beyond `maxRowCount` is enough for the caller to refuse the sheet.
parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((cells, index) => ({ number: index + 1, cells }))
      .filter(({ cells }) => cells.some(cell => cell !== null))
      .slice(0, maxRowCount + 1),
  })),
);
