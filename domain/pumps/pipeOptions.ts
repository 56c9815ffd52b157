export type PipeMaterial = 'pe' | 'pvc' | 'steel';

export interface PipeOption {
  id: string;
  material: PipeMaterial;
  schedule: string;
  nominalIn: number;
  insideDiameterIn: number;
  c: number;
}

interface PipeSeries {
  material: PipeMaterial;
  schedule: string;
  /** Inside diameter by nominal size, both in inches. */
  insideDiameters: Record<number, number>;
}

const cByMaterial: Record<PipeMaterial, number> = { pe: 150, pvc: 150, steel: 100 };

// The sources of these figures are in docs/sizing.md.
// prettier-ignore
const pipeSeries: PipeSeries[] = [
  { material: 'pe', schedule: 'SIDR', insideDiameters: { 0.5: 0.622, 0.75: 0.824, 1: 1.049, 1.25: 1.38, 1.5: 1.61, 2: 2.067 } },
  { material: 'pvc', schedule: '40', insideDiameters: { 0.5: 0.622, 0.75: 0.824, 1: 1.049, 1.25: 1.38, 1.5: 1.61, 2: 2.067, 2.5: 2.469, 3: 3.068, 3.5: 3.548, 4: 4.026 } },
  { material: 'pvc', schedule: '80', insideDiameters: { 0.5: 0.546, 0.75: 0.742, 1: 0.957, 1.25: 1.278, 1.5: 1.5, 2: 1.939, 2.5: 2.323, 3: 2.9, 3.5: 3.364, 4: 3.826 } },
  { material: 'pvc', schedule: '120', insideDiameters: { 0.5: 0.5, 0.75: 0.71, 1: 0.915, 1.25: 1.23, 1.5: 1.45, 2: 1.875, 2.5: 2.275, 3: 2.8, 3.5: 3.3, 4: 3.626 } },
  { material: 'steel', schedule: '40', insideDiameters: { 0.5: 0.62, 0.75: 0.825, 1: 1.049, 1.25: 1.381, 1.5: 1.612, 2: 2.066, 2.5: 2.468, 3: 3.068, 3.5: 3.548, 4: 4.026 } },
];

/** Ordered by nominal size. */
export const pipeOptions: PipeOption[] = pipeSeries
  .flatMap(({ material, schedule, insideDiameters }) =>
    Object.entries(insideDiameters).map(([nominalIn, insideDiameterIn]) => ({
      id: `${material}-${schedule}-${nominalIn}`,
      material,
      schedule,
      nominalIn: Number(nominalIn),
      insideDiameterIn,
      c: cByMaterial[material],
    })),
  )
  .sort((first, second) => first.nominalIn - second.nominalIn);

export const defaultPipeOptionId = 'pe-SIDR-1';

export function findPipeOption(id: string | null): PipeOption | undefined {
  return pipeOptions.find(option => option.id === id);
}

/** The chosen pipe, or for a custom diameter the Schedule 40 PVC pipe that is nearest to it. */
export function findNearestPipe(pipeOptionId: string | null, pipeIdIn: number): PipeOption {
  const getDistance = (option: PipeOption): number => Math.abs(option.insideDiameterIn - pipeIdIn);
  return (
    findPipeOption(pipeOptionId) ??
    pipeOptions
      .filter(option => option.material === 'pvc' && option.schedule === '40')
      .reduce((nearest, option) => (getDistance(option) < getDistance(nearest) ? option : nearest))
  );
}

/** The larger sizes of the same material and schedule, smallest first. */
export function listLargerPipes({ material, schedule, nominalIn }: PipeOption): PipeOption[] {
  return pipeOptions.filter(
    option =>
      option.material === material && option.schedule === schedule && option.nominalIn > nominalIn,
  );
}
