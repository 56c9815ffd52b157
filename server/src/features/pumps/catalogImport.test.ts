import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { listBrands } from './catalog';
import { importCurveFile } from './catalogImport';
import { parseCurveFile } from './curveFile';

const server = await startTestServer();
const header = 'brand,series,model,hp,diameter_in,min_gpm,max_gpm,flow_gpm,head_ft,source_id';

function buildRows(brand, points = ['0,400', '10,290', '15,140'], model = 'B10') {
  return points.map(point => `${brand},B,${model},1,4,5,15,${point},Catalog 2026`);
}

function buildFile(...rows) {
  return Buffer.from([header, ...rows].join('\n'));
}

async function findBrand(name) {
  return (await listBrands(server.database)).find(brand => brand.name === name);
}

test('an imported brand joins the catalog', async () => {
  await importCurveFile(server.database, buildFile(...buildRows('Alpha')));

  expect(await findBrand('Alpha')).toMatchObject({ modelCount: 1 });
});

test('a second import replaces the models of its brand', async () => {
  await importCurveFile(
    server.database,
    buildFile(...buildRows('Beta'), ...buildRows('Beta', undefined, 'B11')),
  );

  await importCurveFile(server.database, buildFile(...buildRows('Beta')));

  expect(await findBrand('Beta')).toMatchObject({ modelCount: 1 });
});

test('one bad row loads no brand of the file', async () => {
  const file = buildFile(...buildRows('Gamma'), ...buildRows('Delta', ['0,400', '10,x', '15,140']));

  await expect(importCurveFile(server.database, file)).rejects.toThrow('Line 6, head_ft "x"');

  expect(await findBrand('Gamma')).toBeUndefined();
});

test('a bundled brand cannot be replaced, in any letter case', async () => {
  const file = buildFile(...buildRows('GRUNDFOS'));

  await expect(importCurveFile(server.database, file)).rejects.toThrow('ships with the server');
});

test('a blank head is an error and not a head of 0', () => {
  const file = buildFile(...buildRows('Alpha', ['0,400', '10,290', '15,140', '16,']));

  expect(() => parseCurveFile(file)).toThrow('Line 5, head_ft ""');
});

test('rows of one model that disagree are reported', () => {
  const file = buildFile(...buildRows('Alpha'), 'Alpha,B,B10,2,4,5,15,12,240,Catalog 2026');

  expect(() => parseCurveFile(file)).toThrow('Line 5, hp "2": Differs from line 2');
});

test('a missing column is named', () => {
  expect(() => parseCurveFile(Buffer.from(header.replace(',hp', '')))).toThrow(/commas: hp$/);
});

test("a spreadsheet's byte order mark, CRLF and empty rows change nothing", () => {
  const rows = buildRows('Alpha');
  const exported = Buffer.from(`\uFEFF${[header, ...rows, ',,,,,,,,,', ''].join('\r\n')}`);

  expect(parseCurveFile(exported)).toEqual(parseCurveFile(buildFile(...rows)));
});
