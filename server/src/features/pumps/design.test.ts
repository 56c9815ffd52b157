import { defaultDesignOptions } from '@domain/pumps/design';
import { evaluateModels } from '@domain/pumps/evaluation';
import { findMatchingModels } from '@domain/sizing';
import { describe, expect, test } from 'vitest';
import { createMember, createOwner } from '../../../test/members';
import { companyCurveFields } from '../../../test/pumps';
import { buildSizingRun, postRecord } from '../../../test/records';
import { pullRecords } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { readBundledModels } from './catalogImport';

const server = await startTestServer();
const models = await readBundledModels();

describe('10 gpm at 267 ft', () => {
  const design = { ...buildSizingRun(null), options: defaultDesignOptions };
  const grundfosModels = models.filter(model => model.brand === 'Grundfos');

  test('the 45S50-9 stays the first Grundfos match and is oversized', () => {
    const [first] = evaluateModels(grundfosModels, design).matches;

    expect([first.model.model, first.flowFit]).toEqual(['45S50-9', 'below']);
  });

  test('the 45S50-9 is not the best fit even as the only match', () => {
    const onlyModel = models.filter(model => model.model === '45S50-9');

    expect(evaluateModels(onlyModel, design).bestFit).toBeNull();
  });

  test('the checks do not change the order of the matches', () => {
    const expectedIds = findMatchingModels(models, 10, 266.97).map(match => match.model.id);

    expect(evaluateModels(models, design).matches.map(match => match.model.id)).toEqual(
      expectedIds,
    );
  });
});

test('the head of a saved sizing includes its fittings', async () => {
  const owner = await createOwner(server);
  const options = { ...defaultDesignOptions, fittingCounts: { elbow: 10 } };

  const run = await postRecord(owner, '/sizing-runs', { ...buildSizingRun(null), options });

  expect(run).toMatchObject({ options, tdhFt: expect.closeTo(268.6, 1) });
});

test("a technician's curve syncs to the owner, who has no unlock", async () => {
  const owner = await createOwner(server);
  const tech = await createMember(server, owner, 'tech');

  const curve = await postRecord(tech, '/company-curves', companyCurveFields);

  expect(await pullRecords(owner, 'companyCurve')).toEqual([curve]);
});

test('a mechanic receives no company curve', async () => {
  const owner = await createOwner(server);
  await postRecord(owner, '/company-curves', companyCurveFields);

  const mechanic = await createMember(server, owner, 'mechanic');

  expect(await pullRecords(mechanic, 'companyCurve')).toEqual([]);
});
