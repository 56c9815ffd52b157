import { applyMutation, type Mutation } from '@domain/mutations';
import type { Actor } from '@domain/permissions';
import { runCompanyWrite, runRuleSteps } from '../../src/records/companyWrite';
import type { Services } from '../../src/services';
import type { demoLogins } from './logins';

export interface SeedContext {
  services: Services;
  actors: Record<keyof typeof demoLogins, Actor>;
}

/** Seeds through the domain rules, so that the demo data obeys them. */
export function applySeedMutations(
  { database }: Services,
  actor: Actor,
  mutations: Mutation[],
  occurredAt = new Date().toISOString(),
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    for (const mutation of mutations) {
      const steps = applyMutation(mutation, { ...actor, occurredAt });
      await write.saveChanges(await runRuleSteps(write, steps));
    }
  });
}
