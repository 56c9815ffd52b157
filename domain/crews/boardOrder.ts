import type { Job } from '../jobs/records';

/** Small beside a new job's order, which is its creation time in ms, so new jobs stay last. */
const orderStep = 1024;

/** Makes `order` negative, so that emergencies lead the day in the order they were called in. */
const emergencyOrderOffset = -Date.UTC(2200, 0);

/** Sorts a job after the older jobs of its day, and an emergency before all but older emergencies. */
export function computeInitialOrder({
  createdAt,
  isEmergency,
}: Pick<Job, 'createdAt' | 'isEmergency'>): number {
  return Date.parse(createdAt) + (isEmergency ? emergencyOrderOffset : 0);
}

export function sortByBoardOrder(jobs: readonly Job[]): Job[] {
  return [...jobs].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

/** Where `job` joins `siblings` by default: last, or as an emergency after the leading emergencies. */
export function findDefaultIndex(job: Job, siblings: readonly Job[]): number {
  const index = job.isEmergency ? siblings.findIndex(sibling => !sibling.isEmergency) : -1;
  return index === -1 ? siblings.length : index;
}

/** The `order` that puts `job` at `index` among `siblings`, which are sorted and exclude it. */
export function computeOrderAtIndex(job: Job, siblings: readonly Job[], index: number): number {
  const previous = siblings[index - 1];
  const next = siblings[index];
  if (previous && next) {
    return (previous.order + next.order) / 2;
  }
  if (previous) {
    // A negative order would keep an ordinary job ahead of the emergencies that are booked later.
    return (job.isEmergency ? previous.order : Math.max(previous.order, 0)) + orderStep;
  }
  return next ? next.order - orderStep : job.order;
}
