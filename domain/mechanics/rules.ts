import { DomainError } from '../errors';
import { requireRecord, type Rule } from '../rule';
import { loadListRules } from './loadListRules';
import { maintenanceRules } from './maintenanceRules';
import { shopOrderRules } from './shopOrderRules';
import { toolRules } from './toolRules';
import { truckRules } from './truckRules';

/** Checks the plan after `rule` has run, so that another company's ID is always `not_found`. */
function addPlanCheck<Input>(rule: Rule<Input>): Rule<Input> {
  return {
    permission: rule.permission,
    *apply(input, context) {
      const changes = yield* rule.apply(input, context);
      const { plan } = yield* requireRecord('company', context.companyId);
      if (!plan.mechanics) {
        throw new DomainError('mechanics_add_on_required');
      }
      return changes;
    },
  };
}

const rules = {
  ...truckRules,
  ...maintenanceRules,
  ...toolRules,
  ...loadListRules,
  ...shopOrderRules,
};

export const mechanicRules = Object.fromEntries(
  Object.entries<Rule<never>>(rules).map(([type, rule]) => [type, addPlanCheck(rule)]),
) as typeof rules;
