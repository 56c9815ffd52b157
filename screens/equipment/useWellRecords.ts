import type { Equipment } from '../../domain/equipment/records';
import { listInstalledItems } from '../../domain/equipment/wellContents';
import type { Job } from '../../domain/jobs/records';
import { useRecordsBy } from '../../store/records/hooks';
import { sortNewestFirst } from '../../utils/sorting';

/** Empty for a `wellId` of `null`. */
export function useInstalledItems(wellId: string | null): Equipment[] {
  return listInstalledItems(useRecordsBy('equipment', 'wellId', wellId));
}

/** Newest first. A job with no date sorts by when it was created. */
export function useWellJobs(wellId: string): Job[] {
  return sortNewestFirst(
    useRecordsBy('job', 'wellId', wellId),
    job => `${job.date ?? job.createdAt.slice(0, 10)} ${job.createdAt}`,
  );
}
