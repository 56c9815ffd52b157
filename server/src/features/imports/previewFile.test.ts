import { buffer } from 'node:stream/consumers';
import { importLimits } from '@domain/imports/limits';
import { ZipArchive } from 'archiver';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readSample } from '../../../test/imports';
import { previewFile } from './previewFile';

const previewCustomers = content => previewFile('customers', Buffer.from(content));

describe('the samples', () => {
  test("Jobber's rows of one client become one customer with two sites", async () => {
    const { records } = await previewCustomers(readSample('jobber_clients'));

    expect(records).toMatchObject([
      {
        name: 'Rosa Peña',
        sites: [
          { address: '14 Birch Ln, Millbrook, New Hampshire 03301' },
          { address: '220 Lake Rd, Millbrook, New Hampshire 03301' },
        ],
      },
      { name: 'Sam Okafor', sites: [] },
    ]);
  });

  test("Housecall Pro's repeated address columns become sites", async () => {
    const { records } = await previewCustomers(readSample('housecall_pro_customers'));

    expect(records).toMatchObject([
      {
        name: 'Ida Marsh',
        notes: 'Dog in yard.\nWell is behind the barn.',
        sites: [
          { address: '8 Fern Ct, Oakdale, NJ 07601', accessNotes: 'Gate code 4410' },
          { address: '91 Ridge Rd, Oakdale, NJ 07601', accessNotes: '' },
        ],
      },
    ]);
  });

  test("QuickBooks' customers keep their spelling and their balance", async () => {
    const { records } = await previewCustomers(readSample('quickbooks_customers'));

    expect(records).toMatchObject([
      { name: 'José Muñoz', openingBalanceCents: 125_000 },
      { name: 'O’Neil Dairy', openingBalanceCents: 0 },
    ]);
  });

  test("QuickBooks' items lose their category", async () => {
    const { records } = await previewFile('items', readSample('quickbooks_items'));

    expect(records).toEqual([
      { name: 'Submersible 1 hp', unit: 'each', priceCents: 134_000, taxable: true },
      { name: 'Pull and set', unit: 'hour', priceCents: 16_250, taxable: false },
    ]);
  });

  test('a spreadsheet of wells is read with its units and fractions', async () => {
    const { records } = await previewCustomers(readSample('wells_spreadsheet'));

    expect(records.map(customer => customer.sites[0].wells[0])).toMatchObject([
      { depthFt: 240, casingIn: 6, equipment: [{ serial: '00471902', installedAt: '2019-08-03' }] },
      { depthFt: 1020, casingIn: 6.625, equipment: [] },
    ]);
  });
});

describe('file formats', () => {
  test.each([';', '\t', '|'])('the separator %j is detected below a title', async separator => {
    const text = 'Customers, 2027\nNAME_ADDRESS_PHONE\nAnn Lee_1 Oak St, Elgin, TX_5125550100\n';

    const { records } = await previewCustomers(text.replaceAll('_', separator));

    expect(records).toMatchObject([
      { name: 'Ann Lee', sites: [{ address: '1 Oak St, Elgin, TX' }] },
    ]);
  });

  describe.each(['utf8', 'utf16le', 'utf16be', 'windows1252'])('in %s', encoding => {
    test.each(['Peña', 'Zoë Müller', 'Hélène Côté', 'D’Arcy', 'Søren Ås'])(
      '%s keeps its spelling',
      async name => {
        const text = `Name,Zip\nAl Cruz,\n${name},\n`;

        const { records } = await previewCustomers(
          iconv.encode(text, encoding, { addBOM: encoding.startsWith('utf16') }),
        );

        expect(records[1].name).toBe(name);
      },
    );
  });

  test('a workbook is read from the sheet that has the columns', async () => {
    const rows = [
      [null],
      ['Name', 'Street', 'Zip', 'Serial', 'Installed'],
      [null],
      [
        'Ann Lee',
        '1 Oak St',
        3301,
        '00471902',
        { value: new Date('2019-08-03'), format: 'mm/dd/yyyy' },
      ],
      [null, '2 Oak St'],
    ];
    const workbook = writeExcelFile([
      { sheet: 'Cover', data: [['Our wells']] },
      { sheet: 'Wells', data: rows },
    ]);

    const { records, errors, notices } = await previewCustomers(await workbook.toBuffer());

    expect(records[0].sites).toMatchObject([
      {
        address: '1 Oak St, 03301',
        wells: [{ equipment: [{ serial: '00471902', installedAt: '2019-08-03' }] }],
      },
    ]);
    expect(errors).toMatchObject([{ row: 5 }]);
    expect(notices).toEqual([expect.stringContaining('“Wells”')]);
  });

  test('a quotation mark that is never closed is reported with its row', async () => {
    await expect(previewCustomers('Name,Phone\nAnn,\n"Bob,\nCy,\n')).rejects.toMatchObject({
      fieldErrors: [{ code: 'unclosed_quote', limit: 3 }],
    });
  });

  test.each([
    { code: 'import_empty', content: 'Name,Phone\n' },
    { code: 'import_unreadable', content: 'PK\x03\x04 and no archive' },
    { code: 'import_file_too_large', content: 'x'.repeat(importLimits.fileBytes + 1) },
    { code: 'import_too_many_rows', content: `Name\n${'Ann\n'.repeat(importLimits.rowCount + 1)}` },
    { code: 'import_too_many_columns', content: `${'Name,'.repeat(400)}\nAnn` },
  ])('a file is refused with $code', async ({ code, content }) => {
    await expect(previewCustomers(content)).rejects.toMatchObject({ code });
  });

  test('a workbook over 200 MB unzipped is refused', { timeout: 60_000 }, async () => {
    const archive = new ZipArchive({ zlib: { level: 1 } });
    archive.append(Buffer.alloc(importLimits.unzippedBytes + 1), {
      name: 'xl/worksheets/sheet1.xml',
    });
    const [content] = await Promise.all([buffer(archive), archive.finalize()]);

    await expect(previewCustomers(content)).rejects.toMatchObject({
      code: 'import_workbook_too_large',
    });
  });
});
