import { randomUUID } from 'node:crypto';
import { defaultDesignOptions, type SystemDesign } from '@domain/pumps/design';
import { evaluateModels } from '@domain/pumps/evaluation';
import { toChosenModel } from '@domain/pumps/materials';
import { listUnlockedModels } from '../../src/features/pumps/catalog';
import { choosePlanBrand } from '../../src/features/pumps/unlocks';
import { getDemoWell, type DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';

const design: SystemDesign = {
  inputs: {
    flowGpm: 10,
    pumpLevelFt: 120,
    elevFt: 15,
    psi: 50,
    pipeLenFt: 300,
    pipeIdIn: 1.049,
    c: 150,
  },
  pipeOptionId: 'pe-SIDR-1',
  options: {
    ...defaultDesignOptions,
    staticLevelFt: 62,
    wellDepthFt: 240,
    casingIn: 6,
    yieldGpm: 14,
    pumpSetFt: 200,
  },
};

// The brand is fictitious, because invented figures must never carry a real brand.
const companyCurve = {
  brand: 'Bluestem',
  model: 'B12-150',
  hp: 1.5,
  diameterIn: 4,
  curve: [
    { gpm: 0, headFt: 440 },
    { gpm: 4, headFt: 418 },
    { gpm: 8, headFt: 362 },
    { gpm: 11, headFt: 296 },
    { gpm: 14, headFt: 205 },
    { gpm: 16, headFt: 128 },
  ],
  minGpm: 4,
  maxGpm: null,
  tablePsi: null,
  source: 'Bluestem dealer catalog, page 14',
};

export async function seedSizing(
  { services, actors }: SeedContext,
  wells: DemoWell[],
): Promise<void> {
  for (const actor of [actors.owner, actors.firstTech]) {
    await choosePlanBrand(services.database, actor, 'Grundfos');
  }
  const models = await listUnlockedModels(services.database, actors.firstTech, 'Grundfos');
  const match = evaluateModels(models, design).matches.find(
    candidate => candidate.model.model === '10S10-15',
  );
  if (!match) {
    throw new Error('The catalog has no matching model 10S10-15');
  }
  await applySeedMutations(services, actors.firstTech, [
    {
      type: 'saveSizingRun',
      input: {
        id: randomUUID(),
        wellId: getDemoWell(wells, 'Dana Whitfield').wellId,
        ...design,
        chosenModel: toChosenModel(match),
      },
    },
    { type: 'createCompanyCurve', input: { id: randomUUID(), ...companyCurve } },
  ]);
}
