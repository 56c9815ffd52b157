import { defaultDesignOptions } from '@domain/pumps/design';
import { evaluateModel } from '@domain/pumps/evaluation';
import { toChosenModel } from '@domain/pumps/materials';
import { expect, test } from 'vitest';
import { buildUnsavedSizing, downloadText } from '../../../../test/documents';
import { createMember, createOwner } from '../../../../test/members';
import { readPdfPages } from '../../../../test/pdfText';
import { companyCurveFields } from '../../../../test/pumps';
import { createWell, postRecord } from '../../../../test/records';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();
const owner = await createOwner(server);
await owner.api.put('/plan-brand').send({ brand: 'Grundfos' }).expect(200);
const { body: models } = await owner.api.get('/catalog/brands/Grundfos/models');

function buildSizing(modelName, fields = {}) {
  const sizing = buildUnsavedSizing(fields);
  const model = models.find(candidate => candidate.model === modelName);
  return { ...sizing, chosenModel: toChosenModel(evaluateModel(model, sizing)) };
}

async function downloadUnsavedReport(member, sizing) {
  const response = await member.api.post('/sizing-report').send(sizing).expect(200);
  return (await readPdfPages(response.body)).join('\n');
}

test.each([
  'Dana Whitfield',
  'Grundfos · 10SQE07-240',
  'Operating point',
  'Total dynamic head: 267.0 ft',
  '14 AWG copper',
  '40 gal or larger',
  'Pipe length\n300 ft',
])("a saved sizing's report has %j", async expectedText => {
  const sizing = buildSizing('10SQE07-240', { wellId: (await createWell(owner)).id });
  const run = await postRecord(owner, '/sizing-runs', sizing);

  const text = await downloadText(owner, `/sizing-runs/${run.id}/pdf`);

  expect(text).toContain(expectedText);
});

test('a failed check is reported with its figures', async () => {
  const sizing = buildSizing('10SQE07-240', { options: { ...defaultDesignOptions, yieldGpm: 6 } });

  const text = await downloadUnsavedReport(owner, sizing);

  expect(text).toMatch(/Well can keep up\nNo\nDraws .* the yield is 6 gpm/);
});

test("a locked brand's report has the saved figures and no curve", async () => {
  const technician = await createMember(server, owner, 'tech');

  const text = await downloadUnsavedReport(technician, buildSizing('10SQE07-240'));

  expect(text).toContain('14 AWG copper');
  expect(text).not.toContain('Head, ft');
});

test("a company's curve is charted, and labelled as the contractor's", async () => {
  const { id, brand, model, hp } = await postRecord(owner, '/company-curves', companyCurveFields);
  const chosenModel = { id, brand, model, hp, headFt: 290, deliveredGpm: 10.6 };

  const text = await downloadUnsavedReport(owner, buildUnsavedSizing({ chosenModel }));

  expect(text).toContain('Curve entered by the contractor');
});

test('a sizing with a flow of 0 is refused', async () => {
  const sizing = buildUnsavedSizing();

  const response = await owner.api
    .post('/sizing-report')
    .send({ ...sizing, inputs: { ...sizing.inputs, flowGpm: 0 } });

  expect(response.body.fieldErrors).toMatchObject([{ field: 'flowGpm' }]);
});
