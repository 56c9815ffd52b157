import assert from 'node:assert/strict';
import { checkPhoneRecords, checkServerRecords } from './checks/convergence';
import { checkInvariants } from './checks/invariants';
import { countOutcomes } from './checks/outcomes';
import { events } from './events';
import { Phone } from './phone';
import { recoverPhones } from './recovery';
import { ReferenceModel } from './referenceModel';
import { createServerCompany } from './server';
import { Simulation } from './simulation';

const memberRoles = ['owner', 'office', 'office', 'tech', 'tech', 'mechanic'];
const maxStepMs = 60_000;
const maxStepsPerMutation = 50;
/** In a larger company, the events that read all records become rarer in proportion. */
const smallCompanyMutationCount = 2000;

async function startSimulation(seed, serverUrl) {
  const server = await createServerCompany(serverUrl);
  const members = [];
  for (const role of memberRoles) {
    members.push(await server.addMember(role));
  }
  const model = new ReferenceModel(server.companyId, await server.loadRecords());
  const simulation = new Simulation(seed, server, model);
  // One technician has two devices, whose clock events conflict.
  simulation.phones = [...members, members[memberRoles.indexOf('tech')]].map(
    (member, index) => new Phone(`phone ${index}`, member, simulation),
  );
  for (const phone of simulation.phones) {
    await phone.launch();
  }
  return simulation;
}

async function runStep(simulation) {
  const { random, phones, acceptedEntries } = simulation;
  const phone = random.pickItem(phones);
  const costFactor = Math.min(1, smallCompanyMutationCount / acceptedEntries.length);
  const event = random.pickWeighted(
    events.filter(({ isPossible }) => isPossible?.(phone, simulation) ?? true),
    ({ weight, readsAllRecords }) => (readsAllRecords ? weight * costFactor : weight),
  );
  simulation.nowMs += random.pickInteger(0, maxStepMs);
  if (event.label) {
    simulation.count(event.label);
  }
  await event.run(simulation, phone);
}

async function runUntilAccepted(simulation, mutationCount) {
  let remainingSteps = (mutationCount - simulation.acceptedEntries.length) * maxStepsPerMutation;
  while (simulation.acceptedEntries.length < mutationCount) {
    assert.ok(remainingSteps-- > 0, 'The phones have stopped accepting mutations');
    await runStep(simulation);
  }
}

async function runChecks(simulation) {
  const recordsByType = await simulation.server.loadRecords();
  assert.deepEqual(simulation.unexpectedErrors, []);
  checkInvariants(recordsByType);
  checkServerRecords(simulation.model, recordsByType);
  for (const phone of simulation.phones) {
    checkPhoneRecords(phone, simulation.model, recordsByType);
    // The same records must also be in its storage.
    await phone.launch();
    checkPhoneRecords(phone, simulation.model, recordsByType);
  }
  return countOutcomes(simulation);
}

/**
 * Runs `roundCount` rounds of edits under faults, each followed by recovery and every check.
 * Throws at the first check that fails. Resolves to the counts of what happened.
 */
export async function runSimulation({ seed, mutationCount, roundCount, serverUrl }) {
  const simulation = await startSimulation(seed, serverUrl);
  let outcomeCounts;
  for (let round = 1; round <= roundCount; round++) {
    await runUntilAccepted(simulation, (mutationCount * round) / roundCount);
    await recoverPhones(simulation);
    outcomeCounts = await runChecks(simulation);
    console.log(`Seed ${seed}: round ${round} of ${roundCount} passed`);
  }
  return { ...outcomeCounts, ...simulation.countsByLabel };
}
