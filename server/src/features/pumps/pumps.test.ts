import { findMatchingModels } from '@domain/sizing';
import { expect, test } from 'vitest';
import { createMember, createOwner } from '../../../test/members';
import { buildSizingRun, createWell } from '../../../test/records';
import { pullRecords } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { readBundledModels } from './catalogImport';

const server = await startTestServer();

async function createOwnerWithBrand(brand) {
  const owner = await createOwner(server);
  await owner.api.put('/plan-brand').send({ brand }).expect(200);
  return owner;
}

test('the catalog holds 344 models of three brands', async () => {
  const owner = await createOwner(server);

  const response = await owner.api.get('/catalog/brands');

  expect(response.body).toMatchObject([
    { name: 'FloWise', modelCount: 52 },
    { name: 'Grundfos', modelCount: 137 },
    { name: 'Pedrollo', modelCount: 155 },
  ]);
});

test('the flow of every bundled curve increases from point to point', async () => {
  const models = await readBundledModels();

  const unorderedModels = models.filter(({ curve }) =>
    curve.some((point, index) => index > 0 && point.gpm <= curve[index - 1].gpm),
  );

  expect(unorderedModels).toEqual([]);
});

test('10 gpm at 267 ft lists the Grundfos 10S10-15 with 26 ft of surplus', async () => {
  const owner = await createOwnerWithBrand('Grundfos');

  const { body: models } = await owner.api.get('/catalog/brands/Grundfos/models');

  const match = findMatchingModels(models, 10, 267).find(({ model }) => model.model === '10S10-15');
  expect(match.surplusFt).toBeCloseTo(26.4);
});

test('the curves of a locked brand are refused', async () => {
  const owner = await createOwnerWithBrand('Grundfos');

  const response = await owner.api.get('/catalog/brands/Pedrollo/models');

  expect([response.status, response.body.code]).toEqual([403, 'brand_locked']);
});

test('the curves of an expired unlock are refused', async () => {
  const owner = await createOwnerWithBrand('Grundfos');
  await server.database
    .updateTable('brandUnlocks')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .where('memberId', '=', owner.memberId)
    .execute();

  const response = await owner.api.get('/catalog/brands/Grundfos/models');

  expect(response.body.code).toBe('brand_locked');
});

test('locked matches give the names of locked brands and models, and nothing else', async () => {
  const owner = await createOwnerWithBrand('Pedrollo');

  const response = await owner.api.get('/catalog/locked-matches?flowGpm=10&tdhFt=267');

  expect(response.body).toEqual([
    { brand: 'FloWise', modelNames: expect.any(Array) },
    { brand: 'Grundfos', modelNames: expect.arrayContaining(['10S10-15']) },
  ]);
});

test('the plan includes only one brand for a member', async () => {
  const owner = await createOwnerWithBrand('Grundfos');

  const response = await owner.api.put('/plan-brand').send({ brand: 'Pedrollo' });

  expect([response.status, response.body.code]).toEqual([409, 'plan_brand_chosen']);
});

test("a member does not receive a teammate's unlock", async () => {
  const owner = await createOwnerWithBrand('Grundfos');

  const tech = await createMember(server, owner, 'tech');

  expect(await pullRecords(tech, 'brandUnlock')).toEqual([]);
});

test('the server calculates the head of a saved sizing', async () => {
  const owner = await createOwner(server);
  const well = await createWell(owner);

  const response = await owner.api.post('/sizing-runs').send(buildSizingRun(well.id));

  expect(response.body.tdhFt).toBeCloseTo(267.0, 1);
});
