import { putRecord } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleSteps,
} from '../rule';
import { assertValid, checkNumber, checkText, maxLengths } from '../validation';
import type { Truck, TruckFields, TruckProblem } from './records';
import { checkDescription, hoursConstraints, milesConstraints } from './validation';

const maxUnitNumberLength = 20;

function* validateTruck(truck: Truck): RuleSteps<void> {
  const matches = yield* findRecords('truck', 'unitNumber', truck.unitNumber);
  const isInUse =
    !truck.archived && matches.some(({ id, archived }) => id !== truck.id && !archived);
  assertValid({
    unitNumber: isInUse
      ? { code: 'unit_number_in_use' }
      : checkText(truck.unitNumber, { required: true, maxLength: maxUnitNumberLength }),
    description: checkText(truck.description, { maxLength: maxLengths.name }),
    odometerMiles: checkNumber(truck.odometerMiles, milesConstraints),
    engineHours: checkNumber(truck.engineHours, hoursConstraints),
  });
  if (truck.crewId !== null) {
    yield* requireRecord('crew', truck.crewId);
  }
}

const createTruck: Rule<{ id: string } & TruckFields> = {
  permission: 'mechanics.edit',
  *apply(input) {
    const truck = { ...input, archived: false };
    yield* requireUnusedId('truck', input.id);
    yield* validateTruck(truck);
    return [putRecord('truck', truck)];
  },
};

/** A reading may decrease here, which corrects a typo. */
const updateTruck: Rule<Patch<TruckFields>> = {
  permission: 'mechanics.edit',
  *apply(patch) {
    const truck = { ...(yield* requireRecord('truck', patch.id)), ...patch };
    yield* validateTruck(truck);
    return [putRecord('truck', truck)];
  },
};

const setTruckArchived: Rule<Pick<Truck, 'id' | 'archived'>> = {
  permission: 'mechanics.edit',
  *apply({ id, archived }) {
    const truck = { ...(yield* requireRecord('truck', id)), archived };
    yield* validateTruck(truck);
    return [putRecord('truck', truck)];
  },
};

const reportTruckProblem: Rule<Pick<TruckProblem, 'id' | 'truckId' | 'description'>> = {
  permission: 'mechanics.use',
  *apply(input, { memberId, occurredAt }) {
    assertValid({ description: checkDescription(input.description) });
    yield* requireRecord('truck', input.truckId);
    yield* requireUnusedId('truckProblem', input.id);
    return [
      putRecord('truckProblem', { ...input, status: 'open', memberId, createdAt: occurredAt }),
    ];
  },
};

const resolveTruckProblem: Rule<{ id: string }> = {
  permission: 'mechanics.edit',
  *apply({ id }) {
    const problem = yield* requireRecord('truckProblem', id);
    return [putRecord('truckProblem', { ...problem, status: 'fixed' })];
  },
};

export const truckRules = {
  createTruck,
  updateTruck,
  setTruckArchived,
  reportTruckProblem,
  resolveTruckProblem,
};
