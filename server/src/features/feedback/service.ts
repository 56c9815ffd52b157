import { DomainError } from '@domain/errors';
import type { FeedbackInput } from '@domain/profile/rules';
import { requireRecord } from '@domain/rule';
import { enqueueJob } from '../../jobs/job';
import { operatorRecipient, sendMailJob } from '../../jobs/messageJobs';
import { runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { renderMail } from '../../views';

const rateLimitWindowMs = 15 * 60_000;
const maxFeedbackPerWindow = 5;
const photoUploadTimeoutMs = 24 * 60 * 60_000;

// The queue's backoff spreads 20 attempts over about 64 hours, which outlasts the upload timeout.
const feedbackMailJob = { ...sendMailJob, maxAttempts: 20 };

/** The company's write lock makes the count exact. */
async function assertWithinRateLimit(write: CompanyWrite, memberId: string): Promise<void> {
  const recentRows = await write.database
    .selectFrom('feedback')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('memberId', '=', memberId)
    .where('createdAt', '>', new Date(Date.now() - rateLimitWindowMs).toISOString())
    .execute();
  if (recentRows.length > maxFeedbackPerWindow) {
    throw new DomainError('too_many_attempts');
  }
}

async function enqueueMail(
  write: CompanyWrite,
  memberId: string,
  { message, photoFileIds, appVersion, deviceName }: FeedbackInput,
): Promise<void> {
  const { database, companyId } = write;
  const member = await runRuleSteps(write, requireRecord('member', memberId));
  const company = await runRuleSteps(write, requireRecord('company', companyId));
  const details = [
    `From: ${member.name} (${member.role}), ${member.email}`,
    `App: ${appVersion} on ${deviceName}`,
    `Photos added: ${photoFileIds.length}`,
  ];
  const uploadDeadline = new Date(Date.now() + photoUploadTimeoutMs).toISOString();
  await enqueueJob(database, feedbackMailJob, {
    ...renderMail({
      to: operatorRecipient,
      subject: `Feedback from ${company.name}`,
      paragraphs: [message, details.join('\n')],
    }),
    replyTo: member.email,
    attachments: photoFileIds.map((fileId, index) => ({
      baseName: `photo-${index + 1}`,
      companyId,
      fileId,
      uploadDeadline,
    })),
  });
}

/** Stores the feedback and queues its mail. A repeated `input.id` is a no-op. */
export async function saveFeedback(
  write: CompanyWrite,
  memberId: string,
  input: FeedbackInput,
): Promise<void> {
  const insertedRow = await write.database
    .insertInto('feedback')
    .values({ ...input, companyId: write.companyId, memberId })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) {
    await assertWithinRateLimit(write, memberId);
    await enqueueMail(write, memberId, input);
  }
}
