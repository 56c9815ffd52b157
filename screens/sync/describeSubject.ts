import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import type { Mutation } from '../../domain/mutations';
import { getRecord } from '../../store/records/queries';
import type { RecordTables } from '../../store/records/tables';

/** The fields of an input that can name its record or that record's parent, most specific first. */
const subjectFields = ['id', 'jobId', 'wellId', 'siteId', 'customerId'] as const;

type SubjectIds = Partial<Record<(typeof subjectFields)[number], string | null>>;

/** The names of the record with `id` and of its customer. Empty for a type that has no name. */
function listNames(tables: RecordTables, id: string): string[] {
  const job = getRecord(tables, 'job', id);
  if (job) {
    return [job.title, ...listNames(tables, job.customerId)];
  }
  const item = getRecord(tables, 'equipment', id);
  if (item) {
    return listNames(tables, item.wellId);
  }
  const well = getRecord(tables, 'well', id);
  if (well) {
    return [well.name, ...listNames(tables, well.siteId)];
  }
  const site = getRecord(tables, 'site', id);
  if (site) {
    return listNames(tables, site.customerId);
  }
  const record = getRecord(tables, 'customer', id) ?? getRecord(tables, 'crew', id);
  return record ? [record.name] : [];
}

function getSubjectIds({ input }: Mutation): SubjectIds {
  return (input ?? {}) as SubjectIds;
}

export function findSubjectJob(tables: RecordTables, mutation: Mutation): Job | undefined {
  const { id, jobId } = getSubjectIds(mutation);
  const candidateId = jobId ?? id;
  return candidateId ? getRecord(tables, 'job', candidateId) : undefined;
}

/** The job, well, customer or crew that a mutation concerns, without the names that it sets. */
export function describeSubject(tables: RecordTables, mutation: Mutation): string {
  const ids = getSubjectIds(mutation);
  const names = subjectFields
    .map(field => ids[field])
    .map(id => (id ? listNames(tables, id) : []))
    .find(candidates => candidates.length > 0);
  const inputValues = Object.values(ids);
  return joinDetails(...(names ?? []).filter(name => !inputValues.includes(name)));
}
