import type { PushMessage } from '@domain/crews/pushMessage';
import type { Job } from '@domain/jobs/records';
import type { RecordChange } from '@domain/records';
import type { RuleContext } from '@domain/rule';
import { sql } from 'kysely';
import type { CompanyWrite } from '../../records/companyWrite';

/** Stores the crew and date of `job`, and returns whether either differs from the stored one. */
async function recordAssignment({ database, companyId }: CompanyWrite, job: Job): Promise<boolean> {
  const { crewId, date } = job;
  const changedRow = await database
    .insertInto('announcedAssignments')
    .values({ companyId, jobId: job.id, crewId, date })
    .onConflict(conflict =>
      conflict
        .columns(['companyId', 'jobId'])
        .doUpdateSet({ crewId, date })
        .where(
          sql<boolean>`(announced_assignments.crew_id, announced_assignments.date)
            is distinct from (excluded.crew_id, excluded.date)`,
        ),
    )
    .returning('jobId')
    .executeTakeFirst();
  return changedRow !== undefined;
}

async function queueCrewMessage(write: CompanyWrite, job: Job, senderId: string): Promise<void> {
  const { id: jobId, title: jobTitle, date, isEmergency } = job;
  const message: PushMessage = { jobId, jobTitle, date, isEmergency };
  // The lock makes a concurrent sign-out wait, which would otherwise fail the foreign key.
  await sql`
    insert into notifications (session_id, company_id, message)
    select push_tokens.session_id, push_tokens.company_id, ${JSON.stringify(message)}::jsonb
    from push_tokens
    join members
      on (members.company_id, members.id) = (push_tokens.company_id, push_tokens.member_id)
    where members.company_id = ${write.companyId}
      and members.crew_id = ${job.crewId}
      and members.active
      and members.id <> ${senderId}
    for key share of push_tokens
  `.execute(write.database);
}

/** The `afterSave` of each mutation that can give a job to a crew. */
export async function notifyCrewOfAssignment(
  write: CompanyWrite,
  { changes, context }: { changes: RecordChange[]; context: RuleContext },
): Promise<void> {
  const jobs = changes.flatMap(change => (change.type === 'job' && change.record) || []);
  for (const job of jobs) {
    const isChanged = await recordAssignment(write, job);
    if (isChanged && job.crewId !== null) {
      await queueCrewMessage(write, job, context.memberId);
    }
  }
}
