import type { NewJobInput } from '../../domain/jobs/jobDetailRules';
import type { JobFields, JobSchedule } from '../../domain/jobs/records';
import type { Mutation } from '../../domain/mutations';
import { listRecordsBy } from '../../store/records/queries';
import type { RecordTables } from '../../store/records/tables';
import { trimValues } from '../../utils/formValues';
import { sortByText } from '../../utils/sorting';

/** The values that the New call and New job forms share. */
export interface NewJobValues extends JobFields, Omit<JobSchedule, 'order'> {
  /** `null` adds a site at `site.address`. */
  siteId: string | null;
  site: { address: string };
  /** The service request that the job converts. */
  requestId?: string;
}

type JobLocation = Pick<NewJobValues, 'siteId' | 'wellId'>;

/** Preselects the site's well when it has exactly one. */
export function getSiteLocation(tables: RecordTables, siteId: string | null): JobLocation {
  const [well, ...otherWells] = listRecordsBy(tables, 'well', 'siteId', siteId).filter(
    candidate => !candidate.archived,
  );
  return { siteId, wellId: well && otherWells.length === 0 ? well.id : null };
}

/** Preselects the customer's first site. */
export function getCustomerLocation(tables: RecordTables, customerId: string): JobLocation {
  const sites = listRecordsBy(tables, 'site', 'customerId', customerId).filter(
    site => !site.archived,
  );
  return getSiteLocation(tables, sortByText(sites, site => site.address)[0]?.id ?? null);
}

interface NewJobIds {
  jobId: string;
  customerId: string;
  /** Used when the values ask for a new site. */
  newSiteId: string;
}

export function buildNewJobMutations(values: NewJobValues, ids: NewJobIds): Mutation[] {
  const { site, siteId, requestId, ...fields } = values;
  const { jobId, customerId, newSiteId } = ids;
  const input: NewJobInput = { ...trimValues(fields), id: jobId, siteId: siteId ?? newSiteId };
  const jobMutation: Mutation = requestId
    ? { type: 'convertServiceRequest', input: { ...input, requestId } }
    : { type: 'createJob', input };
  if (siteId !== null) {
    return [jobMutation];
  }
  return [
    { type: 'createSite', input: { ...trimValues(site), id: newSiteId, customerId } },
    jobMutation,
  ];
}
