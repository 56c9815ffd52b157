import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/messageJobs';
import type { CompanyScope } from '../../records/recordQueries';
import { renderMail } from '../../views';

const memberParagraphs = [
  'Wellhead was restored from a backup, and everyone was signed out. Open the app and sign in ' +
    'today, and your phone will send its last week of work again. Do not delete the app.',
  'If you recently changed your password, your second step or your kiosk PIN, the earlier one may ' +
    'be back, so change it again. If you recently used a recovery code, make new ones.',
];

function listOwnerParagraphs(memberNames: string[]): string[] {
  return [
    `These people can sign in to your company: ${memberNames.join(', ')}. If you recently ` +
      'deactivated someone, changed a role or removed a customer’s app access, do it again now.',
    'Set up each kiosk again, and resend any open invites. Quote and invoice numbers have skipped ' +
      'ahead, so that none is used twice, and your most recent quotes and invoices may have new numbers.',
  ];
}

/** Only the members know which changes of access the backup lacks, so they are asked to repeat them. */
export async function enqueueRestoreNotices({ database, companyId }: CompanyScope): Promise<void> {
  const members = await database
    .selectFrom('users')
    .innerJoin('members', join =>
      join
        .onRef('members.companyId', '=', 'users.companyId')
        .onRef('members.id', '=', 'users.memberId'),
    )
    .select(['users.email', 'members.name', 'members.role'])
    .where('users.companyId', '=', companyId)
    .where('members.active', '=', true)
    .orderBy('members.name')
    .execute();
  const ownerParagraphs = listOwnerParagraphs(members.map(member => member.name));
  for (const { email, role } of members) {
    const paragraphs = [...memberParagraphs, ...(role === 'owner' ? ownerParagraphs : [])];
    const mail = renderMail({ to: email, subject: 'Sign in to Wellhead again', paragraphs });
    await enqueueJob(database, sendMailJob, mail);
  }
}
