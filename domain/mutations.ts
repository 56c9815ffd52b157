import { billingRules } from './billing/rules';
import { companyRules } from './company/rules';
import { priceItemRules } from './company/priceItemRules';
import { crewRules } from './crews/rules';
import { customerRules } from './customers/customerRules';
import { siteRules } from './customers/siteRules';
import { wellRules } from './customers/wellRules';
import { equipmentRules } from './equipment/rules';
import { DomainError } from './errors';
import { homeownerRules } from './homeowners/rules';
import { jobRules } from './jobs/rules';
import { mechanicRules } from './mechanics/rules';
import { hasPermission, type Permission } from './permissions';
import { profileRules } from './profile/rules';
import { pumpRules } from './pumps/rules';
import type { RecordChange } from './records';
import type { Rule, RuleContext, RuleSteps } from './rule';
import { timeRules } from './time/rules';
import { wellTestRules } from './wellTests/rules';

/** Every change that can be made offline, by mutation type. */
const rules = {
  ...companyRules,
  ...priceItemRules,
  ...customerRules,
  ...siteRules,
  ...wellRules,
  ...pumpRules,
  ...crewRules,
  ...jobRules,
  ...equipmentRules,
  ...billingRules,
  ...profileRules,
  ...timeRules,
  ...wellTestRules,
  ...homeownerRules,
  ...mechanicRules,
};

export type MutationType = keyof typeof rules;
export type MutationInput<T extends MutationType> = Parameters<(typeof rules)[T]['apply']>[0];
export type Mutation = { [T in MutationType]: { type: T; input: MutationInput<T> } }[MutationType];

export const maxMutationsPerPush = 500;

export function getMutationPermission(type: MutationType): Permission {
  return rules[type].permission;
}

export function* applyMutation(
  mutation: Mutation,
  context: RuleContext,
): RuleSteps<RecordChange[]> {
  const rule = rules[mutation.type] as Rule<unknown>;
  if (!hasPermission(context.role, rule.permission)) {
    throw new DomainError('forbidden');
  }
  return yield* rule.apply(mutation.input, context);
}
