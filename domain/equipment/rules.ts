import { toCalendarDate, type CalendarDate } from '../calendar';
import { DomainError } from '../errors';
import { deleteRecord, putRecord, type RecordChange } from '../records';
import {
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleContext,
  type RuleSteps,
} from '../rule';
import { assertValid } from '../validation';
import { blankRatings, pickRatings } from './ratings';
import type { Equipment, EquipmentFields, EquipmentHistory, FailureReason } from './records';
import { normalizeSerial } from './serial';
import { checkPullDate, requireUniqueSerial, validateEquipment } from './validation';
import { getWarrantyEnd } from './warranty';

type NewItemInput = Pick<Equipment, 'id' | 'wellId' | 'type'> & Partial<EquipmentFields>;

interface PullInput {
  jobId: string;
  failureReason?: FailureReason | null;
}

/** The job on which an item goes in or comes out. */
interface Visit {
  jobId: string;
  date: CalendarDate;
  warrantyMonths: number;
  /** Gives the job its well, when it was booked without one. */
  jobChanges: RecordChange[];
}

const notPulled = {
  status: 'installed',
  pulledAt: null,
  pullJobId: null,
  failureReason: null,
} as const;

function* loadVisit(jobId: string, wellId: string, context: RuleContext): RuleSteps<Visit> {
  const job = yield* requireRecord('job', jobId);
  const well = yield* requireRecord('well', wellId);
  if (job.wellId === null ? job.siteId !== well.siteId : job.wellId !== wellId) {
    throw new DomainError('job_at_other_well');
  }
  const { timeZone, warrantyMonths } = yield* requireRecord('company', context.companyId);
  // Paperwork that is entered after a job was completed takes the job's date.
  const instant =
    job.completedAt && job.completedAt < context.occurredAt ? job.completedAt : context.occurredAt;
  return {
    jobId,
    date: toCalendarDate(instant, timeZone),
    warrantyMonths,
    jobChanges: job.wellId === null ? [putRecord('job', { ...job, wellId })] : [],
  };
}

function normalizeItem(item: Omit<Equipment, 'serialKey'>): Equipment {
  return { ...item, ...pickRatings(item.type, item), serialKey: normalizeSerial(item.serial) };
}

/** Builds a valid installed item. With no `visit` it was already in the well, since an unknown date. */
function* buildItem(input: NewItemInput, visit: Visit | null): RuleSteps<Equipment> {
  const item = normalizeItem({
    make: '',
    model: '',
    serial: '',
    photoFileId: null,
    ...blankRatings,
    ...input,
    ...notPulled,
    installJobId: visit && visit.jobId,
    installedAt: visit && visit.date,
    warrantyEndsAt: visit && getWarrantyEnd(visit.date, visit.warrantyMonths),
  });
  validateEquipment(item, yield* requireRecord('well', item.wellId));
  yield* requireUnusedId('equipment', item.id);
  yield* requireUniqueSerial(item);
  return item;
}

/** When two phones pull the same item, the first pull stands. */
function markPulled(item: Equipment, visit: Visit, failureReason: FailureReason | null): Equipment {
  if (item.status === 'pulled') {
    return item;
  }
  const pulledItem: Equipment = {
    ...item,
    status: 'pulled',
    pulledAt: visit.date,
    pullJobId: visit.jobId,
    failureReason,
  };
  assertValid({ pulledAt: checkPullDate(pulledItem) });
  return pulledItem;
}

const installEquipment: Rule<NewItemInput & { jobId?: string | null }> = {
  permission: 'customers.edit',
  *apply({ jobId, ...input }, context) {
    const visit = jobId ? yield* loadVisit(jobId, input.wellId, context) : null;
    const item = yield* buildItem(input, visit);
    return [putRecord('equipment', item), ...(visit?.jobChanges ?? [])];
  },
};

const pullEquipment: Rule<{ id: string } & PullInput> = {
  permission: 'customers.edit',
  *apply({ id, jobId, failureReason = null }, context) {
    const item = yield* requireRecord('equipment', id);
    const visit = yield* loadVisit(jobId, item.wellId, context);
    return [putRecord('equipment', markPulled(item, visit, failureReason)), ...visit.jobChanges];
  },
};

const pullUnlistedEquipment: Rule<NewItemInput & PullInput> = {
  permission: 'customers.edit',
  *apply({ jobId, failureReason = null, ...input }, context) {
    const visit = yield* loadVisit(jobId, input.wellId, context);
    const item = yield* buildItem(input, null);
    return [putRecord('equipment', markPulled(item, visit, failureReason)), ...visit.jobChanges];
  },
};

const replaceEquipment: Rule<Omit<NewItemInput, 'wellId'> & PullInput & { replacedId: string }> = {
  permission: 'customers.edit',
  *apply({ jobId, replacedId, failureReason = null, ...input }, context) {
    const oldItem = yield* requireRecord('equipment', replacedId);
    const visit = yield* loadVisit(jobId, oldItem.wellId, context);
    const newItem = yield* buildItem({ ...input, wellId: oldItem.wellId }, visit);
    return [
      putRecord('equipment', newItem),
      putRecord('equipment', markPulled(oldItem, visit, failureReason)),
      ...visit.jobChanges,
    ];
  },
};

const updateEquipment: Rule<Patch<EquipmentFields & EquipmentHistory>> = {
  permission: 'customers.edit',
  *apply(patch) {
    const item = normalizeItem({ ...(yield* requireRecord('equipment', patch.id)), ...patch });
    validateEquipment(item, yield* requireRecord('well', item.wellId));
    if (item.status === 'installed') {
      yield* requireUniqueSerial(item);
    }
    return [putRecord('equipment', item)];
  },
};

const undoEquipmentPull: Rule<{ id: string }> = {
  permission: 'customers.edit',
  *apply({ id }) {
    const item = { ...(yield* requireRecord('equipment', id)), ...notPulled };
    yield* requireUniqueSerial(item);
    return [putRecord('equipment', item)];
  },
};

const deleteEquipment: Rule<{ id: string }> = {
  permission: 'customers.archive',
  *apply({ id }) {
    yield* requireRecord('equipment', id);
    return [deleteRecord('equipment', id)];
  },
};

export const equipmentRules = {
  installEquipment,
  pullEquipment,
  pullUnlistedEquipment,
  replaceEquipment,
  updateEquipment,
  undoEquipmentPull,
  deleteEquipment,
};
