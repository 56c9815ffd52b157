import type { RuleSteps } from '@domain/rule';
import type { Services } from '../services';
import { runRuleSteps } from './companyWrite';

/** Reads from one snapshot without the company's lock, so that the records agree with each other. */
export function readSnapshot<Result>(
  { database }: Services,
  companyId: string,
  steps: RuleSteps<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(transaction => runRuleSteps({ database: transaction, companyId }, steps));
}
