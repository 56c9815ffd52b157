import { putRecord } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule } from '../rule';
import { assertValid, checkNumber, checkText, maxLengths, type Violation } from '../validation';
import { createArchiveRule } from './archiveRule';
import type { WellFields } from './records';

export const maxDepthFt = 10_000;

export const blankWell: WellFields = {
  name: '',
  depthFt: null,
  staticLevelFt: null,
  pumpingLevelFt: null,
  casingIn: null,
  yieldGpm: null,
  drilledYear: null,
  notes: '',
};

export function checkWaterLevel(levelFt: number | null, depthFt: number | null): Violation | null {
  if (levelFt !== null && depthFt !== null && depthFt > 0 && levelFt > depthFt) {
    return { code: 'below_well_bottom', limit: depthFt };
  }
  return checkNumber(levelFt, { min: 0, max: maxDepthFt });
}

export function checkDrawdown({
  pumpingLevelFt,
  staticLevelFt,
}: Pick<WellFields, 'pumpingLevelFt' | 'staticLevelFt'>): Violation | null {
  return pumpingLevelFt !== null && staticLevelFt !== null && pumpingLevelFt < staticLevelFt
    ? { code: 'above_static_level', limit: staticLevelFt }
    : null;
}

function validateWell(well: WellFields): void {
  assertValid({
    name: checkText(well.name, { required: true, maxLength: maxLengths.name }),
    depthFt: checkNumber(well.depthFt, { above: 0, max: maxDepthFt }),
    staticLevelFt: checkWaterLevel(well.staticLevelFt, well.depthFt),
    pumpingLevelFt: checkWaterLevel(well.pumpingLevelFt, well.depthFt) ?? checkDrawdown(well),
    casingIn: checkNumber(well.casingIn, { above: 0, max: 120 }),
    yieldGpm: checkNumber(well.yieldGpm, { min: 0, max: 10_000 }),
    drilledYear: checkNumber(well.drilledYear, { min: 1800, max: 2100, decimalPlaces: 0 }),
    notes: checkText(well.notes, { maxLength: maxLengths.notes }),
  });
}

const createWell: Rule<{ id: string; siteId: string; name: string } & Partial<WellFields>> = {
  permission: 'customers.edit',
  *apply(input) {
    const well = { archived: false, ...blankWell, ...input };
    validateWell(well);
    yield* requireRecord('site', well.siteId);
    yield* requireUnusedId('well', well.id);
    return [putRecord('well', well)];
  },
};

const updateWell: Rule<Patch<WellFields>> = {
  permission: 'customers.edit',
  *apply(patch) {
    const well = { ...(yield* requireRecord('well', patch.id)), ...patch };
    validateWell(well);
    return [putRecord('well', well)];
  },
};

export const wellRules = {
  createWell,
  updateWell,
  archiveWell: createArchiveRule('well', { archived: true }),
  restoreWell: createArchiveRule('well', { archived: false }),
};
