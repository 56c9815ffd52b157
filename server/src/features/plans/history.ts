import type { Actor } from '@domain/permissions';
import type { AddOn } from '@domain/plans/plan';
import { requireRecord } from '@domain/rule';
import type { Config } from '../../config';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/messageJobs';
import { runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { renderMail } from '../../views';

export interface PlanChange {
  setting: 'seats' | AddOn | 'brand';
  /** Whose brand changed. `null` for the other settings. */
  memberName: string | null;
  previousValue: string;
  newValue: string;
}

/** The stored value of a `brand` change for a member without a plan brand. */
export const noBrandValue = 'none';

function formatBrandChange({ memberName, previousValue, newValue }: PlanChange): string {
  if (previousValue === noBrandValue) {
    return `Brand for ${memberName} set to ${newValue}`;
  }
  return newValue === noBrandValue
    ? `Brand for ${memberName} removed (was ${previousValue})`
    : `Brand for ${memberName} changed from ${previousValue} to ${newValue}`;
}

export function formatPlanChange(change: PlanChange): string {
  const { setting, previousValue, newValue } = change;
  const descriptions = {
    seats: `Seats changed from ${previousValue} to ${newValue}`,
    mechanics: `Mechanics turned ${newValue}`,
    connect: `Connect turned ${newValue}`,
    brand: formatBrandChange(change),
  };
  return descriptions[setting];
}

/** Adds `change` to the history and mails it to the operator, who bills the company. */
export async function recordPlanChange(
  write: CompanyWrite,
  { config, actor }: { config: Config; actor: Actor },
  change: PlanChange,
): Promise<void> {
  const { database, companyId } = write;
  const company = await runRuleSteps(write, requireRecord('company', companyId));
  const author = await runRuleSteps(write, requireRecord('member', actor.memberId));
  await database
    .insertInto('planChanges')
    .values({ companyId, authorName: author.name, ...change })
    .execute();
  const message = renderMail({
    to: config.OPERATOR_EMAIL,
    subject: `Plan change: ${company.name}`,
    paragraphs: [
      `${formatPlanChange(change)}, by ${author.name} (${author.email}).`,
      `Company ID: ${companyId}`,
    ],
  });
  await enqueueJob(database, sendMailJob, message);
}
