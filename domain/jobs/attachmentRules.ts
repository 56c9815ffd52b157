import { DomainError } from '../errors';
import { hasPermission, type Actor } from '../permissions';
import { deleteRecord, putRecord } from '../records';
import {
  requireRecord,
  requireUnusedId,
  type Rule,
  type RuleContext,
  type RuleSteps,
} from '../rule';
import { assertValid, checkText, maxLengths } from '../validation';
import type { JobAttachment, JobNote, JobPhoto, JobSignature } from './records';
import { checkSvgPath } from './signature';

type AttachmentInput<Item> = Omit<Item, 'memberId' | 'createdAt'>;

/** Accepts a job in any status, so that what was recorded offline is never refused. */
function* buildAttachment<Input extends { id: string; jobId: string }>(
  type: 'jobNote' | 'jobPhoto' | 'jobSignature',
  input: Input,
  { memberId, occurredAt }: RuleContext,
): RuleSteps<Input & JobAttachment> {
  yield* requireRecord('job', input.jobId);
  yield* requireUnusedId(type, input.id);
  return { ...input, memberId, createdAt: occurredAt };
}

/** The author and the office may remove a note or a photo. */
export function canDeleteAttachment(attachment: JobAttachment, actor: Actor): boolean {
  const isAuthor = attachment.memberId === actor.memberId;
  return hasPermission(actor.role, isAuthor ? 'jobs.edit' : 'board.edit');
}

function createDeleteRule(type: 'jobNote' | 'jobPhoto'): Rule<{ id: string }> {
  return {
    permission: 'jobs.edit',
    *apply({ id }, actor) {
      if (!canDeleteAttachment(yield* requireRecord(type, id), actor)) {
        throw new DomainError('forbidden');
      }
      return [deleteRecord(type, id)];
    },
  };
}

const addJobNote: Rule<AttachmentInput<JobNote>> = {
  permission: 'jobs.edit',
  *apply(input, context) {
    assertValid({ text: checkText(input.text, { required: true, maxLength: maxLengths.notes }) });
    return [putRecord('jobNote', yield* buildAttachment('jobNote', input, context))];
  },
};

const addJobPhoto: Rule<AttachmentInput<JobPhoto>> = {
  permission: 'jobs.edit',
  *apply(input, context) {
    return [putRecord('jobPhoto', yield* buildAttachment('jobPhoto', input, context))];
  },
};

const addJobSignature: Rule<AttachmentInput<JobSignature>> = {
  permission: 'jobs.edit',
  *apply(input, context) {
    assertValid({
      signerName: checkText(input.signerName, { required: true, maxLength: maxLengths.name }),
      svgPath: checkSvgPath(input.svgPath),
    });
    return [putRecord('jobSignature', yield* buildAttachment('jobSignature', input, context))];
  },
};

export const attachmentRules = {
  addJobNote,
  deleteJobNote: createDeleteRule('jobNote'),
  addJobPhoto,
  deleteJobPhoto: createDeleteRule('jobPhoto'),
  addJobSignature,
};
