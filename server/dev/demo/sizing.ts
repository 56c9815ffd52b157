import { randomUUID } from 'node:crypto';
import { calculateTdh, findMatchingModels } from '@domain/sizing';
import { listUnlockedModels } from '../../src/features/pumps/catalog';
import { choosePlanBrand } from '../../src/features/pumps/unlocks';
import { getDemoWell, type DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';

const inputs = {
  flowGpm: 10,
  pumpLevelFt: 120,
  elevFt: 15,
  psi: 50,
  pipeLenFt: 300,
  pipeIdIn: 1.049,
  c: 150,
};

export async function seedSizing(
  { services, actors }: SeedContext,
  wells: DemoWell[],
): Promise<void> {
  for (const actor of [actors.owner, actors.firstTech]) {
    await choosePlanBrand(services.database, actor, 'Grundfos');
  }
  const models = await listUnlockedModels(services.database, actors.firstTech, 'Grundfos');
  const match = findMatchingModels(models, inputs.flowGpm, calculateTdh(inputs).tdhFt).find(
    candidate => candidate.model.model === '10S10-15',
  );
  if (!match) {
    throw new Error('The catalog has no matching model 10S10-15');
  }
  const { id, brand, model, hp } = match.model;
  await applySeedMutations(services, actors.firstTech, [
    {
      type: 'saveSizingRun',
      input: {
        id: randomUUID(),
        wellId: getDemoWell(wells, 'Dana Whitfield').wellId,
        inputs,
        pipeOptionId: 'pe-SIDR-1',
        chosenModel: { id, brand, model, hp, headFt: match.headFt },
      },
    },
  ]);
}
