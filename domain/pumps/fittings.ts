export const fittingTypes = [
  'elbow',
  'teeRun',
  'teeBranch',
  'checkValve',
  'gateValve',
  'coupling',
  'adapter',
] as const;
export type FittingType = (typeof fittingTypes)[number];
export type FittingCounts = Partial<Record<FittingType, number>>;

export const maxFittingSizeIn = 2.5;

// Feet of pipe by nominal size. The source, named in docs/sizing.md, gives plastic and steel alike.
const equivalentLengths: Record<FittingType, Record<number, number>> = {
  elbow: { 0.5: 2, 0.75: 2, 1: 3, 1.25: 4, 1.5: 4, 2: 5, 2.5: 6 },
  teeRun: { 0.5: 1, 0.75: 2, 1: 2, 1.25: 3, 1.5: 3, 2: 4, 2.5: 4 },
  teeBranch: { 0.5: 4, 0.75: 5, 1: 6, 1.25: 7, 1.5: 8, 2: 11, 2.5: 13 },
  checkValve: { 0.5: 5, 0.75: 7, 1: 9, 1.25: 12, 1.5: 13, 2: 17, 2.5: 21 },
  gateValve: { 0.5: 1, 0.75: 1, 1: 1, 1.25: 1, 1.5: 2, 2: 2, 2.5: 2 },
  coupling: { 0.5: 3, 0.75: 3, 1: 3, 1.25: 3, 1.5: 3, 2: 3, 2.5: 3 },
  adapter: { 0.5: 3, 0.75: 3, 1: 3, 1.25: 3, 1.5: 3, 2: 3, 2.5: 3 },
};

/** The length of straight pipe with the same loss. Sizes above `maxFittingSizeIn` add nothing. */
export function sumEquivalentLengthFt(counts: FittingCounts, nominalIn: number): number {
  return fittingTypes.reduce(
    (sum, type) => sum + (counts[type] ?? 0) * (equivalentLengths[type][nominalIn] ?? 0),
    0,
  );
}
