import { DomainError } from '../errors';
import { putRecord } from '../records';
import { requireRecord, requireUnusedId, type Rule, type RuleSteps } from '../rule';
import { assertValid, checkText, maxLengths, type Violation } from '../validation';
import { buildNewJob, type NewJobInput } from './jobDetailRules';
import type { ServiceRequest } from './records';

export type NewServiceRequestInput = Pick<ServiceRequest, 'id' | 'customerId' | 'message'> &
  Partial<Pick<ServiceRequest, 'wellId' | 'isNoWater'>>;

function* checkSiteOwner(siteId: string, customerId: string): RuleSteps<Violation | null> {
  const site = yield* requireRecord('site', siteId);
  return site.customerId === customerId ? null : { code: 'belongs_to_other_customer' };
}

function* requireUnconvertedRequest(id: string): RuleSteps<ServiceRequest> {
  const request = yield* requireRecord('serviceRequest', id);
  if (request.status === 'converted') {
    throw new DomainError('request_already_converted');
  }
  return request;
}

/** Builds and validates a request, whether staff or a homeowner wrote it. */
export function* buildServiceRequest(
  input: NewServiceRequestInput,
  occurredAt: string,
): RuleSteps<ServiceRequest> {
  const request: ServiceRequest = {
    wellId: null,
    isNoWater: false,
    ...input,
    status: 'new',
    jobId: null,
    createdAt: occurredAt,
  };
  yield* requireRecord('customer', request.customerId);
  const well = request.wellId === null ? null : yield* requireRecord('well', request.wellId);
  assertValid({
    message: checkText(request.message, { required: true, maxLength: maxLengths.notes }),
    wellId: well && (yield* checkSiteOwner(well.siteId, request.customerId)),
  });
  yield* requireUnusedId('serviceRequest', request.id);
  return request;
}

const createServiceRequest: Rule<NewServiceRequestInput> = {
  permission: 'requests.edit',
  *apply(input, { occurredAt }) {
    return [putRecord('serviceRequest', yield* buildServiceRequest(input, occurredAt))];
  },
};

/** `id` is the new job's. A closed request can still be converted. */
const convertServiceRequest: Rule<NewJobInput & { requestId: string }> = {
  permission: 'requests.edit',
  *apply({ requestId, ...jobInput }, { occurredAt }) {
    const request = yield* requireUnconvertedRequest(requestId);
    assertValid({ siteId: yield* checkSiteOwner(jobInput.siteId, request.customerId) });
    const job = yield* buildNewJob(jobInput, occurredAt);
    return [
      putRecord('job', job),
      putRecord('serviceRequest', { ...request, status: 'converted', jobId: job.id }),
    ];
  },
};

const closeServiceRequest: Rule<{ id: string }> = {
  permission: 'requests.edit',
  *apply({ id }) {
    const request = yield* requireUnconvertedRequest(id);
    return [putRecord('serviceRequest', { ...request, status: 'closed' })];
  },
};

export const serviceRequestRules = {
  createServiceRequest,
  convertServiceRequest,
  closeServiceRequest,
};
