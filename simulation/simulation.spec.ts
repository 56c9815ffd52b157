import { expect, test } from '@playwright/test';
import { events } from './events';
import { runSimulation } from './runSimulation';

const seeds = (process.env.SIMULATION_SEEDS ?? '1').split(',').map(Number);
const mutationCount = Number(process.env.SIMULATION_MUTATIONS ?? 2000);
const roundCount = 10;
const timeoutPerMutationMs = 200;
const faultLabels = events.flatMap(event => event.label ?? []);

test.describe.configure({ mode: 'parallel', timeout: mutationCount * timeoutPerMutationMs });

for (const seed of seeds) {
  test(`phones lose and repeat none of ${mutationCount} mutations under faults, seed ${seed}`, async ({
    baseURL,
  }) => {
    const counts = await runSimulation({ seed, mutationCount, roundCount, serverUrl: baseURL });

    console.table(counts);
    // A run in which a fault never happened shows nothing about that fault.
    expect(Object.keys(counts)).toEqual(expect.arrayContaining(faultLabels));
  });
}
